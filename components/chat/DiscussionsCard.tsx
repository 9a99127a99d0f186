import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import CountBadge from "@/components/common/CountBadge";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import { useListThreadsQuery } from "@/services/chat.service";
import { selectThreads, selectUnreadCount } from "@/store/chat/chatSelectors";
import { useAppSelector } from "@/store/hooks";

import ThreadRow from "./ThreadRow";

type DiscussionsCardProps = { onOpen: () => void };

/** The School tab's entry to the discussions, with the most recently active thread. */
export default function DiscussionsCard({ onOpen }: DiscussionsCardProps): ReactNode {
  const { t } = useTranslation("chat");
  const { data } = useListThreadsQuery();
  const [latestThread] = useAppSelector(selectThreads);
  const unreadCount = useAppSelector(selectUnreadCount);
  return (
    <CardList>
      <ListRow
        title={t("title")}
        subtitle={data && t("threadCount", { count: data.length })}
        leading={<IconTile icon="chatbubbles-outline" />}
        trailing={<CountBadge count={unreadCount} label={t("unread", { count: unreadCount })} />}
        onPress={onOpen}
      />
      {latestThread && <ThreadRow thread={latestThread} />}
    </CardList>
  );
}
