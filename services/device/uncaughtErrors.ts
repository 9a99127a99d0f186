import type { UncaughtErrors } from "./types";

export const uncaughtErrors: UncaughtErrors = {
  subscribe(listener) {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      // React Native's handler ends the process after a fatal error, so it runs last.
      void listener(error).finally(() => previousHandler(error, isFatal));
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  },
};
