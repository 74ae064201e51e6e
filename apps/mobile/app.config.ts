import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Parcel Shipping",
  slug: "international-parcel-shipping",
  scheme: "ips",
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
  plugins: [["expo-router", { asyncRoutes: { web: true, default: false }, sitemap: false }]],
};

export default config;
