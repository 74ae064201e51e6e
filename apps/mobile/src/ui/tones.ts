import { color } from "@ips/shared/tokens";

export const ink = {
  default: color.text,
  secondary: color.textSecondary,
  green: color.greenText,
  notice: color.noticeText,
  error: color.errorText,
  inverse: color.page,
} as const;

export type Ink = keyof typeof ink;

/** The ground that each ink is legible on. */
export const tint = {
  secondary: color.sunken,
  green: color.greenTint,
  notice: color.noticeTint,
  error: color.errorTint,
} as const;

export type Tint = keyof typeof tint;
