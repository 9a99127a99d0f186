import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import StatusPill from "@/components/common/StatusPill";
import { regradeAttempt } from "@/music/exercises/regradeAttempt";
import type { Attempt, Exercise } from "@/types/resources";

type RegradePillProps = { exercise: Exercise; attempt: Attempt };

/** Flags an attempt whose stored answer does not get its recorded score. */
export default function RegradePill({ exercise, attempt }: RegradePillProps): ReactNode {
  const { t } = useTranslation("progress");
  const { score } = regradeAttempt(exercise.prompt, attempt);
  return (
    score !== attempt.score && (
      <StatusPill label={t("regradedAs", { score })} tone="warning" icon="alert-circle" />
    )
  );
}
