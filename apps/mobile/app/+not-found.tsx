import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { Button } from "../src/ui/Button";
import { EmptyState } from "../src/ui/EmptyState";
import { Screen } from "../src/ui/Screen";

export default function NotFoundRoute(): ReactElement {
  return (
    <Screen title="Page not found">
      <EmptyState icon={MapPinOff} title="Nothing at this address" message="The link may be old or mistyped.">
        <Button label="Go to Home" onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  );
}
