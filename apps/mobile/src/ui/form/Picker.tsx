import { space } from "@ips/shared/tokens";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Dialog } from "../Dialog";
import { type Glyph, Icon } from "../Icon";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { inputStyles, Labelled, type LabelProps } from "./Labelled";

interface PickerProps extends LabelProps {
  shown: string | undefined;
  placeholder: string;
  icon: Glyph;
  children: (close: () => void) => ReactNode;
}

/** A field whose value is picked in a dialog. */
export function Picker({ shown, placeholder, icon, children, ...labels }: PickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <Labelled {...labels}>
      <Touch
        aria-label={`${labels.label}: ${shown ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={[inputStyles.box, styles.row, labels.error ? inputStyles.invalid : null]}
      >
        <Text tone={shown ? "default" : "secondary"} style={inputStyles.text}>
          {shown ?? placeholder}
        </Text>
        <Icon icon={icon} tone="secondary" />
      </Touch>
      {open && (
        <Dialog title={labels.label} onClose={close}>
          {children(close)}
        </Dialog>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.sm },
});
