import { type Container, type Loading, loadingSchema } from "@ips/shared/contracts/containers";
import type { LoadResult } from "@ips/shared/contracts/moves";
import type { Route } from "@ips/shared/contracts/routes";
import type { ShipmentRow } from "@ips/shared/contracts/shipments";
import { counted, describeGoods } from "@ips/shared/goods";
import { space } from "@ips/shared/tokens";
import PackageOpen from "lucide-react-native/icons/package-open";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { TickLine } from "../desk/lines";
import { OutcomeView } from "../desk/OutcomeView";
import { RouteDayInputs } from "../desk/RouteDayInputs";
import { useIdSet } from "../desk/use-id-set";
import { EmptyState } from "../EmptyState";
import { Checkbox } from "../form/Checkbox";
import { ChoiceField, SubmitButton, TextField, useField } from "../form/fields";
import { SearchBox } from "../form/SearchBox";
import { throughContract } from "../form/through-contract";
import { useSchemaForm } from "../form/use-schema-form";
import { Column } from "../Layout";
import { atHand, type Loadable, type LoadableList } from "../Loaded";
import { ListScreen } from "../Screen";

const ways = [
  { value: "route", label: "By route and date" },
  { value: "tick", label: "Tick" },
  { value: "paste", label: "Paste" },
] as const;

interface TypedLoading {
  way: (typeof ways)[number]["value"];
  routeId: string;
  collectionDate: string;
  pasted: string;
}

function describeCandidate({ customerName, goods, destinations, containerNumber }: ShipmentRow): string {
  const facts = [
    customerName,
    describeGoods(goods),
    destinations.join(", "),
    containerNumber && `now in ${containerNumber}`,
  ];
  return facts.filter(Boolean).join(" · ");
}

interface LoadingViewProps {
  container: Loadable<Container>;
  routes: Loadable<Route[]>;
  collected: LoadableList<ShipmentRow>;
  search: string;
  onSearch: (text: string) => void;
  onLoad: (loading: Loading) => Promise<LoadResult>;
  onDone: () => void;
}

export function LoadingView({
  container,
  routes,
  collected,
  search,
  onSearch,
  onLoad,
  onDone,
}: LoadingViewProps): ReactElement {
  const ticks = useIdSet();
  const [result, setResult] = useState<LoadResult>();
  const toBody = ({ way, routeId, collectionDate, pasted }: TypedLoading): Loading =>
    ({ route: { routeId, collectionDate }, tick: { shipmentIds: [...ticks.ids] }, paste: { pasted } })[way];
  const form = useSchemaForm({
    schema: throughContract(loadingSchema, toBody, (path) => path),
    defaultValues: { way: "route", routeId: "", collectionDate: "", pasted: "" },
    onSubmit: async (loading) => {
      setResult(await onLoad(loading));
      ticks.setAll(loading.shipmentIds ?? [], false);
    },
  });
  const way = form.watch("way");
  const route = useField(form, "routeId");
  const day = useField(form, "collectionDate");
  const title = `Load ${container.data?.number ?? "a container"}`;

  if (result) {
    const again = (): void => setResult(undefined);
    const { added, skipped } = result;
    const found = added.length + skipped.length > 0;
    return (
      <OutcomeView
        title={title}
        summary={found ? `${counted(added.length, "shipment")} loaded` : "No shipments were found to load"}
        anyDone={added.length > 0}
        skipped={skipped}
        onBack={again}
      >
        <Button label="Done" onPress={onDone} />
        <Button label="Load more" variant="quiet" onPress={again} />
      </OutcomeView>
    );
  }

  const ticking = way === "tick";
  const rows = collected.data?.filter(({ containerNumber }) => containerNumber !== container.data?.number);
  const loose = rows?.filter(({ containerNumber }) => !containerNumber).map(({ id }) => id) ?? [];
  return (
    <ListScreen
      title={title}
      back={onDone}
      dense
      header={
        <Column style={styles.top}>
          <ChoiceField form={form} name="way" label="Choose collected shipments" options={ways} segmented />
          {way === "route" && <RouteDayInputs routes={routes} route={route} day={day} />}
          {way === "paste" && (
            <TextField
              form={form}
              name="pasted"
              label="Shipment numbers"
              kind="multiline"
              numberOfLines={10}
              autoCorrect={false}
              hint="Paste a column from a spreadsheet. A header, blank rows and other columns do no harm."
            />
          )}
          {ticking && (
            <SearchBox
              label="Search"
              placeholder="Number, name or postcode"
              search={search}
              onSearch={onSearch}
            />
          )}
          {ticking && loose.length > 1 && (
            <Checkbox
              label={`Tick all ${loose.length} listed`}
              hint="Those in another container are left."
              value={loose.every((id) => ticks.ids.has(id))}
              onChange={(on) => ticks.setAll(loose, on)}
            />
          )}
        </Column>
      }
      query={ticking ? { ...collected, data: rows } : atHand([])}
      keyOf={({ id }) => id}
      renderItem={(row) => (
        <TickLine
          id={row.id}
          number={row.number}
          detail={describeCandidate(row)}
          ticked={ticks.ids.has(row.id)}
          onToggle={ticks.toggle}
        />
      )}
      empty={
        ticking && (
          <EmptyState
            icon={PackageOpen}
            title="Nothing to tick"
            message="Shipments are listed here once they have been collected."
          />
        )
      }
      footer={
        <SubmitButton
          form={form}
          label={ticking ? `Load ${counted(ticks.ids.size, "shipment")}` : "Load shipments"}
          disabled={ticking && ticks.ids.size === 0}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ top: { paddingTop: space.sm } });
