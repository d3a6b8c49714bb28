const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

module.exports = {
  // The first screen test transforms React Native with a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: "services",
      testMatch: ["<rootDir>/__tests__/services/**/*.test.ts"],
      testEnvironment: "<rootDir>/test-utils/time-zone-environment.js",
      setupFilesAfterEnv: ["<rootDir>/test-utils/setup-services.ts"],
      moduleNameMapper,
    },
    {
      displayName: "native",
      preset: "jest-expo",
      testMatch: ["<rootDir>/__tests__/{screens,device}/**/*.test.{ts,tsx}"],
      resolver: "react-native-worklets/jest/resolver",
      setupFilesAfterEnv: ["<rootDir>/test-utils/setup-native.ts"],
      moduleNameMapper,
    },
  ],
};
