import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import Skeleton from "@/components/common/Skeleton";
import StatusPill from "@/components/common/StatusPill";
import ScoreReader from "@/components/teacher/students/ScoreReader";
import { useImportedScore } from "@/hooks/homework/useImportedScore";
import { useGetStudentScoreQuery } from "@/services/students.service";
import type { RootScreenProps } from "@/types/navigation";

export default function StudentScoreScreen({
  navigation,
  route,
}: RootScreenProps<"StudentScore">): ReactNode {
  const { t } = useTranslation("students");
  const { score: summary, studentName } = route.params;
  const query = useGetStudentScoreQuery(summary.id, { refetchOnFocus: false });
  const { score, isImporting } = useImportedScore(query.currentData?.content);
  return (
    <Screen background="surface">
      <AppBar title={summary.title} subtitle={studentName} onBack={navigation.goBack}>
        <StatusPill label={t("scores.readOnly")} tone="neutral" icon="lock-closed-outline" />
      </AppBar>
      <OfflineBanner query={query} />
      {score ? (
        <ScoreReader score={score} />
      ) : (
        <ScrollContent>
          <QueryView query={query} errorTitle={t("scores.openFailed")}>
            {() => (isImporting ? <Skeleton /> : <EmptyState title={t("scores.openFailed")} />)}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
