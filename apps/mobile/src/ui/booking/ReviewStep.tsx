import { showDay } from "@ips/shared/date-wording";
import { describeGoods } from "@ips/shared/goods";
import { showMoney } from "@ips/shared/money";
import { readPostcode } from "@ips/shared/postcodes";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import type { Facts } from "../../booking/steps";
import type { Priced } from "../../booking/use-stepper";
import { Card } from "../Card";
import { Column, Divider, Row } from "../Layout";
import { ListRow } from "../ListRow";
import { whereabouts } from "../recipients/whereabouts";
import { Text } from "../Text";

function Charge({ label, amount }: { label: string; amount: string | null }): ReactElement {
  return (
    <Row align="flex-start">
      <Column grow>
        <Text>{label}</Text>
      </Column>
      <Text tabular>{amount}</Text>
    </Row>
  );
}

export function ReviewStep({ priced, facts }: { priced: Priced; facts: Facts }): ReactElement {
  const { booking, pricing } = priced;
  const { total, currency, sealTotal, lines } = pricing;
  const charge = (amount?: string): string | null =>
    amount && !facts.quoted ? showMoney(amount, currency) : null;
  return (
    <>
      <Card tone="green" aria-label="Total">
        <Column gap="xs">
          <Text variant="caption" tone="green">
            {facts.quoted ? "Total, as quoted" : "Total"}
          </Text>
          <Text variant="figure" tabular>{`${showMoney(total, currency)} ${currency}`}</Text>
          <Text variant="caption" tone="secondary">
            Nothing to pay now. Your invoice comes when the office confirms.
          </Text>
        </Column>
      </Card>
      <Card>
        <ListRow
          icon={CalendarDays}
          title={
            booking.collectionDate
              ? `Collection on ${showDay(booking.collectionDate)}`
              : "Collection date to be agreed"
          }
          detail={`${booking.collectionAddress}\n${readPostcode(booking.collectionPostcode, facts.country)?.text}`}
        />
        {facts.chosen.map((recipient) => (
          <Column key={recipient.id} gap="sm" role="group" aria-label={recipient.name}>
            <Divider />
            <ListRow title={recipient.name} detail={whereabouts(recipient)} />
            {booking.items.map(
              (item, index) =>
                item.recipientId === recipient.id && (
                  <Charge
                    key={index}
                    label={[describeGoods([item]), item.description].filter(Boolean).join(" · ")}
                    amount={charge(lines[index]?.amount)}
                  />
                ),
            )}
          </Column>
        ))}
        <Divider />
        {booking.sealRequested ? (
          <Charge label="Metal coded seals" amount={charge(sealTotal)} />
        ) : (
          <Text tone="secondary">No seals</Text>
        )}
      </Card>
    </>
  );
}
