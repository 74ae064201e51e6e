import type {
  PasswordChange,
  PasswordReset,
  Profile,
  ProfileDetails,
  SignedIn,
  SignIn,
  SignUp,
} from "@ips/shared/contracts/accounts";
import { useQuery } from "@tanstack/react-query";
import { accountsApi } from "../api/accounts";
import { sessions, useProfile } from "../auth/sessions";
import { queryClient } from "./client";

const begin = (session: SignedIn): Promise<void> => sessions.save(session);

export const signIn = (body: SignIn): Promise<void> => accountsApi.signIn(body).then(begin);
export const signUp = (body: SignUp): Promise<void> => accountsApi.signUp(body).then(begin);
export const resetPassword = (body: PasswordReset): Promise<void> =>
  accountsApi.resetPassword(body).then(begin);

/** Works offline too: the device forgets first, and the server is told if it can be. */
async function signOut(): Promise<void> {
  const refreshToken = sessions.current?.refreshToken;
  await sessions.save(null);
  if (refreshToken) await accountsApi.signOut(refreshToken).catch(() => undefined);
}

/** The profile is kept with the session, which another tab may be renewing. */
function keepProfile(profile: Profile): Promise<Profile> {
  return sessions.storage.exclusively(async () => {
    await sessions.load();
    if (sessions.current?.profile.id === profile.id) await sessions.save({ ...sessions.current, profile });
    return profile;
  });
}

async function editProfile(details: ProfileDetails): Promise<void> {
  await accountsApi.editProfile(details).then(keepProfile);
  // Routes and prices depend on the postcode and the country.
  void queryClient.invalidateQueries();
}

interface OwnAccount {
  profile: Profile;
  onEdit: (details: ProfileDetails) => Promise<void>;
  onChangePassword: (change: PasswordChange) => Promise<void>;
  onRequestDeletion: () => Promise<Profile>;
  onSignOut: () => Promise<void>;
}

export function useOwnAccount(): OwnAccount {
  useQuery({ queryKey: ["profile"], queryFn: ({ signal }) => accountsApi.profile(signal).then(keepProfile) });
  return {
    profile: useProfile(),
    onEdit: editProfile,
    onChangePassword: accountsApi.changePassword,
    onRequestDeletion: () => accountsApi.requestDeletion().then(keepProfile),
    onSignOut: signOut,
  };
}
