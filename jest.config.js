const shared = {
  testMatch: ["**/*.test.ts?(x)"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
};

const UNTRANSPILED =
  "react-native|@react-native|expo|@expo|standard-navigation|lucide|@shopify|@gorhom|@hookform|@point-of-sale|@streamparser|uuid";

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "node",
      roots: ["<rootDir>/test"],
      testPathIgnorePatterns: ["<rootDir>/test/android/"],
      testEnvironment: "<rootDir>/test/support/environment.js",
      setupFiles: ["<rootDir>/test/support/seedProperties.ts"],
    },
    // The libraries' Android JavaScript, which the browser never runs, over mocked native modules.
    {
      ...shared,
      displayName: "android",
      preset: "jest-expo/android",
      roots: ["<rootDir>/test/android"],
      setupFiles: ["<rootDir>/test/android/nativeMocks.ts"],
      transform: { "\\.mjs$": "babel-jest" },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED})`,
        "/@react-native/babel-preset/",
      ],
    },
  ],
};
