import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import Skeleton from "@/components/common/Skeleton";
import { useListHomeworkQuery } from "@/services/homework.service";
import type { Homework } from "@/types/resources";

type HomeworkLoaderProps = {
  homeworkId: string;
  children: (homework: Homework, refetch: () => PromiseLike<unknown>) => ReactNode;
};

/** A screen about one homework, which it takes from the cached list so that it opens offline. */
export default function HomeworkLoader({ homeworkId, children }: HomeworkLoaderProps): ReactNode {
  const { t } = useTranslation(["homework", "errors"]);
  const navigation = useNavigation();
  const query = useListHomeworkQuery();
  const homework = query.currentData?.find(({ id }) => id === homeworkId);
  if (homework) {
    return <Screen>{children(homework, query.refetch)}</Screen>;
  }
  return (
    <Screen>
      <AppBar title={t("title")} isLarge={false} onBack={navigation.goBack} />
      <ScrollContent>
        <QueryView query={query} errorTitle={t("loadFailed")}>
          {() => (query.isFetching ? <Skeleton /> : <EmptyState title={t("errors:notFound")} />)}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
