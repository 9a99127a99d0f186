import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { Microphone } from "./audio/types";
import type { HapticEffect, Haptics } from "./types";

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHaptics(microphone: Microphone): Haptics {
  return {
    playEffect(effect) {
      // The microphone would hear the vibration.
      if (!microphone.isCapturing()) {
        void EFFECTS[effect]();
      }
    },
  };
}
