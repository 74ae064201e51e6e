import type { Quote, QuoteInput } from "@ips/shared/contracts/quotes";
import { useState } from "react";
import { filesApi } from "../api/files";
import { quotesApi } from "../api/quotes";
import { useProfile } from "../auth/sessions";
import { queryClient } from "./client";
import { keptOffline } from "./offline-cache";
import { quotesKey } from "./quotes";
import { useWrite } from "./use-write";

type QuoteText = Omit<QuoteInput, "photoKeys">;

const draftKey = ["quote-draft"];
queryClient.setQueryDefaults(draftKey, keptOffline);

interface QuoteRequest {
  /** What was typed on an earlier visit and never sent, or the defaults. */
  draft: QuoteText;
  onDraft: (draft: QuoteText) => void;
  onSend: (request: QuoteText & { photoUris: string[] }) => Promise<Quote>;
}

const keepDraft = (draft: QuoteText): void => void queryClient.setQueryData(draftKey, draft);

export function useQuoteRequest(onSent: () => void): QuoteRequest {
  const { postcode } = useProfile();
  // A retry sends no photo twice, and so repeats the same request, which the server makes once.
  const [uploaded] = useState(() => new Map<string, string>());
  const send: QuoteRequest["onSend"] = async ({ photoUris, ...text }) => {
    const photoKeys: string[] = [];
    for (const uri of photoUris) {
      const fileKey = uploaded.get(uri) ?? (await filesApi.upload(uri));
      uploaded.set(uri, fileKey);
      photoKeys.push(fileKey);
    }
    return quotesApi.ask({ ...text, photoKeys });
  };
  const write = useWrite(send, {
    refreshes: [quotesKey],
    onSuccess: () => {
      queryClient.removeQueries({ queryKey: draftKey });
      onSent();
    },
  });
  return {
    draft: queryClient.getQueryData(draftKey) ?? {
      description: "",
      postcode: postcode ?? "",
      destinationCity: "",
    },
    onDraft: keepDraft,
    onSend: write.mutateAsync,
  };
}
