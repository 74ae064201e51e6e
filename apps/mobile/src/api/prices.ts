import type { Page } from "@ips/shared/contracts/common";
import type { PriceRule, PriceTable } from "@ips/shared/contracts/prices";
import { http } from "./http";

export const pricesApi = {
  list: (signal: AbortSignal): Promise<Page<PriceRule>> => http.get("/price-rules", { signal }),
  save: (table: PriceTable): Promise<Page<PriceRule>> => http.put("/price-rules", table),
};
