import type { Office } from "@ips/shared/contracts/office";
import {
  type RecipientDetails,
  type RecipientInput,
  recipientInputSchema,
} from "@ips/shared/contracts/recipients";
import { depotsMeant } from "@ips/shared/coverage";
import type { ReactElement, ReactNode } from "react";
import { Dialog } from "../Dialog";
import { ChoiceField, SubmitButton, TextField, useField } from "../form/fields";
import { Choice } from "../form/Choice";
import { useSchemaForm } from "../form/use-schema-form";
import { type Loadable, Loaded } from "../Loaded";
import { TownInput } from "./TownInput";

const ways = [
  { value: false, label: "To the door" },
  { value: true, label: "Depot collection" },
];

interface RecipientDialogProps {
  /** Left out, the form is for a new recipient. */
  recipient?: RecipientDetails;
  office: Loadable<Office>;
  onSave: (recipient: RecipientInput) => Promise<unknown>;
  onClose: () => void;
  /** Drawn above the button. */
  children?: ReactNode;
}

export function RecipientDialog({
  recipient,
  office,
  onSave,
  onClose,
  children,
}: RecipientDialogProps): ReactElement {
  const form = useSchemaForm({
    schema: recipientInputSchema,
    defaultValues: {
      name: recipient?.name ?? "",
      phone: recipient?.phone ?? "",
      city: recipient?.city ?? "",
      depotPickup: recipient?.depotPickup ?? false,
      addressLine: recipient?.addressLine ?? "",
      depotName: recipient?.depotName ?? "",
    },
    onSubmit: async (input) => {
      await onSave(input);
      onClose();
    },
  });
  const [city, depotPickup, depotName] = form.watch(["city", "depotPickup", "depotName"]);
  const cityField = useField(form, "city");
  const depotField = useField(form, "depotName");
  return (
    <Dialog title={recipient ? "Edit recipient" : "Add a recipient"} onClose={onClose}>
      <Loaded query={office}>
        {({ coveredTowns, depots }) => {
          const meant = depotsMeant(depotName || city, depots);
          return (
            <>
              <TextField form={form} name="name" label="Full name" kind="name" />
              <TextField
                form={form}
                name="phone"
                label="Phone"
                kind="phone"
                hint="Outside Zimbabwe, start with + and the code."
              />
              <TownInput
                {...cityField}
                value={city}
                error={depotPickup && city ? undefined : cityField.error}
                covered={coveredTowns}
              />
              <ChoiceField form={form} name="depotPickup" label="Delivery" options={ways} segmented />
              {depotPickup ? (
                <Choice
                  {...depotField}
                  label="Depot"
                  value={meant.length === 1 ? meant[0]?.name : undefined}
                  options={depots.map((depot) => ({
                    value: depot.name,
                    label: depot.name,
                    hint: depot.address,
                  }))}
                />
              ) : (
                <TextField
                  form={form}
                  name="addressLine"
                  label="Street address"
                  hint="House number, street and suburb."
                  last
                />
              )}
              {children}
              <SubmitButton form={form} label="Save recipient" />
            </>
          );
        }}
      </Loaded>
    </Dialog>
  );
}
