import type { Office } from "@ips/shared/contracts/office";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Column, Row } from "../Layout";
import { type Loadable, Loaded } from "../Loaded";
import { Screen } from "../Screen";
import { Text } from "../Text";
import { showToast } from "../toast";
import { LeavingGuard, useGuard } from "../unsaved";
import { DepotsCard } from "./DepotsCard";
import { typedSettings, typedSettingsSchema } from "./settings-form";

const title = "Office settings";

const spans = [
  { name: "transitDays", label: "From collection to delivery" },
  { name: "daysAfterArrival", label: "From arrival in Zimbabwe to delivery" },
] as const;

type Save = (office: Office) => Promise<Office>;

function SettingsForm({ office, onSave }: { office: Office; onSave: Save }): ReactElement {
  const saved = typedSettings(office);
  const form = useSchemaForm({
    schema: typedSettingsSchema,
    defaultValues: saved,
    saved,
    onSubmit: async (settings) => {
      form.reset(typedSettings(await onSave(settings)), { keepDirtyValues: false });
      showToast("Settings saved");
    },
  });
  useGuard(LeavingGuard, form.edited);
  return (
    <Screen title={title} footer={<SubmitButton form={form} label="Save settings" />}>
      <Card title="Your office">
        <TextField
          form={form}
          name="name"
          label="Office name"
          kind="name"
          hint="It heads every invoice and delivery note."
        />
        <TextField form={form} name="address" label="Office address" kind="multiline" />
        <TextField form={form} name="phone" label="Office phone" kind="phone" />
        <TextField
          form={form}
          name="paymentInstructions"
          label="How to pay"
          kind="multiline"
          hint="Customers see this on the shipment and the invoice."
        />
      </Card>
      <Card title="Delivery in Zimbabwe">
        <TextField
          form={form}
          name="coveredTowns"
          label="Towns with door delivery"
          kind="multiline"
          hint="With commas, or one to a line."
        />
        {spans.map(({ name, label }) => (
          <Column key={name} gap="xs" role="group" aria-label={label}>
            <Text tone="secondary">{label}</Text>
            <Row align="flex-start">
              <Column grow>
                <TextField form={form} name={`${name}.least`} label="Fewest days" kind="digits" />
              </Column>
              <Column grow>
                <TextField form={form} name={`${name}.most`} label="Most days" kind="digits" />
              </Column>
            </Row>
          </Column>
        ))}
      </Card>
      <DepotsCard form={form} />
    </Screen>
  );
}

export function SettingsView({ office, onSave }: { office: Loadable<Office>; onSave: Save }): ReactElement {
  return office.data ? (
    <SettingsForm office={office.data} onSave={onSave} />
  ) : (
    <Screen title={title}>
      <Loaded query={office}>{() => null}</Loaded>
    </Screen>
  );
}
