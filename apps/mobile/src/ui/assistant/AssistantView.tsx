import type { ChatMessage } from "@ips/shared/contracts/assistant";
import { LIMITS } from "@ips/shared/limits";
import { space } from "@ips/shared/tokens";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { type ReactElement, useRef, useState } from "react";
import { Platform, ScrollView, StyleSheet } from "react-native";
import { Button } from "../Button";
import { Callout } from "../Callout";
import { EmptyState } from "../EmptyState";
import { Input } from "../form/Input";
import { Column, Row } from "../Layout";
import { type LoadableList, Loaded, LoadMore } from "../Loaded";
import { useIsOffline } from "../Offline";
import { ScreenFrame, useGutters } from "../ScreenFrame";
import { Bubble } from "./Bubble";

const EXAMPLES = ["Where is my shipment?", "How much are 2 drums?", "When is the next collection?"];

interface AssistantViewProps {
  /** Newest first. */
  messages: LoadableList<ChatMessage>;
  asking: string | undefined;
  failed: boolean;
  onAsk: (text: string, onAnswered: () => void) => void;
  onOpenShipment: (id: string) => void;
}

export function AssistantView({
  messages,
  asking,
  failed,
  onAsk,
  onOpenShipment,
}: AssistantViewProps): ReactElement {
  const [typed, setTyped] = useState("");
  const offline = useIsOffline();
  const scroller = useRef<ScrollView>(null);
  const lastShown = useRef<string>(undefined);

  const ask = (text: string): void => {
    if (text.trim() && !asking && !offline) onAsk(text, () => setTyped((now) => (now === text ? "" : now)));
  };
  // Loading older messages grows the list too, and must not scroll it.
  const followNewest = (): void => {
    const newest = asking ?? messages.data?.[0]?.id;
    if (newest !== lastShown.current) scroller.current?.scrollToEnd({ animated: false });
    lastShown.current = newest;
  };

  const footer = (
    <>
      <Callout kind="error" message={failed ? "Assistant unavailable, try later" : undefined} />
      <Row align="flex-end">
        <Column grow>
          <Input
            label="Your question"
            returnKeyType="send"
            submitBehavior="submit"
            blurOnSubmit={false}
            maxLength={LIMITS.questionLength}
            value={typed}
            onChange={setTyped}
            onSubmitEditing={() => ask(typed)}
          />
        </Column>
        <Button label="Send" compact busy={asking !== undefined} needsConnection onPress={() => ask(typed)} />
      </Row>
    </>
  );
  const welcome = (
    <EmptyState
      icon={MessageCircle}
      title="Ask a question"
      message="I know our prices, the towns we deliver to, collection dates and your own shipments."
    >
      {EXAMPLES.map((text) => (
        <Button
          key={text}
          label={text}
          variant="secondary"
          compact
          disabled={offline}
          onPress={() => ask(text)}
        />
      ))}
    </EmptyState>
  );

  return (
    <ScreenFrame title="Assistant" back="/" footer={footer} updatedAt={messages.dataUpdatedAt}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useGutters(), styles.content]}
        onContentSizeChange={followNewest}
        {...(Platform.OS === "web" && { tabIndex: 0 })}
      >
        <LoadMore query={messages} />
        <Column role="log" aria-live="polite">
          <Loaded query={messages} empty={!asking && welcome}>
            {(newestFirst) =>
              [...newestFirst].reverse().map(({ id, role, text, cited }) => (
                <Bubble key={id} from={role} text={text}>
                  {cited.map((shipment) => (
                    <Button
                      key={shipment.id}
                      label={`Open ${shipment.number}`}
                      variant="secondary"
                      compact
                      onPress={() => onOpenShipment(shipment.id)}
                    />
                  ))}
                </Bubble>
              ))
            }
          </Loaded>
        </Column>
        {asking ? <Bubble from="user" text={asking} /> : null}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingVertical: space.md } });
