import { RULES } from "@ips/shared/rules";

export const passwordHint = `At least ${RULES.leastPassword} characters.`;
