import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import NewThreadDialog from "@/components/chat/NewThreadDialog";
import ThreadGroups from "@/components/chat/ThreadGroups";
import AppBar from "@/components/common/AppBar";
import IconButton from "@/components/common/IconButton";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { useAccount } from "@/context/SessionContext";
import { useListThreadsQuery } from "@/services/chat.service";
import type { Schemas } from "@/types/resources";

export default function DiscussionsScreen(): ReactNode {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const hasClass = useAccount().user.classes.length > 0;
  const query = useListThreadsQuery();
  const [isCreating, setIsCreating] = useState(false);

  function openNewThread(thread: Schemas["ThreadCreate"]): void {
    setIsCreating(false);
    navigation.navigate("Thread", thread);
  }

  return (
    <Screen>
      <AppBar title={t("title")} onBack={navigation.goBack}>
        {hasClass && (
          <IconButton
            icon="add"
            label={t("create.title")}
            variant="outline"
            onPress={() => setIsCreating(true)}
          />
        )}
      </AppBar>
      <OfflineBanner query={query} hint={t("offlineHint")} />
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} errorTitle={t("loadFailed")}>
          {() => <ThreadGroups onCreate={() => setIsCreating(true)} />}
        </QueryView>
      </ScrollContent>
      {isCreating && (
        <NewThreadDialog onCreated={openNewThread} onCancel={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}
