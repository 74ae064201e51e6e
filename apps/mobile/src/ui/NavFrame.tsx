import { color, radius, space, touch } from "@ips/shared/tokens";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactElement, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Brand } from "./Brand";
import { ConfirmDialog } from "./ConfirmDialog";
import { Dialog } from "./Dialog";
import { type Glyph, Icon } from "./Icon";
import { Column, useIsDesk } from "./Layout";
import { TabBarBelow } from "./ScreenFrame";
import { Text } from "./Text";
import { Touch, type TouchProps } from "./Touch";
import { DISCARD_QUESTION, LeavingGuard } from "./unsaved";

export interface Destination {
  path: string;
  label: string;
  icon: Glyph;
}

const mostTabs = 4;

type NavItemProps = Omit<Destination, "path"> &
  Pick<TouchProps, "onPress" | "role"> & { here: boolean; tab?: boolean };

function NavItem({ label, icon, here, tab, role = "link", onPress }: NavItemProps): ReactElement {
  const tone = here ? "green" : "secondary";
  const variants = tab ? (["caption", "captionStrong"] as const) : (["body", "strong"] as const);
  return (
    <Touch
      role={role}
      onPress={onPress}
      accessibilityState={{ selected: here }}
      {...(here && { "aria-current": "page" })}
      style={tab ? styles.tab : [styles.item, here && styles.itemHere]}
    >
      <Icon icon={icon} size={tab ? 22 : 20} tone={tone} />
      <Text variant={variants[here ? 1 : 0]} tone={tone} maxFontSizeMultiplier={tab ? 1.2 : undefined}>
        {label}
      </Text>
    </Touch>
  );
}

interface NavFrameProps {
  /** The first is the role's home. */
  destinations: Destination[];
  path: string;
  onGo: (path: string) => void;
  children: ReactNode;
}

/** Side navigation at a desk. On a phone, tabs under the top-level screens, with the overflow behind More. */
export function NavFrame({ destinations, path, onGo, children }: NavFrameProps): ReactElement {
  const desk = useIsDesk();
  const insets = useSafeAreaInsets();
  const [moreOpen, setMoreOpen] = useState(false);
  const [unsaved, setUnsaved] = useState(false);
  const [leavingFor, setLeavingFor] = useState<string>();
  const current = destinations
    .filter((item) => path === item.path || path.startsWith(`${item.path}/`))
    .at(-1);
  const showTabs = !desk && current?.path === path;
  const tabs = destinations.length > mostTabs ? destinations.slice(0, mostTabs - 1) : destinations;
  const overflow = destinations.slice(tabs.length);
  const links = (items: Destination[], tab?: boolean): ReactElement[] =>
    items.map((item) => {
      const go = (): void => {
        setMoreOpen(false);
        if (unsaved && item !== current) setLeavingFor(item.path);
        else onGo(item.path);
      };
      return <NavItem key={item.path} {...item} tab={tab} here={item === current} onPress={go} />;
    });
  return (
    <View style={[styles.fill, desk && styles.beside]}>
      {desk && (
        <View role="navigation" style={[styles.side, { paddingTop: insets.top }]}>
          <ScrollView contentContainerStyle={styles.sideContent}>
            <View style={styles.brand}>
              <Brand />
            </View>
            {links(destinations)}
          </ScrollView>
        </View>
      )}
      <View style={styles.fill}>
        <TabBarBelow value={showTabs}>
          <LeavingGuard value={setUnsaved}>{children}</LeavingGuard>
        </TabBarBelow>
      </View>
      {showTabs && (
        <View role="navigation" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
          {links(tabs, true)}
          {overflow.length > 0 && (
            <NavItem
              tab
              role="button"
              label="More"
              icon={Ellipsis}
              here={overflow.some((item) => item === current)}
              onPress={() => setMoreOpen(true)}
            />
          )}
        </View>
      )}
      {leavingFor && (
        <ConfirmDialog
          title={DISCARD_QUESTION}
          message="They have not been saved."
          confirmLabel="Discard"
          danger
          needsConnection={false}
          onConfirm={() => onGo(leavingFor)}
          onClose={() => setLeavingFor(undefined)}
        />
      )}
      {moreOpen && (
        <Dialog title="More" onClose={() => setMoreOpen(false)}>
          <Column gap="none">{links(overflow)}</Column>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: color.page },
  beside: { flexDirection: "row" },
  side: { width: 232, backgroundColor: color.sunken, borderRightWidth: 1, borderRightColor: color.line },
  sideContent: { padding: space.md },
  brand: { paddingHorizontal: space.sm, paddingTop: space.lg, paddingBottom: space.xl },
  item: {
    minHeight: touch.least,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
  },
  itemHere: { backgroundColor: color.greenTint },
  tabs: { flexDirection: "row", flexWrap: "wrap", borderTopWidth: 1, borderTopColor: color.line },
  // A browser does not cap the labels' size, so there a tab is never narrower than its label.
  tab: {
    flexGrow: 1,
    flexBasis: "24%",
    minWidth: "auto",
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
  },
});
