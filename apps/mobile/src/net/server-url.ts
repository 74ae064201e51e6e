import Constants from "expo-constants";
import { Platform } from "react-native";

function builtInAddress(): string {
  const address: string = Constants.expoConfig?.extra?.serverUrl;
  // app.config.ts refuses this too, but only when the build tool tells it that the build is a release.
  if (!__DEV__ && !address.startsWith("https://"))
    throw new Error("A release build needs an https SERVER_URL.");
  return address;
}

/** The web app is served by the API itself. */
export const serverUrl = Platform.OS === "web" ? location.origin : builtInAddress();
