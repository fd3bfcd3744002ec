import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["*/test/**", "e2e/**", "bench/**", "**/*.config.*"];

/** Zones in which each layer may import only the layers listed after it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((folders, index) => ({
    target: folders.map((folder) => `${root}/${folder}`),
    from: layers.slice(0, index + 1).flatMap((above) => above.map((folder) => `${root}/${folder}`)),
    message: "Imports point one way; see docs/architecture.md.",
  }));

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/.data", "**/test-results", "mobile/{android,ios}"]),
  expo,
  typescript.configs.strict,
  {
    settings: {
      "import/resolver": { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } },
    },
    rules: {
      // The compiler already checks what a module exports.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // Playwright reads a fixture's needs from this pattern, also when there are none.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // Services are closures, and none of them reads `this`.
      "@typescript-eslint/unbound-method": "off",
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [
            { target: ["core", "backend", "mobile"], from: "dev", message: "dev/ never ships." },
            { target: ["core", "backend"], from: "mobile" },
            { target: ["core", "mobile"], from: "backend" },
            ...oneWay("mobile", [
              ["navigation"],
              ["screens"],
              ["components"],
              ["hooks"],
              ["contexts"],
              ["stores", "services"],
              ["device"],
            ]),
            ...oneWay("backend/src", [
              ["routes"],
              ["controllers"],
              ["middlewares"],
              ["services"],
              ["models"],
            ]),
          ],
        },
      ],
    },
  },
  {
    files: ["core/src/**", "mobile/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": ["error", { property: "toSorted", message: "Hermes lacks it." }],
    },
  },
  {
    files: ["mobile/{screens,components}/**/*.tsx"],
    rules: { "react/jsx-no-literals": "error" },
  },
  {
    files: ["core/src/**", "mobile/{services,stores}/**"],
    rules: { "no-restricted-imports": ["error", "react", "react-native"] },
  },
]);
