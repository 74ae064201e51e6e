import type { Container } from "@ips/shared/contracts/containers";
import { type BulkMove, bulkMoveSchema, type BulkResult } from "@ips/shared/contracts/moves";
import type { Route } from "@ips/shared/contracts/routes";
import { showDay } from "@ips/shared/date-wording";
import { counted } from "@ips/shared/goods";
import { MOVES, STATUS_NAMES } from "@ips/shared/stages";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { containerOptions, nextStage } from "../containers/container-facts";
import { type Dated, datedForm } from "../desk/dated-form";
import { MomentInput } from "../desk/MomentInput";
import { OutcomeView } from "../desk/OutcomeView";
import { RouteDayInputs } from "../desk/RouteDayInputs";
import { ChoiceField, SubmitButton, TextField, useField } from "../form/fields";
import { Select } from "../form/Select";
import { useSchemaForm } from "../form/use-schema-form";
import { type Loadable, type LoadableList, Loaded } from "../Loaded";
import { Screen } from "../Screen";
import { Text } from "../Text";
import { PreviewView } from "./PreviewView";

const title = "Stage update";

const groups = [
  { value: false, label: "A container" },
  { value: true, label: "A route and date" },
];

const stages = MOVES.filter(({ action }) => action === "stage").map(({ to }) => ({
  value: to,
  label: STATUS_NAMES[to],
}));

interface TypedMove extends Dated {
  byRoute: boolean;
  containerId: string;
  routeId: string;
  collectionDate: string;
  to: string;
  note: string;
}

const schema = datedForm(
  bulkMoveSchema,
  ({ byRoute, containerId, routeId, collectionDate, to, note }: TypedMove) => ({
    ...(byRoute ? { routeId, collectionDate } : { containerId }),
    to,
    note,
  }),
);

interface MovesViewProps {
  /** What a link from a container has chosen. */
  start: { containerId?: string; to?: string };
  containers: LoadableList<Container>;
  routes: Loadable<Route[]>;
  onMove: (move: BulkMove) => Promise<BulkResult>;
}

export function MovesView({ start, containers, routes, onMove }: MovesViewProps): ReactElement {
  const [asked, setAsked] = useState<{ move: BulkMove; preview: BulkResult; outcome?: BulkResult }>();
  const form = useSchemaForm({
    schema,
    defaultValues: {
      byRoute: false,
      containerId: start.containerId ?? "",
      routeId: "",
      collectionDate: "",
      to: (stages.find(({ value }) => value === start.to) ?? stages[0])?.value,
      at: null,
      note: "",
    },
    onSubmit: async (move) => setAsked({ move, preview: await onMove({ ...move, preview: true }) }),
  });
  const [byRoute, containerId, routeId, collectionDate, at] = form.watch([
    "byRoute",
    "containerId",
    "routeId",
    "collectionDate",
    "at",
  ]);
  const container = useField(form, "containerId");
  const route = { ...useField(form, "routeId"), value: routeId };
  const day = { ...useField(form, "collectionDate"), value: collectionDate };
  const moment = { ...useField(form, "at"), value: at };
  const containerOf = (id: string): Container | undefined =>
    containers.data?.find((other) => other.id === id);
  const chooseContainer = (id: string): void => {
    container.onChange(id);
    const chosen = containerOf(id);
    const to = chosen && nextStage(chosen);
    if (to) form.setValue("to", to);
  };

  if (asked?.outcome) {
    const { moved, skipped } = asked.outcome;
    const again = (): void => {
      form.reset({ ...form.getValues(), at: null, note: "" });
      setAsked(undefined);
    };
    return (
      <OutcomeView
        title={title}
        summary={`${counted(moved.length, "shipment")} moved to "${STATUS_NAMES[asked.move.to]}"`}
        anyDone={moved.length > 0}
        skipped={skipped}
        onBack={again}
      >
        <Button label="Make another move" variant="secondary" onPress={again} />
      </OutcomeView>
    );
  }
  if (asked) {
    const source = byRoute
      ? `${routes.data?.find(({ id }) => id === routeId)?.name}, ${showDay(collectionDate)}`
      : containerOf(containerId)?.number;
    return (
      <PreviewView
        {...asked}
        source={source}
        onMove={onMove}
        onMoved={(outcome) => setAsked({ ...asked, outcome })}
        onBack={() => setAsked(undefined)}
      />
    );
  }
  return (
    <Screen title={title} footer={<SubmitButton form={form} label="Preview" />}>
      <Text tone="secondary">Move many shipments on at once. You see who moves before anything changes.</Text>
      <ChoiceField form={form} name="byRoute" label="Move everything in" options={groups} segmented />
      {byRoute ? (
        <RouteDayInputs routes={routes} route={route} day={day} />
      ) : (
        <Loaded
          query={containers}
          empty={
            <Text tone="secondary">There are no containers yet. Open one, or choose a route and date.</Text>
          }
        >
          {(all) => (
            <Select
              label="Container"
              options={containerOptions(all)}
              value={containerId}
              error={container.error && "Choose a container."}
              onChange={chooseContainer}
            />
          )}
        </Loaded>
      )}
      <ChoiceField form={form} name="to" label="To the stage" options={stages} segmented />
      <MomentInput {...moment} />
      <TextField form={form} name="note" label="Note (optional)" hint="Each sender reads it." last />
    </Screen>
  );
}
