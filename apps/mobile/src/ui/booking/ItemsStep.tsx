import { ITEM_NAMES, ITEM_TYPES, type ItemType } from "@ips/shared/goods";
import { LIMITS } from "@ips/shared/limits";
import { showMoney } from "@ips/shared/money";
import PackagePlus from "lucide-react-native/icons/package-plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { NEW_LINE, withLine } from "../../booking/draft";
import { Button } from "../Button";
import { Card } from "../Card";
import { Input } from "../form/Input";
import { Quantity } from "../form/Quantity";
import { Select } from "../form/Select";
import { Row } from "../Layout";
import { QuoteInstead } from "./QuoteInstead";
import type { StepProps } from "./step-props";

export function ItemsStep({
  draft,
  facts,
  onChange,
  onGetQuote,
}: StepProps & { onGetQuote: () => void }): ReactElement {
  const { lines } = draft;
  const priceOf = (itemType: ItemType): string | undefined => {
    const rule = facts.rules?.find((each) => each.itemType === itemType);
    return rule && `${showMoney(rule.unitPrice, rule.currency)} each`;
  };
  const options = ITEM_TYPES.map((value) => ({
    value,
    label: ITEM_NAMES[value].label,
    hint: priceOf(value) ?? (facts.rules && "By quote"),
  }));
  return (
    <>
      {lines.map((line, index) => {
        const { label, many } = ITEM_NAMES[line.itemType];
        const price = priceOf(line.itemType);
        return (
          <Card key={index} aria-label={`Item ${index + 1}`}>
            <Select
              label="Item"
              options={options}
              hint={price}
              value={line.itemType}
              onChange={(itemType) => onChange(withLine(draft, index, { itemType }))}
            />
            {facts.rules && !price && (
              <QuoteInstead message={`We have no set price for ${many}.`} onGetQuote={onGetQuote} />
            )}
            <Row spread wrap>
              <Quantity
                label={label}
                min={1}
                max={LIMITS.quantity}
                value={line.quantity}
                onChange={(quantity) => onChange(withLine(draft, index, { quantity }))}
              />
              {lines.length > 1 && (
                <Button
                  label="Remove"
                  icon={Trash}
                  variant="quiet"
                  compact
                  onPress={() => onChange({ lines: lines.filter((_line, at) => at !== index) })}
                />
              )}
            </Row>
            <Input
              label="Description (optional)"
              maxLength={LIMITS.descriptionLength}
              value={line.description}
              onChange={(description) => onChange(withLine(draft, index, { description }))}
            />
          </Card>
        );
      })}
      <Button
        label="Add another item"
        icon={PackagePlus}
        variant="secondary"
        disabled={lines.length >= LIMITS.itemLines}
        onPress={() => onChange({ lines: [...lines, NEW_LINE] })}
      />
    </>
  );
}
