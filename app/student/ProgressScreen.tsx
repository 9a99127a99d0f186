import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import EmptyState from "@/components/common/EmptyState";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import StatusPill from "@/components/common/StatusPill";
import AttemptHistory from "@/components/student/progress/AttemptHistory";
import ProgressOverview from "@/components/student/progress/ProgressOverview";
import { useListAttemptsInfiniteQuery } from "@/services/attempts.service";
import { useGetProgressQuery } from "@/services/progress.service";

export default function ProgressScreen(): ReactNode {
  const { t } = useTranslation("progress");
  const navigation = useNavigation();
  const progressQuery = useGetProgressQuery({});
  const attemptsQuery = useListAttemptsInfiniteQuery({});
  const schoolYear = progressQuery.currentData?.schoolYear.replace("-", "–");

  return (
    <Screen>
      <AppBar title={t("title")} onBack={navigation.goBack}>
        {schoolYear ? <StatusPill label={schoolYear} tone="neutral" /> : null}
      </AppBar>
      <OfflineBanner query={progressQuery} />
      <ScrollContent
        onRefresh={() => Promise.all([progressQuery.refetch(), attemptsQuery.refetch()])}
      >
        <QueryView query={progressQuery} errorTitle={t("loadFailed")}>
          {(progress) => (
            <>
              <ProgressOverview
                progress={progress}
                onOpenExercise={(exerciseId) =>
                  navigation.navigate("ExerciseRunner", { exerciseId })
                }
              />
              {progress.exerciseCount === 0 && (
                <EmptyState title={t("empty")} hint={t("emptyHint")}>
                  <Button
                    label={t("openExercises")}
                    onPress={() => navigation.navigate("Tabs", { screen: "ExercisesTab" })}
                  />
                </EmptyState>
              )}
              <AttemptHistory
                onOpen={(attempt) => navigation.navigate("ExerciseResult", { attempt })}
              />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
