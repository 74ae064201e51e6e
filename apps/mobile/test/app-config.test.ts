import { spawnSync } from "node:child_process";

function introspect(env) {
  return spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        NODE_ENV: "production",
        ...env,
      },
    },
  );
}

test("a release asks only for the permissions that the app uses", () => {
  const config = JSON.parse(introspect({ SERVER_URL: "https://ship.example.com/" }).stdout);
  const { android, ios } = config["_internal"].modResults;
  const asked = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(asked.sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "VIBRATE",
  ]);
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("QR code"),
    NSLocationWhenInUseUsageDescription: expect.stringContaining("routes near you"),
    NSPhotoLibraryUsageDescription: expect.stringContaining("proof of payment"),
  });
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(config.extra.serverUrl).toBe("https://ship.example.com");
});

test("a release build refuses a plain-HTTP server", () => {
  const env = jest.replaceProperty(process, "env", {
    NODE_ENV: "production",
    SERVER_URL: "http://ship.example.com",
  });
  expect(() => require("../app.config")).toThrow("needs SERVER_URL to be an https address");
  env.restore();
});
