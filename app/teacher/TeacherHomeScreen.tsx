import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CountBadge from "@/components/common/CountBadge";
import QueryView from "@/components/common/QueryView";
import SectionHeader from "@/components/common/SectionHeader";
import SectionLink from "@/components/common/SectionLink";
import HomeLayout from "@/components/home/HomeLayout";
import TodaySessions from "@/components/home/TodaySessions";
import ClassCards from "@/components/teacher/home/ClassCards";
import PendingSubmissions from "@/components/teacher/home/PendingSubmissions";
import TeacherActions from "@/components/teacher/home/TeacherActions";
import { useSchoolClock } from "@/hooks/useSchoolClock";
import { useScreenRefresh } from "@/hooks/useScreenRefresh";
import { useWeekSessions } from "@/hooks/useWeekSessions";
import { useListHomeworkQuery, useListPendingSubmissionsQuery } from "@/services/homework.service";

export default function TeacherHomeScreen(): ReactNode {
  const { t } = useTranslation(["home", "students"]);
  const navigation = useNavigation();
  const clock = useSchoolClock();
  const pendingQuery = useListPendingSubmissionsQuery();
  const sessionsQuery = useWeekSessions(clock.day);
  const homeworkQuery = useListHomeworkQuery();
  const refreshScreen = useScreenRefresh([pendingQuery, sessionsQuery, homeworkQuery]);
  const count = pendingQuery.currentData?.length ?? 0;

  return (
    <HomeLayout
      clock={clock}
      mainQuery={homeworkQuery}
      onRefresh={refreshScreen}
      heroItems={<TeacherActions nextSubmission={pendingQuery.currentData?.[0]} />}
    >
      <SectionHeader
        title={t("pending.title")}
        badge={<CountBadge count={count} label={t("students:toCorrect", { count })} />}
        trailing={
          <SectionLink
            label={t("seeAll")}
            onPress={() => navigation.navigate("Tabs", { screen: "HomeworkTab" })}
          />
        }
      />
      <QueryView query={pendingQuery} errorTitle={t("students:submissions.loadFailed")}>
        {(submissions) => <PendingSubmissions submissions={submissions} />}
      </QueryView>
      <TodaySessions today={clock.day} query={sessionsQuery} />
      <SectionHeader title={t("classes.title")} />
      <QueryView query={homeworkQuery} errorTitle={t("homework.loadFailed")}>
        {(homeworkList) => <ClassCards homeworkList={homeworkList} now={clock.now} />}
      </QueryView>
    </HomeLayout>
  );
}
