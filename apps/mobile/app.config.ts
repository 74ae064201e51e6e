import type { ExpoConfig } from "expo/config";

const {
  APP_ID = "com.example.parcelshipping",
  SERVER_URL,
  GOOGLE_MAPS_KEY,
  NODE_ENV,
  WEB_EXPORT,
} = process.env;

const green = "#0A7540";
const cameraPermission =
  "The camera scans a shipment's QR code, and photographs goods or a proof of payment.";

/** The API that a phone build talks to. The web app uses the address that served it. */
function serverUrl(): string | undefined {
  if (WEB_EXPORT) return undefined;
  if (NODE_ENV === "production" && !SERVER_URL?.startsWith("https://")) {
    throw new Error(
      "A release build needs SERVER_URL to be an https address, such as https://ship.example.com.",
    );
  }
  return new URL(SERVER_URL ?? "http://127.0.0.1:3000").origin;
}

const config: ExpoConfig = {
  name: "Parcel Shipping",
  slug: "international-parcel-shipping",
  version: "0.1.0",
  scheme: "parcelshipping",
  icon: "./assets/icon.png",
  extra: { serverUrl: serverUrl(), hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: green,
    },
    // Saved shipments hold handover codes, which have no place in a cloud backup.
    allowBackup: false,
    permissions: ["POST_NOTIFICATIONS"],
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SCHEDULE_EXACT_ALARM",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/badge.png", themeColor: green },
  experiments: WEB_EXPORT ? { baseUrl: "/app" } : {},
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: green }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-camera", { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        cameraPermission,
        photosPermission: "Choose a photo of your goods, or of a proof of payment, to send to the office.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location finds the collection routes near you.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    // notifee ships its Android core in a Maven folder of its own, which Gradle must be told of.
    [
      "expo-build-properties",
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
  ],
};

export default config;
