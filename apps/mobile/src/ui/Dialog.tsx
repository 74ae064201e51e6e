import { color, radius, space } from "@ips/shared/tokens";
import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useState } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, IconButton } from "./Button";
import { Callout } from "./Callout";
import { Row, useIsDesk } from "./Layout";
import { Text } from "./Text";
import { ClosingGuard, DISCARD_QUESTION } from "./unsaved";

export interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A sheet on a phone and a centred box at a desk, open for as long as it is rendered.
 * A tap outside does not close it, since that would lose what was typed.
 */
export function Dialog({ title, onClose, children }: DialogProps): ReactElement {
  const desk = useIsDesk();
  const insets = useSafeAreaInsets();
  const [unsaved, setUnsaved] = useState(false);
  const [asking, setAsking] = useState(false);
  const close = (): void => (unsaved ? setAsking(true) : onClose());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.lg }, desk && styles.centred]}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }, desk && styles.box]}>
          <Row spread style={styles.header}>
            <Text variant="heading">{title}</Text>
            <IconButton icon={X} label="Close" onPress={close} />
          </Row>
          {asking && unsaved && (
            <View style={styles.content}>
              <Callout message={DISCARD_QUESTION}>
                <Row wrap>
                  <Button label="Keep editing" variant="secondary" compact onPress={() => setAsking(false)} />
                  <Button label="Discard" variant="danger" compact onPress={onClose} />
                </Row>
              </Callout>
            </View>
          )}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <ClosingGuard value={setUnsaved}>{children}</ClosingGuard>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: color.scrim },
  centred: { justifyContent: "center" },
  sheet: {
    width: "100%",
    maxWidth: 520,
    flexShrink: 1,
    backgroundColor: color.page,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  box: { borderRadius: radius.card, marginBottom: space.lg },
  header: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
