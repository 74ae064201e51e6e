import type { Profile } from "@ips/shared/contracts/accounts";
import type { Route, RouteQuery } from "@ips/shared/contracts/routes";
import { NO_ROUTE_MESSAGE } from "@ips/shared/rules";
import { folded } from "@ips/shared/typed-text";
import Navigation from "lucide-react-native/icons/navigation";
import { Fragment, type ReactElement } from "react";
import type { Locating } from "../../location/device-place";
import { QuoteInstead } from "../booking/QuoteInstead";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Row } from "../Layout";
import { type Loadable, Loaded } from "../Loaded";
import { Screen } from "../Screen";
import { Text } from "../Text";
import { RouteCard, type RouteCardProps } from "./RouteCard";
import { RouteMap } from "./RouteMap";

interface SchedulesViewProps extends Pick<RouteCardProps, "onBook"> {
  routes: Loadable<Route[]>;
  profile: Profile;
  officePhone: string | undefined;
  locating: Locating;
  place: RouteQuery | null;
  onLocate: () => void;
  onGetQuote: () => void;
}

const setbacks: Partial<Record<Locating, string>> = {
  denied: "Location is off for this app",
  failed: "We could not find your location",
  found: "No route's area holds your location",
};

/** The user's own country comes first. */
function byRegion(routes: readonly Route[], { country }: Profile): Route[][] {
  const regions = new Map<string, Route[]>();
  for (const route of [...routes].sort(
    (a, b) => Number(b.country === country) - Number(a.country === country),
  )) {
    const key = folded(route.region);
    regions.set(key, [...(regions.get(key) ?? []), route]);
  }
  return [...regions.values()];
}

export function SchedulesView(props: SchedulesViewProps): ReactElement {
  const { routes, profile, locating, place, onLocate, onBook, onGetQuote } = props;
  const best = routes.data?.find((route) => route.matches);
  const located = Boolean(place?.postcode) || best?.matchedBy === "position";
  const setback = routes.data && !located && setbacks[locating];
  const home = profile.postcode ?? profile.city;
  const shownFor = located ? "your location" : home;
  return (
    <Screen title="Collection Schedules" back="/" onRefresh={routes.refetch} updatedAt={routes.dataUpdatedAt}>
      <Row spread wrap>
        <Text tone="secondary">
          {shownFor
            ? `Routes for ${shownFor}. Tap a date to book.`
            : "Add your postcode in Profile to see your route first."}
        </Text>
        <Button
          label="Use my location"
          icon={Navigation}
          variant="secondary"
          compact
          needsConnection
          busy={locating === "finding"}
          onPress={onLocate}
        />
      </Row>
      {setback && (
        <Callout message={home ? `${setback}, so we used ${home} from your profile.` : `${setback}.`} />
      )}
      <Loaded query={routes}>
        {(all) => (
          <>
            {best && <RouteCard route={best} highlighted onBook={onBook} />}
            {!best && (shownFor || all.length === 0) && (
              <QuoteInstead
                message={NO_ROUTE_MESSAGE}
                officePhone={props.officePhone}
                onGetQuote={onGetQuote}
              />
            )}
            <RouteMap routes={all} />
            {byRegion(
              all.filter((route) => route !== best),
              profile,
            ).map((region) => (
              <Fragment key={region[0]?.id}>
                <Text variant="heading">{region[0]?.region}</Text>
                {region.map((route) => (
                  <RouteCard key={route.id} route={route} onBook={onBook} />
                ))}
              </Fragment>
            ))}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
