import type { AssistantAnswer, ChatMessage } from "@ips/shared/contracts/assistant";
import type { Page } from "@ips/shared/contracts/common";
import { http } from "./http";

export const assistantApi = {
  ask: (text: string): Promise<AssistantAnswer> => http.post("/assistant", { text }),
  history: (cursor: string | undefined, signal: AbortSignal): Promise<Page<ChatMessage>> =>
    http.get("/assistant/messages", { query: { cursor }, signal }),
};
