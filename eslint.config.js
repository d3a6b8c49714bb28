const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TOOLING = ["dev", "scripts", "test-utils", "e2e", "__tests__"];

/** Directories that each layer must not import: app → components → hooks → services → device. */
const FORBIDDEN_IMPORTS = {
  app: ["device/native"],
  components: ["app", "device/native"],
  hooks: ["app", "components", "device/native"],
  providers: ["app", "components", "hooks", "device/native"],
  widget: ["app", "components", "hooks", "providers", "device/native"],
  services: ["app", "components", "hooks", "providers", "widget", "device/native"],
  device: ["app", "components", "hooks", "providers", "widget", "services"],
  constants: ["app", "components", "hooks", "providers", "widget", "services", "device"],
  "index.ts": [],
};

const importZones = Object.entries(FORBIDDEN_IMPORTS).map(([layer, directories]) => ({
  target: `./${layer}`,
  from: [...directories, ...TOOLING].map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  expoConfig,
  { ignores: ["**/dist/**", "**/.expo/**", "android/**", "ios/**", "test-results/**"] },
  { rules: { "import/no-restricted-paths": ["error", { zones: importZones }] } },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["__tests__/**", "e2e/**", "test-utils/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["services/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: ["zustand"],
          patterns: [{ regex: "^(react|expo|@expo/|@react-native|@notifee/)" }],
        },
      ],
    },
  },
  {
    files: ["app/**", "components/**", "hooks/**", "widget/**", "dev/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
          message: "Define colour literals in constants/palette.ts.",
        },
      ],
    },
  },
]);
