import {
  type Quote,
  type QuoteAnswer,
  quoteAnswerSchema,
  type QuoteDecline,
  quoteDeclineSchema,
} from "@ips/shared/contracts/quotes";
import { officeDay, plusDays } from "@ips/shared/days";
import { CURRENCIES } from "@ips/shared/money";
import { type ReactElement, useState } from "react";
import { Button } from "../Button";
import { ChoiceField, DayField, SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { showToast } from "../toast";

const usualDaysValid = 14;
const currencies = CURRENCIES.map((value) => ({ value, label: value }));

export interface QuoteReplies {
  onAnswer: (answer: QuoteAnswer & { id: string }) => Promise<unknown>;
  onDecline: (decline: QuoteDecline & { id: string }) => Promise<unknown>;
}

export function ReplyForms({
  quote,
  onAnswer,
  onDecline,
  onDone,
}: QuoteReplies & { quote: Quote; onDone: () => void }): ReactElement {
  const { id, price, currency } = quote;
  const [declining, setDeclining] = useState(false);
  const [today] = useState(() => officeDay(new Date()));
  const finish = (message: string): void => {
    showToast(message);
    onDone();
  };
  const answer = useSchemaForm({
    schema: quoteAnswerSchema,
    defaultValues: { price: price ?? "", currency, validUntil: plusDays(today, usualDaysValid) },
    onSubmit: (values) => onAnswer({ id, ...values }).then(() => finish("Reply sent")),
  });
  const decline = useSchemaForm({
    schema: quoteDeclineSchema,
    defaultValues: { reason: "" },
    onSubmit: (values) => onDecline({ id, ...values }).then(() => finish("Quote declined")),
  });
  return declining ? (
    <>
      <TextField
        key="reason"
        form={decline}
        name="reason"
        label="Reason (optional)"
        hint="The customer sees this."
        kind="multiline"
      />
      <SubmitButton form={decline} label="Decline quote" variant="danger" />
      <Button label="Not now" variant="quiet" onPress={() => setDeclining(false)} />
    </>
  ) : (
    <>
      <TextField
        key="price"
        form={answer}
        name="price"
        label="Price"
        hint="The whole price, with any seals. It is firm once sent."
        kind="money"
      />
      <ChoiceField form={answer} name="currency" label="Currency" options={currencies} segmented />
      <DayField form={answer} name="validUntil" label="Valid until" minDay={today} />
      <SubmitButton form={answer} label="Send reply" />
      <Button label="Decline" variant="quiet" onPress={() => setDeclining(true)} />
    </>
  );
}
