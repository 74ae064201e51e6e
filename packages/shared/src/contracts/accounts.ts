import * as z from "zod";
import { LIMITS } from "../limits";
import { type Country, ROLES } from "../people";
import { RULES } from "../rules";
import { bareCode } from "../typed-text";
import {
  anyText,
  countrySchema,
  currencySchema,
  idSchema,
  instantSchema,
  optionalText,
  pageQuerySchema,
  postcodeField,
  requiredText,
} from "./common";

export const emailSchema = requiredText("an email address", 254)
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email, error: "Enter an email address, like name@example.com." }));

const typedPasswordSchema = z
  .string("Enter the password.")
  .max(LIMITS.passwordLength, `Keep the password to ${LIMITS.passwordLength} characters or fewer.`);
const knownPasswordSchema = typedPasswordSchema.min(1, "Enter the password.");
export const newPasswordSchema = typedPasswordSchema.min(
  RULES.leastPassword,
  `Use at least ${RULES.leastPassword} characters for the password.`,
);

const detailsShape = {
  name: requiredText("a name", LIMITS.nameLength),
  phone: requiredText("a phone number", 40),
  country: countrySchema,
  postcode: optionalText(20),
  city: optionalText(LIMITS.nameLength),
};

function readDetails<Details extends { country: Country; postcode?: string | null }>(
  details: Details,
  context: z.RefinementCtx,
): Details {
  return {
    ...details,
    postcode: details.postcode ? postcodeField(context, details.postcode, details.country) : null,
  };
}

export const profileSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string(),
  postcode: z.string().nullable(),
  city: z.string().nullable(),
  country: countrySchema,
  currency: currencySchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type Profile = z.output<typeof profileSchema>;

export const signUpSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, ...detailsShape })
  .transform(readDetails);
export type SignUp = z.output<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: knownPasswordSchema });
export type SignIn = z.output<typeof signInSchema>;

export const refreshSchema = z.object({ refreshToken: requiredText("the refresh token", 500) });

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  profile: profileSchema,
});
export type SignedIn = z.output<typeof signedInSchema>;

/** A whole set of details: the form's, and what a PATCH must amount to once it is merged. */
export const profileDetailsSchema = z.object(detailsShape).transform(readDetails);
export type ProfileDetails = z.output<typeof profileDetailsSchema>;

export const profilePatchSchema = z.object(detailsShape).partial();
export type ProfilePatch = z.output<typeof profilePatchSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: knownPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: requiredText("the code from the office", 40).transform(bareCode),
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const resetCodeSchema = z.object({ code: z.string(), expiresAt: instantSchema });
export type ResetCode = z.output<typeof resetCodeSchema>;

export const newColleagueSchema = z.object({
  role: z.enum(["staff", "agent"], "Choose staff or agent."),
  email: emailSchema,
  password: newPasswordSchema,
  name: detailsShape.name,
  phone: detailsShape.phone,
});
export type NewColleague = z.output<typeof newColleagueSchema>;

export const userSchema = profileSchema.extend({ disabledAt: instantSchema.nullable() });
export type User = z.output<typeof userSchema>;

export const userPatchSchema = z.object({ disabled: z.boolean("Say whether the account is disabled.") });

/** Without `q`, the staff and agents; with it, anyone whose name, phone or email holds it. */
export const userQuerySchema = pageQuerySchema.extend({ q: anyText("a search", 100).optional() });
export type UserQuery = z.output<typeof userQuerySchema>;

export const deletionRequestSchema = userSchema.extend({ activeShipments: z.int() });
export type DeletionRequest = z.output<typeof deletionRequestSchema>;
