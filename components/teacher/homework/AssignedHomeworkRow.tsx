import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CountBadge from "@/components/common/CountBadge";
import DateTile from "@/components/common/DateTile";
import ListRow from "@/components/common/ListRow";
import type { Homework } from "@/types/resources";

type AssignedHomeworkRowProps = { homework: Homework };

export default function AssignedHomeworkRow({ homework }: AssignedHomeworkRowProps): ReactNode {
  const { t } = useTranslation("homework");
  const navigation = useNavigation();
  const { id, title, dueAt, schoolClass, counts } = homework;
  const { studentCount = 0, submittedCount = 0, correctedCount = 0 } = counts ?? {};
  const pendingCount = submittedCount - correctedCount;
  const audience = schoolClass?.name ?? t("assign.chosenStudents");
  return (
    <ListRow
      title={title}
      subtitle={`${audience} · ${t("teacher.handedIn", { submittedCount, studentCount })}`}
      leading={<DateTile date={dueAt} />}
      trailing={
        <CountBadge
          count={pendingCount}
          label={t("teacher.pendingCount", { total: pendingCount })}
        />
      }
      onPress={() => navigation.navigate("HomeworkDetail", { homeworkId: id })}
    />
  );
}
