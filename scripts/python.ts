// Runs the server's Python interpreter in server/ with this script's arguments.
import { requirePythonPath, runInForeground, SERVER_DIRECTORY } from "./commands";

runInForeground(requirePythonPath(), process.argv.slice(2), { cwd: SERVER_DIRECTORY });
