import type { Steps } from "@/music/steps";

import { waitForMs } from "./timers";

/** A timer can take a frame to fire, so shorter slices would mostly add waiting. */
const SLICE_DURATION_MS = 40;

/** Runs `steps`, and lets the UI render and handle input between slices of them. */
export async function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await waitForMs(0);
      sliceStartMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
