import type { PriceRule, PriceTable } from "@ips/shared/contracts/prices";
import { ITEM_NAMES } from "@ips/shared/goods";
import { CURRENCY_OF } from "@ips/shared/money";
import { COUNTRIES, COUNTRY_NAMES } from "@ips/shared/people";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../Card";
import { SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Column, Row, useIsDesk } from "../Layout";
import { type Loadable, Loaded } from "../Loaded";
import { Screen } from "../Screen";
import { Text } from "../Text";
import { showToast } from "../toast";
import { LeavingGuard, useGuard } from "../unsaved";
import { typedPrices, typedPricesSchema } from "./price-form";

interface PricesViewProps {
  rules: Loadable<PriceRule[]>;
  onSave: (table: PriceTable) => Promise<unknown>;
}

export function PricesView({ rules, onSave }: PricesViewProps): ReactElement {
  const desk = useIsDesk();
  const saved = typedPrices(rules.data ?? []);
  const form = useSchemaForm({
    schema: typedPricesSchema,
    defaultValues: saved,
    saved,
    onSubmit: async (table) => {
      await onSave(table);
      form.reset(typedPrices(table.items), { keepDirtyValues: false });
      showToast("Prices saved");
    },
  });
  useGuard(LeavingGuard, form.edited);
  const tables = COUNTRIES.map((country) => (
    <Column key={country} grow={desk}>
      <Card title={`${COUNTRY_NAMES[country]}, in ${CURRENCY_OF[country]}`}>
        {saved.items.map(({ itemType, currency }, row) => {
          const { label } = ITEM_NAMES[itemType];
          return (
            currency === CURRENCY_OF[country] && (
              <Row key={itemType} align="flex-start">
                <Column style={styles.unitPrice}>
                  <TextField
                    form={form}
                    name={`items.${row}.unitPrice`}
                    label={label}
                    aria-label={`${label} in ${currency}`}
                    kind="money"
                  />
                </Column>
                <Column grow>
                  <TextField
                    form={form}
                    name={`items.${row}.sealPrice`}
                    label="Seal"
                    aria-label={`Seal for ${label} in ${currency}`}
                    kind="money"
                  />
                </Column>
              </Row>
            )
          );
        })}
      </Card>
    </Column>
  ));
  return (
    <Screen title="Prices" footer={rules.data && <SubmitButton form={form} label="Save prices" />}>
      <Loaded query={rules}>
        {() => (
          <>
            <Text tone="secondary">
              The price of one item, and of its seal. Leave both blank and customers are sent to Get Quote.
              Bookings already made keep their price.
            </Text>
            {desk ? (
              <Row gap="lg" align="flex-start">
                {tables}
              </Row>
            ) : (
              tables
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  unitPrice: { flex: 1.5 },
});
