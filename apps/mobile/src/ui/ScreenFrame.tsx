import { color, space, touch } from "@ips/shared/tokens";
import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./Button";
import { Column, Row, useIsDesk } from "./Layout";
import { OfflineBar, useIsOffline } from "./Offline";
import { PageTitle } from "./PageTitle";
import { Text } from "./Text";

const maxWidths = { form: 480, reading: 760, wide: 1200 };

/** True while a tab bar, which itself keeps clear of the home bar, lies under the screen. */
export const TabBarBelow = createContext(false);

export interface ScreenFrameProps {
  title: string;
  /** Shows a back arrow. A path is where it leads when the screen was opened by a link; a function replaces it. */
  back?: string | (() => void);
  right?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** How much of a desk screen to use. */
  width?: keyof typeof maxWidths;
  /** When the data on show was fetched, for the offline bar. */
  updatedAt?: number;
}

/** Centres and pads content to line up with the screen's title. */
export function useGutters(width: ScreenFrameProps["width"] = "reading"): ViewStyle {
  const paddingHorizontal = useIsDesk() ? space.xxl : space.lg;
  return { width: "100%", maxWidth: maxWidths[width], alignSelf: "center", paddingHorizontal };
}

function goBack(back: string | (() => void)): void {
  if (typeof back === "function") back();
  else if (router.canGoBack()) router.back();
  else router.replace(back);
}

/** A screen whose children do their own scrolling. */
export function ScreenFrame(props: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const { title, back, right, footer, width, updatedAt, children } = props;
  const insets = useSafeAreaInsets();
  const gutters = useGutters(width);
  const offline = useIsOffline();
  const desk = useIsDesk();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: use(TabBarBelow) ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.page, safeArea]}>
        <PageTitle title={title} />
        {offline && <OfflineBar updatedAt={updatedAt} />}
        <Row spread wrap style={[gutters, styles.header, desk && styles.deskHeader]}>
          <Row gap="none" style={styles.heading}>
            {back && (
              <View style={styles.back}>
                <IconButton icon={ArrowLeft} label="Back" onPress={() => goBack(back)} />
              </View>
            )}
            <Text variant="title">{title}</Text>
          </Row>
          {right}
        </Row>
        {children}
        {footer ? (
          <View style={styles.footer}>
            <Column gap="sm" style={gutters}>
              {footer}
            </Column>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  header: { paddingTop: space.sm },
  deskHeader: { paddingTop: space.xl, paddingBottom: space.sm },
  heading: { minHeight: touch.least, flexShrink: 1 },
  back: { marginLeft: -space.md },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: color.line },
});
