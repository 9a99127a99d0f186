import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Avatar from "@/components/common/Avatar";
import CardSectionList from "@/components/common/CardSectionList";
import EmptyState from "@/components/common/EmptyState";
import ListRow from "@/components/common/ListRow";
import GradePill from "@/components/student/progress/GradePill";
import { groupBy } from "@/music/arrays";
import { useListPendingSubmissionsQuery } from "@/services/homework.service";
import type { Student } from "@/types/resources";

type StudentListProps = {
  students: readonly Student[];
  header?: ReactNode;
  /** Shown if there is no student. */
  placeholder?: ReactNode;
  onRefresh: () => PromiseLike<unknown>;
};

export default function StudentList({
  students,
  placeholder,
  ...listProps
}: StudentListProps): ReactNode {
  const { t } = useTranslation("students");
  const navigation = useNavigation();
  const { data: pendingSubmissions = [] } = useListPendingSubmissionsQuery();
  const submissionsByStudentId = groupBy(pendingSubmissions, ({ student }) => student.id);

  function describeHomework({ id, overdueCount }: Student): string {
    const pendingCount = submissionsByStudentId.get(id)?.length ?? 0;
    const labels = [
      pendingCount > 0 && t("toCorrect", { count: pendingCount }),
      overdueCount > 0 && t("overdue", { count: overdueCount }),
    ];
    return labels.filter(Boolean).join(" · ") || t("upToDate");
  }

  return (
    <CardSectionList
      {...listProps}
      sections={[{ items: students }]}
      getKey={({ id }) => id}
      placeholder={placeholder ?? <EmptyState title={t("empty")} hint={t("emptyHint")} />}
      renderRow={(student) => (
        <ListRow
          title={student.displayName}
          subtitle={describeHomework(student)}
          leading={<Avatar name={student.displayName} />}
          trailing={<GradePill grade={student.grade} />}
          onPress={() => navigation.navigate("Student", { student })}
        />
      )}
    />
  );
}
