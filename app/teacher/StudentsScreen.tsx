import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import IconButton from "@/components/common/IconButton";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import ClassRoster from "@/components/teacher/students/ClassRoster";
import StudentSearch from "@/components/teacher/students/StudentSearch";
import { useScreenRefresh } from "@/hooks/useScreenRefresh";
import { useListPendingSubmissionsQuery } from "@/services/homework.service";
import { useListStudentsQuery } from "@/services/students.service";

export default function StudentsScreen(): ReactNode {
  const { t } = useTranslation(["students", "common"]);
  const studentsQuery = useListStudentsQuery();
  const pendingQuery = useListPendingSubmissionsQuery();
  const refreshScreen = useScreenRefresh([studentsQuery, pendingQuery]);
  const [isSearching, setIsSearching] = useState(false);
  const StudentsView = isSearching ? StudentSearch : ClassRoster;
  return (
    <Screen>
      <AppBar title={t("common:tabs.students")}>
        <IconButton
          icon={isSearching ? "close" : "search"}
          label={t(isSearching ? "search.close" : "search.open")}
          variant="outline"
          onPress={() => setIsSearching(!isSearching)}
        />
      </AppBar>
      <OfflineBanner query={studentsQuery} />
      {studentsQuery.currentData ? (
        <StudentsView students={studentsQuery.currentData} onRefresh={refreshScreen} />
      ) : (
        <ScrollContent onRefresh={refreshScreen}>
          <QueryView query={studentsQuery} errorTitle={t("loadFailed")}>
            {() => null}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}
