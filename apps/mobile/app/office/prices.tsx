import type { ReactElement } from "react";
import { usePriceRules, useSavePrices } from "../../src/query/prices";
import { PricesView } from "../../src/ui/prices/PricesView";

export default function PricesRoute(): ReactElement {
  return <PricesView rules={usePriceRules()} onSave={useSavePrices()} />;
}
