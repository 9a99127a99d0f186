import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import CardSectionList from "@/components/common/CardSectionList";
import EmptyState from "@/components/common/EmptyState";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import SegmentedControl from "@/components/common/SegmentedControl";
import HomeworkListItem from "@/components/student/homework/HomeworkListItem";
import { useScreenRefresh } from "@/hooks/useScreenRefresh";
import { useListHomeworkQuery } from "@/services/homework.service";
import type { Homework } from "@/types/resources";

const GROUPS = ["toDo", "submitted", "corrected"] as const;
const FILTERS = ["all", ...GROUPS] as const;

function groupHomework(homework: readonly Homework[]): Record<(typeof GROUPS)[number], Homework[]> {
  return {
    // The most urgent first.
    toDo: homework.filter(({ submission }) => !submission).reverse(),
    submitted: homework.filter(({ submission }) => submission && submission.status !== "corrected"),
    corrected: homework.filter(({ submission }) => submission?.status === "corrected"),
  };
}

export default function HomeworkScreen(): ReactNode {
  const { t } = useTranslation("homework");
  const query = useListHomeworkQuery();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const groups = groupHomework(query.currentData ?? []);
  const shownGroups = filter === "all" ? GROUPS : [filter];
  const refreshScreen = useScreenRefresh([query]);

  return (
    <Screen>
      <AppBar title={t("title")} />
      <OfflineBanner query={query} hint={t("offlineHint")} />
      <CardSectionList
        header={
          <SegmentedControl
            label={t("list.filter")}
            options={FILTERS.map((value) => ({ value, label: t(`list.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        sections={shownGroups.map((group) => ({ title: t(`list.${group}`), items: groups[group] }))}
        getKey={({ id }) => id}
        renderRow={(homework) => <HomeworkListItem homework={homework} />}
        placeholder={
          <QueryView query={query} errorTitle={t("loadFailed")}>
            {() => <EmptyState title={t(`list.empty.${filter}`)} hint={t("list.emptyHint")} />}
          </QueryView>
        }
        onRefresh={refreshScreen}
      />
    </Screen>
  );
}
