import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import ScrollContent from "@/components/common/ScrollContent";
import AttemptHistory from "@/components/student/progress/AttemptHistory";
import ProgressOverview from "@/components/student/progress/ProgressOverview";
import { useListAttemptsInfiniteQuery } from "@/services/attempts.service";
import { useGetProgressQuery } from "@/services/progress.service";
import type { Student } from "@/types/resources";

type StudentProgressProps = { student: Student };

export default function StudentProgress({ student }: StudentProgressProps): ReactNode {
  const { t } = useTranslation("progress");
  const navigation = useNavigation();
  const progressQuery = useGetProgressQuery({ studentId: student.id });
  const attemptsQuery = useListAttemptsInfiniteQuery({ studentId: student.id });
  return (
    <>
      <OfflineBanner query={progressQuery} />
      <ScrollContent
        onRefresh={() => Promise.all([progressQuery.refetch(), attemptsQuery.refetch()])}
      >
        <QueryView query={progressQuery} errorTitle={t("loadFailed")}>
          {(progress) => (
            <>
              <ProgressOverview progress={progress} />
              {progress.exerciseCount === 0 && <EmptyState title={t("empty")} />}
              <AttemptHistory
                studentId={student.id}
                onOpen={(attempt) =>
                  navigation.navigate("StudentAttempt", {
                    attempt,
                    studentName: student.displayName,
                  })
                }
              />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </>
  );
}
