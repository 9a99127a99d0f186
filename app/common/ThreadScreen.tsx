import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Composer from "@/components/chat/Composer";
import MessageList from "@/components/chat/MessageList";
import ReportDialog from "@/components/chat/ReportDialog";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { useAccount } from "@/context/SessionContext";
import { useThreadMessages } from "@/hooks/useThreadMessages";
import type { RootScreenProps } from "@/types/navigation";
import type { Message } from "@/types/resources";

export default function ThreadScreen({
  navigation,
  route: { params: thread },
}: RootScreenProps<"Thread">): ReactNode {
  const { t } = useTranslation("chat");
  const className = useAccount().user.classes.find(({ id }) => id === thread.classId)?.name;
  const { items, query, loadOlderMessages } = useThreadMessages(thread.id);
  const [selectedMessage, setSelectedMessage] = useState<Message>();
  return (
    <Screen>
      <AppBar
        title={thread.title}
        subtitle={className}
        isLarge={false}
        onBack={navigation.goBack}
      />
      <OfflineBanner query={query} hint={t("offlineHint")} />
      {items.length > 0 ? (
        <MessageList
          items={items}
          onSelect={setSelectedMessage}
          onReachOldest={loadOlderMessages}
        />
      ) : (
        <ScrollContent>
          <QueryView query={query} errorTitle={t("loadFailed")}>
            {() => <EmptyState title={t("noMessages")} hint={t("noMessagesHint")} />}
          </QueryView>
        </ScrollContent>
      )}
      <Composer threadId={thread.id} />
      {selectedMessage && (
        <ReportDialog message={selectedMessage} onClose={() => setSelectedMessage(undefined)} />
      )}
    </Screen>
  );
}
