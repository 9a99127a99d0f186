import type { CrashReporter } from "@/services/diagnostics/crashReporter";

import { createRequiredContext } from "./createRequiredContext";

export const [CrashReporterContext, useCrashReporter] =
  createRequiredContext<CrashReporter>("CrashReporter");
