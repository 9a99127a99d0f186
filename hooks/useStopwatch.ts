import { useEffect, useRef } from "react";

import { useDevice } from "@/context/DeviceContext";

const TICK_INTERVAL_MS = 1_000;

/**
 * Returns a function that reads the seconds for which the component has been in the foreground.
 * It counts ticks, so a change of the phone's clock has no effect.
 */
export function useStopwatch(initialSeconds: number): () => number {
  const { lifecycle } = useDevice();
  const seconds = useRef(initialSeconds);
  useEffect(() => {
    let isRunning = true;
    const unsubscribe = lifecycle.subscribe((isInForeground) => (isRunning = isInForeground));
    const timer = setInterval(() => (seconds.current += isRunning ? 1 : 0), TICK_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [lifecycle]);
  return () => seconds.current;
}
