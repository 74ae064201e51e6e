import type { Route } from "@ips/shared/contracts/routes";
import { officeDay } from "@ips/shared/days";
import type { ReactElement } from "react";
import { DayInput } from "../form/DayInput";
import type { InputProps } from "../form/Labelled";
import { Select } from "../form/Select";
import { type Loadable, Loaded } from "../Loaded";
import { Text } from "../Text";

type Field = Omit<InputProps<string>, "label">;

interface RouteDayInputsProps {
  routes: Loadable<Route[]>;
  route: Field;
  day: Field;
}

/** A route and one collection date. Any date can be picked, since staff may have moved a collection. */
export function RouteDayInputs({ routes, route, day }: RouteDayInputsProps): ReactElement {
  const choose = (routeId: string): void => {
    const dates = routes.data?.find(({ id }) => id === routeId)?.collectionDates ?? [];
    const today = officeDay(new Date());
    route.onChange(routeId);
    day.onChange(dates.filter((date) => date <= today).at(-1) ?? dates[0] ?? "");
  };
  return (
    <Loaded query={routes} empty={<Text tone="secondary">There are no routes yet.</Text>}>
      {(all) => (
        <>
          <Select
            label="Route"
            options={all.map(({ id, name, region }) => ({ value: id, label: name, hint: region }))}
            value={route.value}
            error={route.error && "Choose a route."}
            onChange={choose}
          />
          <DayInput label="Collection date" {...day} />
        </>
      )}
    </Loaded>
  );
}
