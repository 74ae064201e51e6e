import type {
  NewColleague,
  PasswordChange,
  PasswordReset,
  Profile,
  ProfileDetails,
  ResetCode,
  SignedIn,
  SignIn,
  SignUp,
  User,
} from "@ips/shared/contracts/accounts";
import type { Page } from "@ips/shared/contracts/common";
import { http } from "./http";

export const accountsApi = {
  signUp: (body: SignUp): Promise<SignedIn> => http.postAnonymously("/auth/signup", body),
  signIn: (body: SignIn): Promise<SignedIn> => http.postAnonymously("/auth/signin", body),
  resetPassword: (body: PasswordReset): Promise<SignedIn> =>
    http.postAnonymously("/auth/reset-password", body),
  signOut: (refreshToken: string): Promise<void> => http.postAnonymously("/auth/signout", { refreshToken }),
  profile: (signal: AbortSignal): Promise<Profile> => http.get("/me", { signal }),
  editProfile: (body: ProfileDetails): Promise<Profile> => http.patch("/me", body),
  changePassword: (body: PasswordChange): Promise<void> => http.post("/me/password", body),
  requestDeletion: (): Promise<Profile> => http.post("/me/deletion-request"),
  users: (q: string, cursor: string | undefined, signal: AbortSignal): Promise<Page<User>> =>
    http.get("/users", { query: { q, cursor }, signal }),
  addColleague: (body: NewColleague): Promise<User> => http.post("/users", body),
  setDisabled: ({ id, disabled }: { id: string; disabled: boolean }): Promise<User> =>
    http.patch(`/users/${id}`, { disabled }),
  issueResetCode: (id: string): Promise<ResetCode> => http.post(`/users/${id}/reset-code`),
};
