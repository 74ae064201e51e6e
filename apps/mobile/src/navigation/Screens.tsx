import { color } from "@ips/shared/tokens";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Crashed } from "../ui/Crashed";

const contentStyle = { backgroundColor: color.page };

/** A stack whose screens draw their own headers. Those that `slides` refuses appear at once, as tabs do. */
export function Screens({ slides }: { slides: (routeName: string) => boolean }): ReactElement {
  return (
    <Stack
      unstable_screenErrorBoundary={Crashed}
      screenOptions={({ route }) => ({
        headerShown: false,
        contentStyle,
        animation: slides(route.name) ? "default" : "none",
      })}
    />
  );
}
