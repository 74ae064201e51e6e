import { color } from "@ips/shared/tokens";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

const contentStyle = { backgroundColor: color.page };

/** A stack whose screens draw their own headers. Those that `slides` refuses appear at once, as tabs do. */
export function Screens({ slides }: { slides: (routeName: string) => boolean }): ReactElement {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle,
        animation: slides(route.name) ? "default" : "none",
      })}
    />
  );
}
