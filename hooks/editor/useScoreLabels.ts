import { useTranslation } from "react-i18next";

import { getItem } from "@/music/arrays";
import { getVoiceChoice } from "@/music/editing/voiceChoice";
import { getMeasureNumber } from "@/music/engraving/systemPlan";
import { VOICES } from "@/music/harmony/voices";
import { getBeatIndex } from "@/music/score/beats";
import type { Score, ScoreTime, VoiceAddress } from "@/music/score/model";

interface ScoreLabels {
  /** "Bar 3, beat 2". */
  readonly formatTime: (time: ScoreTime) => string;
  /** "Alto", or "Staff 2, voice 1". */
  readonly formatVoice: (voice: VoiceAddress) => string;
}

export function getBarAndBeat(score: Score, time: ScoreTime): { bar: number; beat: number } {
  return { bar: getMeasureNumber(score, time.measureIndex), beat: getBeatIndex(score, time) + 1 };
}

export function useScoreLabels(score: Score): ScoreLabels {
  const { t } = useTranslation(["editor", "notation"]);
  return {
    formatTime: (time) => t("notation:barAndBeat", getBarAndBeat(score, time)),
    formatVoice(voice) {
      const { isChoral, selectedIndex } = getVoiceChoice(score, voice);
      return isChoral
        ? t(`notation:voices.${getItem(VOICES, selectedIndex)}`)
        : t("staffVoice", { staff: voice.staffIndex + 1, voice: voice.voiceIndex + 1 });
    },
  };
}
