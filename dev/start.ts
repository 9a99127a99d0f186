// Starts the server and Expo with their development entry points. Stopping one stops the other.
import { type ChildProcess, spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

import {
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  requirePythonPath,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from "@/scripts/commands";

import { DEFAULT_API_PORT, DEFAULT_METRO_PORT } from "./ports";

const POLL_INTERVAL_MS = 250;

const apiPort = process.env.PORT ?? DEFAULT_API_PORT;
const metroPort = process.env.RCT_METRO_PORT ?? DEFAULT_METRO_PORT;
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill("SIGTERM"));
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on("exit", (exitCode) => {
    stopChildren();
    process.exit(exitCode ?? 0);
  });
}

function checkServerHealth(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${apiPort}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startDevelopment(): Promise<void> {
  process.on("SIGTERM", stopChildren);
  superviseChild(
    spawn(requirePythonPath(), ["-m", "dev"], {
      cwd: SERVER_DIRECTORY,
      stdio: ["ignore", "inherit", "inherit"],
    }),
  );
  // Expo starts second, so that a database error is the last line on the terminal.
  while (!(await checkServerHealth())) {
    await sleep(POLL_INTERVAL_MS);
  }

  console.log(`
  Server           http://localhost:${apiPort}
  Browser preview  http://localhost:${metroPort}
  Test logins      dev/accounts.json
`);
  superviseChild(
    spawn(process.execPath, [EXPO_CLI_PATH, "start", "dev", "--dev-client", "--port", metroPort], {
      cwd: ROOT_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: apiPort },
      stdio: "inherit",
    }),
  );
}

void startDevelopment();
