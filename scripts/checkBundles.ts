// Exports the iOS and Android production bundles and checks their sources and sizes.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from "./commands";

const PLATFORMS = ["ios", "android"] as const;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist");
const MAX_BUNDLE_BYTES = 7_000_000;
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\//;
const APP_ROOT_SOURCE = "/app/AppRoot.tsx";

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8")) as Content;
}

function checkBundle(platform: Platform): void {
  const { bundle } = readOutputJson<ExportMetadata>("metadata.json").fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;

  if (!sources.includes(APP_ROOT_SOURCE)) {
    throw new Error(`${platform} source map lacks ${APP_ROOT_SOURCE}; its path format changed`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${platform} bundle contains ${toolingSources.join(", ")}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`${platform} bundle has byteCount=${byteCount}, over ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
execFileSync(process.execPath, [EXPO_CLI_PATH, "export", "--source-maps", ...platformArguments], {
  cwd: ROOT_DIRECTORY,
  env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: "https://tierce.example" },
  stdio: "inherit",
});
PLATFORMS.forEach(checkBundle);
