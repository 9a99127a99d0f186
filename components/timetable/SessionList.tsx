import type { ReactNode } from "react";

import CardList from "@/components/common/CardList";
import EmptyRow from "@/components/common/EmptyRow";
import type { ClassSession } from "@/types/resources";

import SessionRow from "./SessionRow";

type SessionListProps = {
  sessions: readonly ClassSession[];
  emptyTitle: string;
  emptyHint: string;
};

export default function SessionList({
  sessions,
  emptyTitle,
  emptyHint,
}: SessionListProps): ReactNode {
  if (sessions.length === 0) {
    return <EmptyRow icon="calendar-clear-outline" title={emptyTitle} hint={emptyHint} />;
  }
  return (
    <CardList>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </CardList>
  );
}
