import type { Route, RouteInput } from "@ips/shared/contracts/routes";
import { showDay } from "@ips/shared/date-wording";
import { counted } from "@ips/shared/goods";
import { COUNTRY_NAMES } from "@ips/shared/people";
import Plus from "lucide-react-native/icons/plus";
import RouteIcon from "lucide-react-native/icons/route";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { EmptyState } from "../EmptyState";
import { Column, Row } from "../Layout";
import type { Loadable } from "../Loaded";
import { ListScreen } from "../Screen";
import { Text } from "../Text";
import { RouteDialog } from "./RouteDialog";

function Standing({ route }: { route: Route }): ReactElement {
  const [next] = route.bookableDates;
  if (!route.active) return <Chip label="Not published" tone="secondary" />;
  if (route.postcodePrefixes.length === 0) return <Chip label="No postcodes to book from" tone="notice" />;
  if (!next) return <Chip label="No dates to book" tone="notice" />;
  return <Chip label={`Next ${showDay(next)} · ${counted(route.bookableDates.length, "date")}`} />;
}

interface RoutesViewProps {
  routes: Loadable<Route[]>;
  onSave: (route: RouteInput & { id?: string }) => Promise<unknown>;
}

export function RoutesView({ routes, onSave }: RoutesViewProps): ReactElement {
  const [editing, setEditing] = useState<{ route?: Route }>();
  const add = { label: "Add a route", icon: Plus, onPress: () => setEditing({}) };
  return (
    <ListScreen
      title="Routes"
      right={routes.data?.length ? <Button {...add} compact /> : null}
      query={routes}
      keyOf={({ id }) => id}
      renderItem={(route) => (
        <Card onPress={() => setEditing({ route })}>
          <Row spread wrap>
            <Text variant="control">{route.name}</Text>
            <Standing route={route} />
          </Row>
          <Column gap="none">
            <Text>{`${route.region} · ${COUNTRY_NAMES[route.country]}`}</Text>
            <Text tone="secondary" numberOfLines={2}>
              {route.postcodePrefixes.join(", ")}
            </Text>
          </Column>
        </Card>
      )}
      empty={
        <EmptyState
          icon={RouteIcon}
          title="No routes yet"
          message="Customers can book once a published route covers their postcode."
        >
          <Button {...add} />
        </EmptyState>
      }
    >
      {editing && <RouteDialog {...editing} onSave={onSave} onClose={() => setEditing(undefined)} />}
    </ListScreen>
  );
}
