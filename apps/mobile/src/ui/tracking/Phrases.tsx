import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../Layout";
import { Text } from "../Text";

const noBreakSpace = "\u00A0";

interface PhrasesProps extends Pick<ComponentProps<typeof Text>, "variant" | "tone"> {
  text: string;
  /** Where a line should break, if it must. */
  after: string;
}

/** Text that wraps between its phrases, so that a narrow screen does not split a date. */
export function Phrases({ text, after, ...look }: PhrasesProps): ReactElement {
  const phrases = text.split(after);
  return (
    <Row gap="none" wrap style={styles.phrases}>
      {phrases.map((phrase, index) => (
        <Text key={index} {...look}>
          {index < phrases.length - 1 ? phrase + after.replace(" ", noBreakSpace) : phrase}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ phrases: { flexShrink: 1 } });
