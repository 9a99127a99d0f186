import { useTranslation } from "react-i18next";

import type { Remark } from "@/music/annotations/model";
import type { Score, ScoreTime } from "@/music/score/model";
import { describeViolation } from "@/utils/violationText";

import { useScoreLabels } from "../editor/useScoreLabels";
import { useLocale } from "../useLocale";

export interface RemarkText {
  title: string;
  /** Empty if the remark's bar is not in this version of the score. */
  location: string;
  explanation: string;
}

/** Returns a function that describes a remark on `score` in the reader's language. */
export function useRemarkText(score: Score): (remark: Remark) => RemarkText {
  const { t } = useTranslation("correction");
  const { t: translateHarmony } = useTranslation("harmony");
  const { noteNaming } = useLocale();
  const { formatTime } = useScoreLabels(score);
  const formatLocation = (time: ScoreTime): string =>
    time.measureIndex < score.measures.length ? formatTime(time) : "";

  return (remark) => {
    if (remark.kind === "comment") {
      return {
        title: t("remark"),
        location: formatLocation(remark.position),
        explanation: remark.text,
      };
    }
    return {
      title: translateHarmony(`rules.${remark.violation.rule}.title`),
      location: formatLocation(remark.time),
      explanation: describeViolation(remark.violation, translateHarmony, noteNaming),
    };
  };
}
