import type { Office } from "@ips/shared/contracts/office";
import { http } from "./http";

export const officeApi = {
  read: (signal: AbortSignal): Promise<Office> => http.get("/office", { signal }),
  save: (office: Office): Promise<Office> => http.put("/office", office),
};
