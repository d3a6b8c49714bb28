const expoPreset = require("jest-expo/jest-preset");

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  // memoize-one ships only an ES module, so it joins the packages that Babel transforms.
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", "(?!(memoize-one|"),
  ),
};

module.exports = {
  // The first screen test transforms React Native with a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: "services",
      testMatch: ["<rootDir>/__tests__/services/**/*.test.ts"],
      testEnvironment: "<rootDir>/test-utils/time-zone-environment.js",
      setupFilesAfterEnv: ["<rootDir>/test-utils/setup-services.ts"],
      ...sharedOptions,
    },
    {
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["<rootDir>/__tests__/{screens,device}/**/*.test.{ts,tsx}"],
      resolver: "react-native-worklets/jest/resolver",
      setupFilesAfterEnv: ["<rootDir>/test-utils/setup-native.ts"],
      ...sharedOptions,
    },
  ],
};
