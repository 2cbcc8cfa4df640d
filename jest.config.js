const ESM_PACKAGES = [
  "(@?react-native|@?expo)[^/]*",
  "@react-navigation",
  "@shopify/flash-list",
  "standard-navigation",
];

function createProject(displayName, platform, overrides) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test"],
    resolver: "react-native-worklets/jest/resolver",
    // Node's build of axios reaches a real server; the phone's needs a native XMLHttpRequest.
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/support/empty-module.ts",
      "^@/(.*)$": "<rootDir>/$1",
      "^axios$": require.resolve("axios"),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join("|")})/)`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/jest-setup.ts"],
    ...overrides,
  };
}

const testMatch = ["<rootDir>/test/{screens,lib,native}/**/*.test.{ts,tsx}"];

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject("ios", "ios", { testMatch }),
    createProject("android", "android", { testMatch }),
    createProject("server", "android", {
      testMatch: ["<rootDir>/test/{acceptance,integration}/**/*.test.{ts,tsx}"],
    }),
  ],
};
