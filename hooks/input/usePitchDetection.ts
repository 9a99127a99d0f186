import { useState, useSyncExternalStore } from "react";

import { VoiceDetector } from "@/music/detection/voice/voiceDetector";
import { useAppSelector } from "@/store/hooks";

import { useStableCallback } from "../useStableCallback";
import { type MicrophoneState, useMicrophone } from "./useMicrophone";

/** Holds the pitch outside React's state, so that only the meter renders when it changes. */
class LivePitch {
  private pitch: number | undefined;
  private readonly listeners = new Set<() => void>();

  readonly getPitch = (): number | undefined => this.pitch;

  readonly setPitch = (pitch: number | undefined): void => {
    this.pitch = pitch;
    this.listeners.forEach((listener) => listener());
  };

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export interface PitchDetection extends MicrophoneState {
  readonly livePitch: LivePitch;
}

/** Listens to one voice. `onHeldNote` gets a MIDI number with a fraction, once per held note. */
export function usePitchDetection(
  onHeldNote: (pitch: number) => void,
  isEnabled = true,
): PitchDetection {
  const referenceHz = useAppSelector((state) => state.preferences.referenceHz);
  const [livePitch] = useState(() => new LivePitch());
  const listener = { onPitch: livePitch.setPitch, onHeldNote: useStableCallback(onHeldNote) };
  const microphone = useMicrophone(
    (sampleRateHz) => new VoiceDetector(sampleRateHz, referenceHz, listener),
    isEnabled,
  );
  return { ...microphone, livePitch };
}

/** Returns the pitch being sung, and renders its caller about 20 times a second. */
export function useLivePitch({ livePitch, status }: PitchDetection): number | undefined {
  const pitch = useSyncExternalStore(livePitch.subscribe, livePitch.getPitch);
  return status === "listening" ? pitch : undefined;
}
