import { router } from "expo-router";
import type { ReactElement } from "react";
import { useChat } from "../../src/query/assistant";
import { AssistantView } from "../../src/ui/assistant/AssistantView";

export default function AssistantRoute(): ReactElement {
  return <AssistantView {...useChat()} onOpenShipment={(id) => router.push(`/shipments/${id}`)} />;
}
