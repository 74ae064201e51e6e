import type { ChatMessage } from "@ips/shared/contracts/assistant";
import { color, radius, space } from "@ips/shared/tokens";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "../Layout";
import { Text } from "../Text";

export function Bubble({
  from,
  text,
  children,
}: {
  from: ChatMessage["role"];
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column
      role="group"
      aria-label={from === "user" ? "You" : "Assistant"}
      gap="sm"
      style={[styles.bubble, styles[from]]}
    >
      <Text selectable>{text}</Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "88%", padding: space.md, borderRadius: radius.card },
  user: { alignSelf: "flex-end", backgroundColor: color.greenTint },
  assistant: { alignSelf: "flex-start", backgroundColor: color.sunken },
});
