import { color, radius } from "@ips/shared/tokens";
import type { Step } from "@ips/shared/wording/timeline";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../Icon";

const size = 22;

/** A step's disc, and the line down to the next step. Each state differs in shape as well as colour. */
export function StepMarker({ state, next }: { state: Step["state"]; next?: Step["state"] }): ReactElement {
  return (
    <View aria-hidden style={styles.rail}>
      <View style={[styles.disc, styles[state]]}>
        {state === "done" && <Icon icon={Check} size={14} tone="inverse" />}
        {state === "ended" && <Icon icon={X} size={14} tone="inverse" />}
      </View>
      {next && <View style={[styles.line, (next === "done" || next === "current") && styles.done]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: "center" },
  disc: {
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: 2, backgroundColor: color.line },
  done: { backgroundColor: color.greenGraphic },
  current: { borderWidth: 6, borderColor: color.greenGraphic },
  ahead: { borderWidth: 2, borderColor: color.outline },
  ended: { backgroundColor: color.errorText },
});
