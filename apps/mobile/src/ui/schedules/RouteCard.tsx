import type { Route } from "@ips/shared/contracts/routes";
import { showDay } from "@ips/shared/date-wording";
import type { Day } from "@ips/shared/days";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { Column, Row } from "../Layout";
import { Text } from "../Text";

const datesAtFirst = 4;

export interface RouteCardProps {
  route: Route;
  /** The best match for the user. */
  highlighted?: boolean;
  onBook: (routeId: string, date: Day) => void;
}

export function RouteCard({ route, highlighted, onBook }: RouteCardProps): ReactElement {
  const [allShown, setAllShown] = useState(false);
  const dates = allShown ? route.bookableDates : route.bookableDates.slice(0, datesAtFirst);
  return (
    <Card aria-label={route.name} tone={highlighted ? "green" : undefined}>
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="control">{route.name}</Text>
          {route.matches && <Chip icon={MapPin} label={highlighted ? "Your area" : "Also covers you"} />}
        </Row>
        {route.towns.length > 0 && <Text>{route.towns.join(", ")}</Text>}
        <Text variant="caption" tone="secondary">
          {[highlighted && route.region, route.postcodePrefixes.join(", ")].filter(Boolean).join(" · ")}
        </Text>
      </Column>
      <Row wrap>
        {dates.map((day) => (
          <Button
            key={day}
            label={showDay(day)}
            aria-label={`Book ${showDay(day)}`}
            variant="secondary"
            compact
            onPress={() => onBook(route.id, day)}
          />
        ))}
        {dates.length < route.bookableDates.length && (
          <Button label="More dates" variant="quiet" compact onPress={() => setAllShown(true)} />
        )}
        {dates.length === 0 && <Text tone="secondary">No dates are published yet.</Text>}
      </Row>
    </Card>
  );
}
