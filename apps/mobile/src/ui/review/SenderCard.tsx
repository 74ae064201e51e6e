import {
  type CollectionDateChange,
  collectionDateChangeSchema,
  type Shipment,
} from "@ips/shared/contracts/shipments";
import { showDay } from "@ips/shared/date-wording";
import { officeDay } from "@ips/shared/days";
import { showMoney } from "@ips/shared/money";
import { UNCOLLECTED_STATUSES } from "@ips/shared/stages";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { Card } from "../Card";
import { Dialog } from "../Dialog";
import { DialogButton, type SavingProps } from "../DialogButton";
import { Fact } from "../Fact";
import { DayField, SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Row } from "../Layout";
import { useNow } from "../use-now";

export interface DateCalls {
  onChangeDate: (change: CollectionDateChange) => Promise<unknown>;
}

function DateDialog({ onSave, onClose }: SavingProps<CollectionDateChange>): ReactElement {
  const today = officeDay(useNow());
  const form = useSchemaForm({
    schema: collectionDateChangeSchema,
    defaultValues: { collectionDate: "", reason: "" },
    onSubmit: (change) => onSave(change).then(onClose),
  });
  return (
    <Dialog title="Change the collection date" onClose={onClose}>
      <DayField form={form} name="collectionDate" label="New date" minDay={today} />
      <TextField form={form} name="reason" label="Reason" kind="multiline" hint="The sender reads it." />
      <SubmitButton form={form} label="Save date" />
    </Dialog>
  );
}

export function SenderCard({ shipment, onChangeDate }: DateCalls & { shipment: Shipment }): ReactElement {
  const { collectionDate, routeName, status, quoteId } = shipment;
  const sender = shipment.desk?.customer;
  const date = collectionDate ? showDay(collectionDate) : "To be arranged";
  return (
    <Card title="Booking">
      <Fact label="Sender" value={[sender?.name, sender?.phone, sender?.email].filter(Boolean).join("\n")} />
      <Fact
        label="Collection address"
        value={`${shipment.collectionAddress}, ${shipment.collectionPostcode}`}
      />
      <Fact label="Collection date" value={[date, routeName].filter(Boolean).join(" · ")} />
      <Fact
        label={quoteId ? "Total, as quoted" : "Total"}
        value={showMoney(shipment.total, shipment.currency)}
      />
      {UNCOLLECTED_STATUSES.includes(status) && (
        <Row wrap>
          <DialogButton label="Change date" icon={CalendarDays}>
            {(close) => <DateDialog onSave={onChangeDate} onClose={close} />}
          </DialogButton>
        </Row>
      )}
    </Card>
  );
}
