import type { Route, RouteInput } from "@ips/shared/contracts/routes";
import { showDayAndYear } from "@ips/shared/date-wording";
import { type Day, officeDay } from "@ips/shared/days";
import { COUNTRIES, COUNTRY_NAMES } from "@ips/shared/people";
import { letteredDistrict } from "@ips/shared/postcodes";
import { RULES } from "@ips/shared/rules";
import { type ReactElement, useState } from "react";
import { Callout } from "../Callout";
import { Dialog } from "../Dialog";
import { DayCalendar } from "../form/DayInput";
import { CheckboxField, ChoiceField, SubmitButton, TextField, useField } from "../form/fields";
import { type InputProps, Labelled } from "../form/Labelled";
import { useSchemaForm } from "../form/use-schema-form";
import { showToast } from "../toast";
import { splitPrefixes, typedRoute, typedRouteSchema } from "./route-form";

const countries = COUNTRIES.map((value) => ({ value, label: COUNTRY_NAMES[value] }));

const prefixHints = {
  GB: "With commas or spaces. List a whole area (SW) or each outward code (SW1A, SW2): SW1 does not cover SW1A.",
  IE: "Eircode routing keys, with commas or spaces: D08, D6W, A94.",
};

function DatesInput({ value, onChange, error }: Omit<InputProps<Day[]>, "label">): ReactElement {
  const [today] = useState(() => officeDay(new Date()));
  // A change drops the past days, so that a weekly route never reaches the limit.
  const coming = value.filter((day) => day >= today).sort();
  const toggle = (day: Day): void =>
    onChange(coming.includes(day) ? coming.filter((each) => each !== day) : [...coming, day]);
  const hint =
    coming.map(showDayAndYear).join(", ") ||
    `Tap each day. Customers book at least ${RULES.bookingLeadDays} days ahead.`;
  return (
    <Labelled label="Collection dates" hint={hint} error={error}>
      <DayCalendar selected={coming} minDay={today} onPick={toggle} />
    </Labelled>
  );
}

interface RouteDialogProps {
  route?: Route;
  onSave: (route: RouteInput & { id?: string }) => Promise<unknown>;
  onClose: () => void;
}

export function RouteDialog({ route, onSave, onClose }: RouteDialogProps): ReactElement {
  const form = useSchemaForm({
    schema: typedRouteSchema,
    defaultValues: typedRoute(route),
    onSubmit: async (input) => {
      await onSave({ ...input, id: route?.id });
      showToast("Route saved");
      onClose();
    },
  });
  const [country, prefixes, dates] = form.watch(["country", "postcodePrefixes", "collectionDates"]);
  const missed = country === "GB" ? letteredDistrict(splitPrefixes(prefixes)) : undefined;
  return (
    <Dialog title={route ? "Edit route" : "Add a route"} onClose={onClose}>
      <TextField form={form} name="name" label="Route name" kind="name" />
      <TextField form={form} name="region" label="Region" kind="name" hint="Schedules are grouped by it." />
      <ChoiceField form={form} name="country" label="Country" options={countries} segmented />
      <TextField
        form={form}
        name="postcodePrefixes"
        label="Postcodes"
        kind="multiline"
        autoCapitalize="characters"
        autoCorrect={false}
        hint={prefixHints[country]}
      />
      {missed && (
        <Callout
          message={`${missed.slice(0, -1)} does not cover ${missed}. List each outward code, or the whole area.`}
        />
      )}
      <TextField
        form={form}
        name="towns"
        label="Towns"
        kind="multiline"
        hint="With commas, or one to a line."
      />
      <DatesInput {...useField(form, "collectionDates")} value={dates} />
      <TextField
        form={form}
        name="centre"
        label="Map centre (optional)"
        hint="Latitude and longitude, like 52.63, -1.13. With the radius, it marks the route's area."
      />
      <TextField form={form} name="radiusKm" label="Map radius in km (optional)" kind="money" />
      <CheckboxField
        form={form}
        name="active"
        label="Published"
        hint="Customers see and book published routes only."
      />
      <SubmitButton form={form} label="Save route" />
    </Dialog>
  );
}
