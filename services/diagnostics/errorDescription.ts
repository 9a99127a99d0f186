import type { Schemas } from "@/types/resources";

const MAX_FRAME_COUNT = 50;
const IDENTIFIER_PATTERN = /^[\w$.<>]{1,80}$/;
/** Matches `at name (location:line:column)` and `at location:line:column`. */
const FRAME_PATTERN = /^\s+at (?:(.+?) \()?.*:(\d{1,9}):(\d{1,9})\)?$/gm;

/** Omits the message, which can quote user text, and file paths, which identify an installation. */
export function describeError(
  error: unknown,
): Pick<Schemas["CrashReport"], "errorType" | "frames"> {
  if (!(error instanceof Error)) {
    return { errorType: typeof error, frames: [] };
  }
  const stack = (error.stack ?? "").replace(error.message, "");
  const frames = [...stack.matchAll(FRAME_PATTERN)].map(([, name = "", line, column]) => ({
    functionName: IDENTIFIER_PATTERN.test(name) ? name : "anonymous",
    line: Number(line),
    column: Number(column),
  }));
  return {
    errorType: IDENTIFIER_PATTERN.test(error.name) ? error.name : "Error",
    frames: frames.slice(0, MAX_FRAME_COUNT),
  };
}
