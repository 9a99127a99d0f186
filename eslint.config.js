const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

// A layer imports only the layers after it.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "context",
  "store",
  "services",
  "utils",
  "locales",
  "constants",
  "music",
];
const TOOLING_DIRECTORIES = ["dev", "test", "bench", "scripts"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

// What tsconfig.json's `lib` and Node's types declare, but Hermes with Expo's runtime lacks.
const MISSING_GLOBALS = [
  "Buffer",
  "crypto",
  "document",
  "DOMParser",
  "FinalizationRegistry",
  "indexedDB",
  "localStorage",
  "SharedArrayBuffer",
  "WebAssembly",
  "window",
  "Worker",
];
const MISSING_INTL_MEMBERS = [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];
const HERMES_MESSAGE = "It is not available on Hermes.";

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), ...TOOLING_DIRECTORIES],
  })),
  { target: ["index.ts", "modules", "types"], from: TOOLING_DIRECTORIES },
  { target: "music/theory", from: "music", except: ["theory", "arrays.ts"] },
  { target: "music/score", from: "music", except: ["score", "theory", "arrays.ts"] },
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/.venv", "test-results", "types/api.ts"]),
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.lint.json" } } },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
        },
      ],
      // tsc checks these, and they parse every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "no-useless-catch": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": ["error", { zones: importZones }],
    },
  },
  {
    files: ["index.ts", ...[...LAYERS, "modules"].map((layer) => `${layer}/**/*.{ts,tsx}`)],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: "TextDecoder", message: "Expo's decodes only UTF-8; use @exodus/bytes." },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_INTL_MEMBERS.map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
        { property: "toSorted", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["music/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "expo", "expo-*", "@expo/*", "*redux*"] },
      ],
    },
  },
]);
