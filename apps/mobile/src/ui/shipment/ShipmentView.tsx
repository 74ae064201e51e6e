import type { Shipment } from "@ips/shared/contracts/shipments";
import { showMoment } from "@ips/shared/date-wording";
import { space } from "@ips/shared/tokens";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Callout } from "../Callout";
import { Card } from "../Card";
import { Column, Divider, useIsDesk } from "../Layout";
import { type Loadable, Loaded } from "../Loaded";
import { Screen } from "../Screen";
import { Headline } from "../tracking/Headline";
import { LiveBadge, type Liveness } from "../tracking/LiveBadge";
import { Timeline } from "../tracking/Timeline";
import { useNow } from "../use-now";
import { BookingCard } from "./BookingCard";
import { CodesCard } from "./CodesCard";
import { type LinkCalls, RecipientPart } from "./RecipientPart";
import { SealsCard } from "./SealsCard";

interface ShipmentViewProps extends LinkCalls {
  shipment: Loadable<Shipment>;
  seenVersion: number | undefined;
  /** When it was last known to be current. */
  checkedAt: number;
  liveState: Liveness;
  onCancel: () => Promise<unknown>;
  /** Further sections, under the codes. */
  children?: ReactNode;
}

function LockNotice({ until }: { until: string }): ReactElement | null {
  const end = new Date(until);
  if (end <= useNow()) return null;
  const message = `A wrong code was entered too many times. The driver can try again from ${showMoment(end)}.`;
  return <Callout title="Handover locked" message={message} />;
}

export function ShipmentView(props: ShipmentViewProps): ReactElement {
  const { shipment: query, seenVersion, checkedAt, liveState, onCancel, children, ...linkCalls } = props;
  const desk = useIsDesk();
  return (
    <Screen
      title={query.data?.number ?? "Shipment"}
      back="/"
      width="wide"
      right={<LiveBadge state={liveState} />}
      updatedAt={checkedAt}
      onRefresh={() => query.refetch()}
    >
      <Loaded query={query}>
        {(shipment) => (
          <Column style={desk && styles.sideBySide}>
            <Column grow={desk}>
              <Headline shipment={shipment} />
              {shipment.handoverLockedUntil ? <LockNotice until={shipment.handoverLockedUntil} /> : null}
              <Timeline shipment={shipment} seenVersion={seenVersion} />
              <Card aria-label="Recipients">
                {shipment.recipients.map((recipient, index) => (
                  <Fragment key={recipient.recipientId}>
                    {index > 0 && <Divider />}
                    <RecipientPart shipment={shipment} recipient={recipient} {...linkCalls} />
                  </Fragment>
                ))}
              </Card>
            </Column>
            <Column grow={desk}>
              <CodesCard shipment={shipment} />
              <SealsCard shipment={shipment} />
              {children}
              <BookingCard shipment={shipment} onCancel={onCancel} />
            </Column>
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: "row", gap: space.xl } });
