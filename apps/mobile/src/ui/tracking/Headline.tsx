import type { Shipment } from "@ips/shared/contracts/shipments";
import { color, space } from "@ips/shared/tokens";
import { describeHeadline } from "@ips/shared/wording/summary";
import { deviceReader } from "@ips/shared/wording/tracked";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "../Card";
import { Row } from "../Layout";
import { Text } from "../Text";
import { useNow } from "../use-now";
import { Phrases } from "./Phrases";
import { stageLooks } from "./stage-looks";
import { StageProgress } from "./StageProgress";

/** Where it is and when it will come. */
export function Headline({ shipment }: { shipment: Shipment }): ReactElement {
  const { caption, title, late } = describeHeadline(shipment, deviceReader(useNow()));
  const tone = late ? "notice" : stageLooks[shipment.status].tone;
  const from = shipment.routeName ?? shipment.collectionPostcode;
  const to = shipment.destinations.join(", ");
  return (
    <Card tone={tone} aria-label="Summary" style={styles.card}>
      <Text variant="caption" tone={tone}>
        {caption}
      </Text>
      <View accessible>
        <Phrases variant="figure" text={title} after=" – " />
      </View>
      <StageProgress status={shipment.status} track={tone === "green" ? color.greenTrack : color.outline} />
      <Row spread align="flex-start">
        <Text variant="caption" tone="secondary">
          {from}
        </Text>
        <Text variant="caption" tone="secondary" style={styles.to}>
          {to}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },

  to: { minWidth: "45%", textAlign: "right" },
});
