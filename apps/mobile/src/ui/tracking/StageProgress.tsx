import { isActive, JOURNEY, stagesReached, type Status } from "@ips/shared/stages";
import { color, radius } from "@ips/shared/tokens";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "../Layout";

interface StageProgressProps {
  status: Status;
  /** The colour of the stages ahead. */
  track?: string;
}

/** Decoration only: the stage is always named beside it. A shipment that was called off has no bar. */
export function StageProgress({ status, track = color.line }: StageProgressProps): ReactElement | null {
  const reached = stagesReached(status);
  if (reached === 0 && !isActive(status)) return null;
  return (
    <Row gap="xs" aria-hidden>
      {JOURNEY.map((stage, index) => (
        <View
          key={stage}
          style={[styles.segment, { backgroundColor: index < reached ? color.greenGraphic : track }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
});
