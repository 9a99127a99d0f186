import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import EmptyRow from "@/components/common/EmptyRow";
import EmptyState from "@/components/common/EmptyState";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import SectionHeader from "@/components/common/SectionHeader";
import FrequentErrors from "@/components/student/progress/FrequentErrors";
import GradeDistribution from "@/components/teacher/students/GradeDistribution";
import StudentList from "@/components/teacher/students/StudentList";
import { useListClassErrorsQuery, useListStudentsQuery } from "@/services/students.service";
import type { RootScreenProps } from "@/types/navigation";

export default function SchoolClassScreen({
  navigation,
  route,
}: RootScreenProps<"SchoolClass">): ReactNode {
  const { t } = useTranslation(["students", "common"]);
  const { id, name, schoolYear } = route.params.schoolClass;
  const errorsQuery = useListClassErrorsQuery(id);
  const studentsQuery = useListStudentsQuery();
  const students =
    studentsQuery.currentData?.filter(({ schoolClass }) => schoolClass?.id === id) ?? [];
  return (
    <Screen>
      <AppBar title={name} subtitle={schoolYear.replace("-", "–")} onBack={navigation.goBack} />
      <OfflineBanner query={errorsQuery} />
      <StudentList
        students={students}
        onRefresh={() => Promise.all([errorsQuery.refetch(), studentsQuery.refetch()])}
        header={
          <>
            <QueryView query={errorsQuery} errorTitle={t("overview.loadFailed")}>
              {(errors) =>
                errors.length === 0 ? (
                  <EmptyRow
                    icon="stats-chart-outline"
                    title={t("overview.noErrors")}
                    hint={t("overview.noErrorsHint")}
                  />
                ) : (
                  <>
                    <FrequentErrors errors={errors} />
                    <AppText variant="caption" color="textMuted">
                      {t("overview.errorsHint")}
                    </AppText>
                  </>
                )
              }
            </QueryView>
            <GradeDistribution students={students} />
            <SectionHeader title={t("common:tabs.students")} />
          </>
        }
        placeholder={
          <QueryView query={studentsQuery} errorTitle={t("loadFailed")}>
            {() => <EmptyState title={t("empty")} hint={t("emptyHint")} />}
          </QueryView>
        }
      />
    </Screen>
  );
}
