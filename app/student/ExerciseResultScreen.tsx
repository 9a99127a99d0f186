import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ActionBar from "@/components/common/ActionBar";
import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import OfflineBanner from "@/components/common/OfflineBanner";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import StatusPill from "@/components/common/StatusPill";
import AttemptReview from "@/components/student/exercises/AttemptReview";
import { useExercise } from "@/hooks/exercises/useExercise";
import { useLocale } from "@/hooks/useLocale";
import { markSeedUsed } from "@/store/exerciseSeeds.slice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectIsQueued } from "@/store/outbox/outbox.slice";
import type { RootScreenProps } from "@/types/navigation";

import UnavailableScreen from "../common/UnavailableScreen";

const SECONDS_PER_MINUTE = 60;

export default function ExerciseResultScreen({
  navigation,
  route,
}: RootScreenProps<"ExerciseResult">): ReactNode {
  const { t } = useTranslation(["exercises", "common"]);
  const { language, dateLocale } = useLocale();
  const dispatch = useAppDispatch();
  const { attempt, attemptNumber, previousBestScore } = route.params;
  const { exercise, nextExercise } = useExercise(attempt.exerciseId);
  const isQueued = useAppSelector((state) => selectIsQueued(state, attempt.id));
  if (!exercise) {
    return <UnavailableScreen />;
  }

  const attemptName = attemptNumber
    ? t("result.attemptNumber", { number: attemptNumber })
    : format(attempt.createdAt, "PP", { locale: dateLocale });
  const minutes = Math.floor(attempt.durationSec / SECONDS_PER_MINUTE);
  const duration = t(minutes > 0 ? "result.duration" : "result.shortDuration", {
    minutes,
    seconds: attempt.durationSec % SECONDS_PER_MINUTE,
  });
  const openExercise = (exerciseId: string): void =>
    navigation.replace("ExerciseRunner", { exerciseId });

  return (
    <Screen>
      <AppBar
        title={exercise.title[language]}
        subtitle={`${attemptName} · ${duration}`}
        onClose={navigation.goBack}
      >
        {isQueued && <StatusPill label={t("result.queued")} tone="warning" icon="time-outline" />}
      </AppBar>
      <OfflineBanner />
      <ScrollContent>
        <AttemptReview
          exercise={exercise}
          attempt={attempt}
          previousBestScore={previousBestScore}
          onFixShown={() => dispatch(markSeedUsed(attempt))}
        />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t("common:retry")}
          icon="refresh"
          variant="outline"
          onPress={() => openExercise(exercise.id)}
        />
        {nextExercise ? (
          <Button label={t("result.next")} onPress={() => openExercise(nextExercise.id)} />
        ) : (
          <Button label={t("result.done")} onPress={navigation.goBack} />
        )}
      </ActionBar>
    </Screen>
  );
}
