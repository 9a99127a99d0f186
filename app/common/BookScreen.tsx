import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import ChapterList from "@/components/book/ChapterList";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { useBook } from "@/hooks/useBook";
import { refreshBook } from "@/store/book/bookSync";
import { useAppDispatch } from "@/store/hooks";
import type { SchoolScreenProps } from "@/types/navigation";

export default function BookScreen({ navigation }: SchoolScreenProps<"Book">): ReactNode {
  const { t } = useTranslation("book");
  const dispatch = useAppDispatch();
  const query = useBook();
  useEffect(() => void dispatch(refreshBook()), [dispatch]);
  return (
    <Screen>
      <AppBar title={t("title")} onBack={navigation.goBack} />
      <OfflineBanner query={query} hint={t("offlineHint")} />
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} errorTitle={t("loadFailed")}>
          {(chapters) =>
            chapters.length > 0 ? (
              <ChapterList
                chapters={chapters}
                onOpen={(chapterId) => navigation.navigate("Chapter", { chapterId })}
              />
            ) : (
              <EmptyState title={t("empty")} hint={t("emptyHint")} />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
