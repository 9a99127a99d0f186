import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import QueryView from "@/components/common/QueryView";
import SectionHeader from "@/components/common/SectionHeader";
import SectionLink from "@/components/common/SectionLink";
import HomeLayout from "@/components/home/HomeLayout";
import TodaySessions from "@/components/home/TodaySessions";
import HomeworkDigest from "@/components/student/home/HomeworkDigest";
import LinkCards from "@/components/student/home/LinkCards";
import StudentFacts from "@/components/student/home/StudentFacts";
import { useSchoolClock } from "@/hooks/useSchoolClock";
import { useScreenRefresh } from "@/hooks/useScreenRefresh";
import { useWeekSessions } from "@/hooks/useWeekSessions";
import { useSummarizeAttemptsQuery } from "@/services/attempts.service";
import { useListThreadsQuery } from "@/services/chat.service";
import { useListHomeworkQuery } from "@/services/homework.service";
import { useGetProgressQuery } from "@/services/progress.service";

export default function StudentHomeScreen(): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const clock = useSchoolClock();
  const sessionsQuery = useWeekSessions(clock.day);
  const homeworkQuery = useListHomeworkQuery();
  const progressQuery = useGetProgressQuery({});
  const threadsQuery = useListThreadsQuery();
  const refreshScreen = useScreenRefresh([
    sessionsQuery,
    homeworkQuery,
    progressQuery,
    threadsQuery,
  ]);
  // Not shown here: the Exercises tab needs it offline.
  useSummarizeAttemptsQuery();

  return (
    <HomeLayout
      clock={clock}
      mainQuery={homeworkQuery}
      onRefresh={refreshScreen}
      heroItems={
        <StudentFacts progress={progressQuery.currentData} isLoading={progressQuery.isFetching} />
      }
    >
      <LinkCards />
      <TodaySessions today={clock.day} query={sessionsQuery} />
      <SectionHeader
        title={t("homework.title")}
        trailing={
          <SectionLink
            label={t("seeAll")}
            onPress={() => navigation.navigate("Tabs", { screen: "HomeworkTab" })}
          />
        }
      />
      <QueryView query={homeworkQuery} errorTitle={t("homework.loadFailed")}>
        {(homeworkList) => <HomeworkDigest homeworkList={homeworkList} now={clock.now} />}
      </QueryView>
    </HomeLayout>
  );
}
