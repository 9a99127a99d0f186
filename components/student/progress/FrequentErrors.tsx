import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import ListRow from "@/components/common/ListRow";
import SectionHeader from "@/components/common/SectionHeader";
import StatusPill from "@/components/common/StatusPill";
import { useExercises } from "@/hooks/exercises/useExercise";
import { useLocale } from "@/hooks/useLocale";
import { QUIZ_RULES } from "@/music/exercises/quiz/grading";
import { RULE_SEVERITIES, type RuleId } from "@/music/harmony/violation";
import type { Progress } from "@/types/resources";

type FrequentErrorsProps = {
  errors: Progress["frequentErrors"];
  onOpenExercise?: (exerciseId: string) => void;
};

export default function FrequentErrors({ errors, onOpenExercise }: FrequentErrorsProps): ReactNode {
  const { t } = useTranslation(["progress", "harmony", "quiz"]);
  const { language } = useLocale();
  const exercises = useExercises();

  /** A newer version of the app can have stored a rule that this one does not know. */
  function findRuleTitle(rule: string): string | undefined {
    if (Object.hasOwn(RULE_SEVERITIES, rule)) {
      return t(`harmony:rules.${rule as RuleId}.title`);
    }
    const quizRule = QUIZ_RULES.find((other) => other === rule);
    return quizRule && t(`quiz:rules.${quizRule}`);
  }

  const rows = errors.flatMap(({ rule, errorCount, exerciseId }) => {
    const title = findRuleTitle(rule);
    const exercise = exercises.find(({ id }) => id === exerciseId);
    if (!title || !exercise) {
      return [];
    }
    return (
      <ListRow
        key={rule}
        title={title}
        subtitle={t("trainedBy", { title: exercise.title[language] })}
        trailing={<StatusPill label={t("errorCount", { count: errorCount })} tone="danger" />}
        onPress={onOpenExercise && (() => onOpenExercise(exerciseId))}
      />
    );
  });
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("frequentErrors")} />
      <CardList>{rows}</CardList>
    </>
  );
}
