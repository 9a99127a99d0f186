import { useEffect, useEffectEvent, useState } from "react";

import { useDevice } from "@/context/DeviceContext";

import { useIsScreenActive } from "../useIsScreenActive";
import { useMicrophonePermission } from "./useMicrophonePermission";

interface SampleProcessor {
  processSamples(samples: Float32Array): void;
}

export interface MicrophoneState {
  readonly status: "requesting" | "denied" | "paused" | "listening";
  readonly setIsPaused: (isPaused: boolean) => void;
}

/**
 * Asks for the permission at first use, then feeds a detector while the screen is active.
 * Samples heard while the app plays are dropped, so that playback never earns credit.
 */
export function useMicrophone(
  createDetector: (sampleRateHz: number) => SampleProcessor,
  isEnabled = true,
): MicrophoneState {
  const { microphone, synth } = useDevice();
  const { permission, requestPermission } = useMicrophonePermission();
  const [isPaused, setIsPaused] = useState(false);
  const isListening = useIsScreenActive() && isEnabled && !isPaused && permission === "granted";

  const askPermission = useEffectEvent(requestPermission);
  useEffect(() => {
    if (isEnabled && permission === "undetermined") {
      askPermission();
    }
  }, [isEnabled, permission]);

  const startDetector = useEffectEvent(createDetector);
  useEffect(() => {
    if (!isListening) {
      return undefined;
    }
    let current: { detector: SampleProcessor; sampleRateHz: number } | undefined;
    return microphone.startCapture({
      onInterrupted: () => setIsPaused(true),
      onSamples(samples, sampleRateHz) {
        if (synth.isSounding()) {
          current = undefined;
          return;
        }
        if (current?.sampleRateHz !== sampleRateHz) {
          current = { detector: startDetector(sampleRateHz), sampleRateHz };
        }
        current.detector.processSamples(samples);
      },
    });
  }, [microphone, synth, isListening]);

  if (permission !== "granted") {
    return { status: permission === "denied" ? "denied" : "requesting", setIsPaused };
  }
  return { status: isListening ? "listening" : "paused", setIsPaused };
}
