const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  transform: { "\\.mjs$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }] },
  transformIgnorePatterns: ["/node_modules/(?!\\.pnpm|.*(react-native|expo|notifee|standard-navigation))"],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 60_000 };
