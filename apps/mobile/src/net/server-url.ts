import Constants from "expo-constants";
import { Platform } from "react-native";

/** The web app is served by the API itself; a phone build is given the address in app.config.ts. */
export const serverUrl: string =
  Platform.OS === "web" ? location.origin : Constants.expoConfig?.extra?.serverUrl;
