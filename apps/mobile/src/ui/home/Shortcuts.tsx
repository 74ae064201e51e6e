import { color, radius, space } from "@ips/shared/tokens";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MessageCircle from "lucide-react-native/icons/message-circle";
import PackagePlus from "lucide-react-native/icons/package-plus";
import Tag from "lucide-react-native/icons/tag";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../Icon";
import { Row, useIsDesk } from "../Layout";
import { Text } from "../Text";
import { Touch } from "../Touch";

export const shortcuts = {
  book: { label: "New Booking", icon: PackagePlus, path: "/book" },
  quote: { label: "Get Quote", icon: Tag, path: "/quotes/new" },
  schedules: { label: "Schedules", icon: CalendarDays, path: "/schedules" },
  assistant: { label: "Assistant", icon: MessageCircle, path: "/assistant" },
};

export const Shortcuts = memo(function Shortcuts({ onGo }: { onGo: (path: string) => void }): ReactElement {
  const desk = useIsDesk();
  return (
    <Row spread wrap align="flex-start" gap={desk ? "md" : "xs"}>
      {Object.values(shortcuts).map((shortcut) => {
        const main = shortcut === shortcuts.book;
        return (
          <Touch
            key={shortcut.path}
            onPress={() => onGo(shortcut.path)}
            style={desk ? styles.wide : styles.narrow}
          >
            <View style={[styles.tile, main && styles.main]}>
              <Icon icon={shortcut.icon} size={24} tone={main ? "inverse" : "green"} />
            </View>
            <Text variant={desk ? "strong" : "captionStrong"}>{shortcut.label}</Text>
          </Touch>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  narrow: { alignItems: "center", gap: space.xs },
  wide: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    borderRadius: radius.card,
    backgroundColor: color.sunken,
  },
  tile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: color.greenTint,
  },
  main: { backgroundColor: color.greenButton },
});
