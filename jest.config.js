const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Packages that publish only ES modules, beyond those that jest-expo already transforms.
const ES_MODULE_PACKAGES = [
  "@exodus/bytes",
  "@formatjs",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "immer",
  "pitchy",
  "react-redux",
  "standard-navigation",
  "uuid",
];

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/server/.venv"],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
  ),
};

// `*.test.ts` runs once in Node; `*.test.tsx` renders, so it runs under both phone presets.
module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testMatch: ["<rootDir>/**/*.test.ts"],
      setupFiles: ["<rootDir>/test/setupPropertyTests.ts"],
    },
    ...["ios", "android"].map((platform) => ({
      ...sharedConfig,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ["<rootDir>/**/*.test.tsx"],
      fakeTimers: { enableGlobally: true },
      setupFilesAfterEnv: ["<rootDir>/test/setupNativeLibraries.ts"],
    })),
  ],
};
