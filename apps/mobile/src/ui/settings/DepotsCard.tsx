import type { Office } from "@ips/shared/contracts/office";
import { LIMITS } from "@ips/shared/limits";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { Button } from "../Button";
import { Card } from "../Card";
import { TextField } from "../form/fields";
import type { SchemaForm } from "../form/use-schema-form";
import { Column, Divider, Row } from "../Layout";
import { Text } from "../Text";
import type { TypedSettings } from "./settings-form";

export function DepotsCard({ form }: { form: SchemaForm<TypedSettings, Office> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: "depots" });
  return (
    <Card title="Depots">
      <Text tone="secondary">Recipients outside the covered towns collect from one of these.</Text>
      {fields.map(({ id }, index) => (
        <Column key={id} role="group" aria-label={`Depot ${index + 1}`}>
          <TextField form={form} name={`depots.${index}.name`} label="Depot name" kind="name" />
          <TextField form={form} name={`depots.${index}.city`} label="City" kind="name" />
          <TextField form={form} name={`depots.${index}.address`} label="Depot address" />
          <Row>
            <Button
              label="Remove"
              aria-label={`Remove depot ${index + 1}`}
              icon={Trash}
              variant="quiet"
              compact
              onPress={() => remove(index)}
            />
          </Row>
          <Divider />
        </Column>
      ))}
      <Button
        label="Add a depot"
        icon={Plus}
        variant="secondary"
        disabled={fields.length >= LIMITS.depots}
        onPress={() => append({ name: "", city: "", address: "" })}
      />
    </Card>
  );
}
