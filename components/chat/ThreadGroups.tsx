import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import CardList from "@/components/common/CardList";
import EmptyState from "@/components/common/EmptyState";
import SectionHeader from "@/components/common/SectionHeader";
import { useAccount } from "@/context/SessionContext";
import { groupBy } from "@/music/arrays";
import { selectThreads, selectUnsentMessages } from "@/store/chat/chatSelectors";
import { useAppSelector } from "@/store/hooks";

import ThreadRow from "./ThreadRow";
import UnsentMessageRow from "./UnsentMessageRow";

type ThreadGroupsProps = { onCreate: () => void };

/** The threads by class, then any unsent message whose thread the user can no longer open. */
export default function ThreadGroups({ onCreate }: ThreadGroupsProps): ReactNode {
  const { t } = useTranslation(["chat", "outbox"]);
  const { classes } = useAccount().user;
  const threads = useAppSelector(selectThreads);
  const orphanedMessages = useAppSelector(selectUnsentMessages).filter(
    ({ threadId }) => !threads.some(({ id }) => id === threadId),
  );
  return (
    <>
      {threads.length === 0 && (
        <EmptyState title={t("empty")} hint={t(classes.length > 0 ? "emptyHint" : "noClass")}>
          {classes.length > 0 && <Button label={t("create.title")} icon="add" onPress={onCreate} />}
        </EmptyState>
      )}
      {[...groupBy(threads, (thread) => thread.classId)].map(([classId, classThreads]) => (
        <Fragment key={classId}>
          <SectionHeader title={classes.find(({ id }) => id === classId)?.name ?? t("title")} />
          <CardList>
            {classThreads.map((thread) => (
              <ThreadRow key={thread.id} thread={thread} />
            ))}
          </CardList>
        </Fragment>
      ))}
      {orphanedMessages.length > 0 && <SectionHeader title={t("outbox:failedTitle")} />}
      {orphanedMessages.map((message) => (
        <UnsentMessageRow key={message.clientId} message={message} />
      ))}
    </>
  );
}
