import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import CardList from "@/components/common/CardList";
import ListRow from "@/components/common/ListRow";
import QueryView from "@/components/common/QueryView";
import ScoreRing from "@/components/common/ScoreRing";
import SectionHeader from "@/components/common/SectionHeader";
import { useExercises } from "@/hooks/exercises/useExercise";
import { useLocale } from "@/hooks/useLocale";
import { useListAttemptsInfiniteQuery } from "@/services/attempts.service";
import type { Attempt } from "@/types/resources";

import RegradePill from "./RegradePill";

type AttemptHistoryProps = {
  /** By default the signed-in student. Another student's attempts are regraded. */
  studentId?: string;
  onOpen: (attempt: Attempt) => void;
};

/** A student's attempts, newest first. Renders nothing if there are none. */
export default function AttemptHistory({ studentId, onOpen }: AttemptHistoryProps): ReactNode {
  const { t } = useTranslation(["progress", "exercises"]);
  const { language, dateLocale } = useLocale();
  const exercises = useExercises();
  const query = useListAttemptsInfiniteQuery({ studentId });
  if (query.currentData?.pages[0]?.length === 0) {
    return null;
  }

  function renderAttempt(attempt: Attempt): ReactNode {
    const { id, exerciseId, score, errors, createdAt } = attempt;
    const exercise = exercises.find((other) => other.id === exerciseId);
    const date = format(createdAt, "PP", { locale: dateLocale });
    return (
      <ListRow
        key={id}
        title={exercise?.title[language] ?? t("exercise")}
        subtitle={`${date} · ${t("errors", { count: errors.length })}`}
        leading={<ScoreRing score={score} label={t("exercises:result.score", { score })} />}
        trailing={
          studentId !== undefined &&
          exercise && <RegradePill exercise={exercise} attempt={attempt} />
        }
        onPress={() => onOpen(attempt)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t("pastAttempts")} />
      <QueryView query={query} errorTitle={t("attemptsFailed")}>
        {({ pages }) => {
          // An attempt that arrives between two requests shifts one row into the next page too.
          const attemptsById = new Map(pages.flat().map((attempt) => [attempt.id, attempt]));
          return <CardList>{[...attemptsById.values()].map(renderAttempt)}</CardList>;
        }}
      </QueryView>
      {query.hasNextPage && (
        <Button
          label={t("showEarlier")}
          variant="outline"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
