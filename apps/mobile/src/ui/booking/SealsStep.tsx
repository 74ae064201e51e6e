import { ITEM_NAMES } from "@ips/shared/goods";
import { showMoney } from "@ips/shared/money";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { Checkbox } from "../form/Checkbox";
import { ListRow } from "../ListRow";
import type { StepProps } from "./step-props";

export function SealsStep({ draft, facts, onChange }: StepProps): ReactElement {
  const prices = facts.rules
    ?.filter((rule) => draft.lines.some((line) => line.itemType === rule.itemType))
    .map((rule) => `${showMoney(rule.sealPrice, rule.currency)} for each ${ITEM_NAMES[rule.itemType].one}`);
  return (
    <Card>
      <ListRow
        icon={ShieldCheck}
        title="Metal coded seals (optional)"
        detail="Fitted at collection. Each seal's code is recorded on your shipment, to check at delivery."
      />
      <Checkbox
        label="Seal my items"
        hint={facts.quoted ? "Included in your quote" : prices?.join(", ")}
        value={draft.sealRequested}
        onChange={(sealRequested) => onChange({ sealRequested })}
      />
    </Card>
  );
}
