import { spawn } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const CURRICULUM_DIRECTORY = path.join(SERVER_DIRECTORY, "tierce/curriculum/exercises");
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

/** The project uses no Expo account or service, so the CLI never needs the network. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };

const INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt";

/** Returns the interpreter of the server's virtual environment, or exits if it is missing. */
export function requirePythonPath(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, ".venv", "bin", "python");
  if (!existsSync(pythonPath)) {
    console.error(`server/.venv is missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return pythonPath;
}

/** Runs `command` on this terminal, forwards SIGTERM to it and exits with its status. */
export function runInForeground(
  command: string,
  commandArguments: string[],
  options: { cwd: string; env?: NodeJS.ProcessEnv },
): void {
  const child = spawn(command, commandArguments, { ...options, stdio: "inherit" });
  process.on("SIGTERM", () => child.kill("SIGTERM"));
  child.on("exit", (exitCode) => process.exit(exitCode ?? 1));
}
