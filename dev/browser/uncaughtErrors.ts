import type { UncaughtErrors } from "@/services/device/types";

export const browserUncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const handleError = (event: ErrorEvent): void => void listener(event.error);
    window.addEventListener("error", handleError);
    return () => window.removeEventListener("error", handleError);
  },
};
