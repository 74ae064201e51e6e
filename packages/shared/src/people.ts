export const ROLES = ["customer", "staff", "agent"] as const;
export type Role = (typeof ROLES)[number];

export const COUNTRIES = ["GB", "IE"] as const;
export type Country = (typeof COUNTRIES)[number];

export const COUNTRY_NAMES: Record<Country, string> = { GB: "United Kingdom", IE: "Ireland" };
