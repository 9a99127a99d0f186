import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardSectionList from "@/components/common/CardSectionList";
import EmptyState from "@/components/common/EmptyState";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import { useDayLabel } from "@/hooks/useDayLabel";
import { useListStudentScoresQuery } from "@/services/students.service";
import type { ScoreSummary, Student } from "@/types/resources";

type StudentScoresProps = { student: Student };

export default function StudentScores({ student }: StudentScoresProps): ReactNode {
  const { t } = useTranslation("students");
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const query = useListStudentScoresQuery(student.id);

  function renderScore(score: ScoreSummary): ReactNode {
    return (
      <ListRow
        title={score.title}
        subtitle={`${t("scores.staves", { count: score.staves })} · ${getDayLabel(score.updatedAt)}`}
        leading={<IconTile icon="musical-notes-outline" />}
        onPress={() =>
          navigation.navigate("StudentScore", { score, studentName: student.displayName })
        }
      />
    );
  }

  return (
    <>
      <OfflineBanner query={query} />
      <CardSectionList
        sections={[{ items: query.currentData ?? [] }]}
        getKey={({ id }) => id}
        renderRow={renderScore}
        placeholder={
          <QueryView query={query} errorTitle={t("scores.loadFailed")}>
            {() => <EmptyState title={t("scores.empty")} hint={t("scores.emptyHint")} />}
          </QueryView>
        }
        onRefresh={query.refetch}
      />
    </>
  );
}
