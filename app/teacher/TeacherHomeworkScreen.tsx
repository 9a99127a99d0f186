import { useNavigation } from "@react-navigation/native";
import { isPast } from "date-fns/isPast";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import Button from "@/components/common/Button";
import CardSectionList from "@/components/common/CardSectionList";
import EmptyState from "@/components/common/EmptyState";
import IconButton from "@/components/common/IconButton";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import SegmentedControl from "@/components/common/SegmentedControl";
import AssignedHomeworkRow from "@/components/teacher/homework/AssignedHomeworkRow";
import SubmissionRow from "@/components/teacher/homework/SubmissionRow";
import { useScreenRefresh } from "@/hooks/useScreenRefresh";
import { getItem, groupBy } from "@/music/arrays";
import { useListHomeworkQuery, useListPendingSubmissionsQuery } from "@/services/homework.service";

const VIEWS = ["pending", "assigned"] as const;

export default function TeacherHomeworkScreen(): ReactNode {
  const { t } = useTranslation("homework");
  const navigation = useNavigation();
  const homeworkQuery = useListHomeworkQuery();
  const pendingQuery = useListPendingSubmissionsQuery();
  const [view, setView] = useState<(typeof VIEWS)[number]>("pending");
  const homework = homeworkQuery.currentData ?? [];
  const pendingGroups = groupBy(pendingQuery.currentData ?? [], ({ homeworkId }) => homeworkId);
  const openForm = (): void => navigation.navigate("AssignHomework");
  const refreshScreen = useScreenRefresh([homeworkQuery, pendingQuery]);

  const header = (
    <SegmentedControl
      label={t("list.filter")}
      options={VIEWS.map((value) => ({ value, label: t(`teacher.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );
  return (
    <Screen>
      <AppBar title={t("title")}>
        <IconButton icon="add" variant="outline" label={t("assign.title")} onPress={openForm} />
      </AppBar>
      <OfflineBanner query={homeworkQuery} hint={t("offlineHint")} />
      {view === "pending" ? (
        <CardSectionList
          key={view}
          header={header}
          sections={[...pendingGroups.values()].map((items) => ({
            title: getItem(items, 0).homeworkTitle,
            items,
          }))}
          getKey={({ id }) => id}
          renderRow={(submission) => <SubmissionRow submission={submission} omit="homework" />}
          placeholder={
            <QueryView query={pendingQuery} errorTitle={t("loadFailed")}>
              {() => (
                <EmptyState title={t("teacher.noPending")} hint={t("teacher.noPendingHint")} />
              )}
            </QueryView>
          }
          onRefresh={refreshScreen}
        />
      ) : (
        <CardSectionList
          key={view}
          header={header}
          sections={[
            {
              title: t("teacher.upcoming"),
              items: homework.filter(({ dueAt }) => !isPast(dueAt)).reverse(),
            },
            { title: t("teacher.past"), items: homework.filter(({ dueAt }) => isPast(dueAt)) },
          ]}
          getKey={({ id }) => id}
          renderRow={(item) => <AssignedHomeworkRow homework={item} />}
          placeholder={
            <QueryView query={homeworkQuery} errorTitle={t("loadFailed")}>
              {() => (
                <EmptyState title={t("list.empty.all")} hint={t("teacher.noHomeworkHint")}>
                  <Button label={t("assign.title")} icon="add" onPress={openForm} />
                </EmptyState>
              )}
            </QueryView>
          }
          onRefresh={refreshScreen}
        />
      )}
    </Screen>
  );
}
