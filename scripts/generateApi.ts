// Writes server/openapi.json and types/api.ts. With --check, fails if either one is stale.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";

import { requirePythonPath, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./commands";

function emitFile(relativePath: string, content: string): void {
  const filePath = path.join(ROOT_DIRECTORY, relativePath);
  if (!process.argv.includes("--check")) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, "utf8") !== content) {
    console.error(`${relativePath} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}

async function generateApi(): Promise<void> {
  const document = execFileSync(requirePythonPath(), ["-m", "tierce", "print-openapi"], {
    cwd: SERVER_DIRECTORY,
    encoding: "utf8",
  });
  emitFile("server/openapi.json", document);
  emitFile("types/api.ts", COMMENT_HEADER + astToString(await openapiTS(document)));
}

void generateApi();
