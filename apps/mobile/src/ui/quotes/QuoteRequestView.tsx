import { type QuoteInput, quoteInputSchema } from "@ips/shared/contracts/quotes";
import { RULES } from "@ips/shared/rules";
import { type ReactElement, useEffect, useState } from "react";
import { SubmitButton, TextField } from "../form/fields";
import { useSchemaForm } from "../form/use-schema-form";
import { Screen } from "../Screen";
import { Text } from "../Text";
import { showToast } from "../toast";
import { PhotosInput } from "./PhotosInput";

const textSchema = quoteInputSchema.omit({ photoKeys: true });
type QuoteText = Omit<QuoteInput, "photoKeys">;

interface QuoteRequestViewProps {
  draft: QuoteText;
  onDraft: (draft: QuoteText) => void;
  onSend: (request: QuoteText & { photoUris: string[] }) => Promise<unknown>;
}

export function QuoteRequestView({ draft, onDraft, onSend }: QuoteRequestViewProps): ReactElement {
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const form = useSchemaForm({
    schema: textSchema,
    defaultValues: draft,
    onSubmit: async (text) => {
      await onSend({ ...text, photoUris });
      showToast("Sent to the office");
    },
  });
  const { watch } = form;
  useEffect(() => watch((typed) => onDraft({ ...typed } as QuoteText)).unsubscribe, [watch, onDraft]);
  return (
    <Screen
      title="Get Quote"
      back="/quotes"
      width="form"
      footer={<SubmitButton form={form} label="Ask for a quote" />}
    >
      <Text tone="secondary">The office answers with a firm price, which you can then book.</Text>
      <TextField
        form={form}
        name="description"
        label="What are you sending?"
        hint={`At least ${RULES.leastQuoteDescription} characters. Give sizes and weights if you can.`}
        kind="multiline"
      />
      <TextField form={form} name="postcode" label="Collection postcode" kind="code" />
      <TextField form={form} name="destinationCity" label="Destination city or town" last />
      <PhotosInput uris={photoUris} onChange={setPhotoUris} />
    </Screen>
  );
}
