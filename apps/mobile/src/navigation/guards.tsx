import type { Profile } from "@ips/shared/contracts/accounts";
import { Redirect, router, usePathname, useUnstableGlobalHref } from "expo-router";
import { Fragment, type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useProfileIfSignedIn } from "../auth/sessions";
import { NavFrame } from "../ui/NavFrame";
import { destinations } from "./destinations";
import { Screens } from "./Screens";

/** The link that someone opened before they had signed in. */
let wantedLink: string | undefined;

function SignInFirst({ keepLink }: { keepLink: boolean }): ReactElement {
  const [link] = useState(useUnstableGlobalHref());
  useEffect(() => {
    wantedLink = keepLink ? link : undefined;
  }, [keepLink, link]);
  return <Redirect href="/sign-in" />;
}

interface RoleLayoutProps {
  role: Profile["role"];
  /** Mounted for as long as this person is signed in, whichever screen is open. */
  children?: ReactNode;
}

export function RoleLayout({ role, children }: RoleLayoutProps): ReactElement {
  const profile = useProfileIfSignedIn();
  const [arrivedSignedOut] = useState(!profile);
  const path = usePathname();
  if (!profile) return <SignInFirst keepLink={arrivedSignedOut} />;
  const home = destinations[profile.role][0].path;
  if (profile.role !== role) return <Redirect href={home} />;

  // Home stays at the bottom of the stack, so Back leads there from any other tab.
  const go = (to: string): void => (path === home ? router.navigate(to) : router.dismissTo(to));
  const slides = (routeName: string): boolean => {
    const ending = `/${routeName}`.replace(/\/index$/, "");
    return !destinations[role].some((destination) => destination.path.endsWith(ending));
  };
  return (
    <Fragment key={profile.id}>
      <NavFrame destinations={destinations[role]} path={path} onGo={go}>
        <Screens slides={slides} />
      </NavFrame>
      {children}
    </Fragment>
  );
}

export function SignedOutLayout(): ReactElement {
  const profile = useProfileIfSignedIn();
  if (profile) return <Redirect href={wantedLink ?? destinations[profile.role][0].path} />;
  return <Screens slides={() => true} />;
}
