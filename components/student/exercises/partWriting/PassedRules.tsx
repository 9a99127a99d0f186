import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { HarmonyReport } from "@/music/harmony/checker";

import CheckList from "../CheckList";

const HEADLINE_RULES = [
  "parallelFifths",
  "parallelOctaves",
  "wrongDoubling",
  "voiceRange",
  "voiceCrossing",
] as const;

type PassedRulesProps = { report: HarmonyReport };

/** The main rules that the answer keeps. An answer with no correct chord has kept none. */
export default function PassedRules({ report }: PassedRulesProps): ReactNode {
  const { t } = useTranslation("exercises");
  const passedRules = HEADLINE_RULES.filter((rule) =>
    report.errors.every((error) => error.rule !== rule),
  );
  if (report.correctSlotCount === 0) {
    return null;
  }
  return <CheckList labels={passedRules.map((rule) => t(`result.passed.${rule}`))} />;
}
