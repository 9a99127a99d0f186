// Runs the Expo CLI, offline and without telemetry, with this script's arguments.
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY, runInForeground } from "./commands";

runInForeground(process.execPath, [EXPO_CLI_PATH, ...process.argv.slice(2)], {
  cwd: ROOT_DIRECTORY,
  env: EXPO_ENVIRONMENT,
});
