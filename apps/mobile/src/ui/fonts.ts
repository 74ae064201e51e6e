import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { FontDisplay, type FontSource, loadAsync } from "expo-font";
import { Platform } from "react-native";

const onWeb = Platform.OS === "web";
const family = (name: string): string => (onWeb ? `${name}, system-ui, sans-serif` : name);

export const font = { regular: family("Inter400"), semibold: family("Inter600"), bold: family("Inter700") };

/** A browser swaps the font in when it comes. A phone does not redraw text, so it waits, briefly. */
export function loadFonts(): Promise<unknown> {
  const face = (asset: number): FontSource => (onWeb ? { uri: asset, display: FontDisplay.SWAP } : asset);
  const loaded = loadAsync({
    Inter400: face(Inter_400Regular),
    Inter600: face(Inter_600SemiBold),
    Inter700: face(Inter_700Bold),
  }).catch(() => undefined);
  return onWeb
    ? Promise.resolve()
    : Promise.race([loaded, new Promise((resolve) => setTimeout(resolve, 1_500))]);
}
