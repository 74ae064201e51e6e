import type { profileDetailsSchema } from "@ips/shared/contracts/accounts";
import { COUNTRIES, COUNTRY_NAMES } from "@ips/shared/people";
import type { ReactElement } from "react";
import { type Path, useWatch } from "react-hook-form";
import type { input } from "zod";
import { ChoiceField, TextField } from "../form/fields";
import type { SchemaForm } from "../form/use-schema-form";

type Details = input<typeof profileDetailsSchema>;

const countries = COUNTRIES.map((value) => ({ value, label: COUNTRY_NAMES[value] }));

interface DetailsFieldsProps<Values extends Details, Parsed> {
  form: SchemaForm<Values, Parsed>;
  /** Only a customer has goods collected. */
  withPlace: boolean;
}

export function DetailsFields<Values extends Details, Parsed>({
  form,
  withPlace,
}: DetailsFieldsProps<Values, Parsed>): ReactElement {
  const field = (name: keyof Details): { form: typeof form; name: Path<Values> } => ({
    form,
    name: name as Path<Values>,
  });
  const country = useWatch({ control: form.control, name: field("country").name });
  return (
    <>
      <TextField {...field("name")} label="Full name" kind="name" autoComplete="name" />
      <TextField {...field("phone")} label="Phone" kind="phone" autoComplete="tel" />
      {withPlace && (
        <>
          <ChoiceField {...field("country")} label="Country" options={countries} segmented />
          <TextField
            {...field("postcode")}
            label={country === "IE" ? "Eircode" : "Postcode"}
            hint="This, or your town, shows you the collections near you."
            kind="code"
            autoComplete="postal-code"
          />
          <TextField {...field("city")} label="Town or city" kind="name" />
        </>
      )}
    </>
  );
}
