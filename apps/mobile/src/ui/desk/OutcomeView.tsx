import type { Skipped } from "@ips/shared/contracts/moves";
import { space } from "@ips/shared/tokens";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Callout } from "../Callout";
import { Column } from "../Layout";
import { atHand } from "../Loaded";
import { ListScreen } from "../Screen";
import { Text } from "../Text";
import { SkippedLine } from "./lines";

interface OutcomeViewProps {
  title: string;
  summary: string;
  anyDone: boolean;
  skipped: Skipped[];
  onBack: () => void;
  /** The next steps, as buttons. */
  children: ReactNode;
}

/** What a change to many shipments did, with each that it left out. */
export function OutcomeView({
  title,
  summary,
  anyDone,
  skipped,
  onBack,
  children,
}: OutcomeViewProps): ReactElement {
  return (
    <ListScreen
      title={title}
      back={onBack}
      dense
      header={
        <Column gap="lg" style={styles.top}>
          <Callout kind={anyDone ? "success" : "notice"} title={summary} />
          {skipped.length > 0 && <Text variant="heading">{`${skipped.length} left out`}</Text>}
        </Column>
      }
      query={atHand(skipped.map((line, place) => ({ line, place })))}
      keyOf={({ place }) => String(place)}
      renderItem={({ line }) => <SkippedLine skipped={line} />}
      empty={null}
      footer={children}
    />
  );
}

const styles = StyleSheet.create({ top: { paddingTop: space.sm } });
