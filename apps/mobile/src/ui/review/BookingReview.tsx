import { type Confirmation, confirmationSchema, type Shipment } from "@ips/shared/contracts/shipments";
import { showDay } from "@ips/shared/date-wording";
import { officeDay } from "@ips/shared/days";
import { describeGoods } from "@ips/shared/goods";
import { showMoney } from "@ips/shared/money";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { Card } from "../Card";
import { DialogButton } from "../DialogButton";
import { DayField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Row } from "../Layout";
import { ReasonDialog } from "../ReasonDialog";
import { Text } from "../Text";
import { useNow } from "../use-now";

export interface ReviewCalls {
  onConfirm: (confirmation: Confirmation) => Promise<unknown>;
  onReject: (reason: string) => Promise<unknown>;
}

export function BookingReview({
  shipment,
  onConfirm,
  onReject,
}: ReviewCalls & { shipment: Shipment }): ReactElement {
  const { collectionDate, collectionPostcode, goods, total, currency } = shipment;
  const today = officeDay(useNow());
  const dated = collectionDate !== null && collectionDate >= today;
  const form = useSchemaForm({
    schema: confirmationSchema,
    defaultValues: { collectionDate: null },
    onSubmit: (confirmation) => onConfirm(dated ? {} : confirmation),
  });
  const cause = collectionDate
    ? `The booked date, ${showDay(collectionDate)}, has passed.`
    : "This booking has no date yet.";
  return (
    <Card title="Booking review">
      <Text>{`${describeGoods(goods)} from ${collectionPostcode}${dated ? ` on ${showDay(collectionDate)}` : ""}, for ${showMoney(total, currency)}.`}</Text>
      <Text tone="secondary">Confirming gives the sender their codes and invoice.</Text>
      {!dated && (
        <DayField form={form} name="collectionDate" label="Collection date" hint={cause} minDay={today} />
      )}
      <Callout kind="error" message={form.failure} />
      <Row wrap>
        <Button label="Confirm" icon={Check} compact needsConnection busy={form.busy} onPress={form.submit} />
        <DialogButton label="Reject" variant="danger">
          {(close) => (
            <ReasonDialog
              title={`Reject ${shipment.number}?`}
              message="The sender reads your reason. This cannot be undone."
              confirmLabel="Reject booking"
              danger
              onConfirm={onReject}
              onClose={close}
            />
          )}
        </DialogButton>
      </Row>
    </Card>
  );
}
