import type { ChatMessage } from "@ips/shared/contracts/assistant";
import { assistantApi } from "../api/assistant";
import { type PagedList, usePagedList } from "./use-paged-list";
import { useWrite } from "./use-write";

interface Chat {
  messages: PagedList<ChatMessage>;
  /** The question that is being answered. */
  asking: string | undefined;
  failed: boolean;
  onAsk: (text: string, onAnswered: () => void) => void;
}

export function useChat(): Chat {
  const messages = usePagedList({ queryKey: ["chat"], fetchPage: assistantApi.history, offline: true });
  // It stays pending until the history holds the answer, so the question never leaves the screen.
  const ask = useWrite(assistantApi.ask, { onSuccess: () => messages.refetch() });
  return {
    messages,
    asking: ask.isPending ? ask.variables : undefined,
    failed: ask.isError,
    onAsk: (text, onSuccess) => ask.mutate(text, { onSuccess }),
  };
}
