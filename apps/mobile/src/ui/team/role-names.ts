import type { Role } from "@ips/shared/people";

export const roleNames: Record<Role, string> = {
  customer: "Customer",
  staff: "Office staff",
  agent: "Field agent",
};
