import type { Shipment } from "@ips/shared/contracts/shipments";
import { isActive } from "@ips/shared/stages";
import { color, space } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Card } from "../Card";
import { Column } from "../Layout";
import { Text } from "../Text";
import { MaskedCode } from "./MaskedCode";

const qrSize = 176;

/** The codes that have yet to be used. */
export function CodesCard({ shipment }: { shipment: Shipment }): ReactElement | null {
  const { status, qrToken, collectionCode, recipients } = shipment;
  if (!isActive(status)) return null;
  if (!qrToken) {
    return (
      <Card title="Codes">
        <Text tone="secondary">
          Your QR code and six-digit codes appear here once the office has confirmed.
        </Text>
      </Card>
    );
  }
  return (
    <Card title="Codes">
      <Column gap="none" align="center">
        <View accessible role="img" aria-label="QR code">
          <QRCode value={qrToken} size={qrSize} quietZone={space.lg} color={color.text} />
        </View>
        <Text variant="caption" tone="secondary" center>
          The driver scans this to find your shipment.
        </Text>
      </Column>
      {status === "booking_confirmed" && collectionCode ? (
        <MaskedCode
          name="collection code"
          code={collectionCode}
          advice="Give it to the driver as your goods are collected."
        />
      ) : null}
      {recipients.map(({ recipientId, name, deliveryCode, deliveredAt }) =>
        deliveryCode && !deliveredAt ? (
          <MaskedCode
            key={recipientId}
            name={`delivery code for ${name}`}
            code={deliveryCode}
            advice="Send it to them. They give it out only once they have the goods."
          />
        ) : null,
      )}
    </Card>
  );
}
