import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import InlineNotice from "@/components/common/InlineNotice";
import QueryView from "@/components/common/QueryView";
import Skeleton from "@/components/common/Skeleton";
import FileRow from "@/components/homework/FileRow";
import { useImportedScore } from "@/hooks/homework/useImportedScore";
import { useGetSubmissionQuery } from "@/services/homework.service";
import type { SubmissionSummary } from "@/types/resources";

import AnnotatedScore from "./AnnotatedScore";

type SubmittedWorkProps = { summary: SubmissionSummary };

/** What the student handed in, as the teacher sees it. */
export default function SubmittedWork({ summary: { id, file } }: SubmittedWorkProps): ReactNode {
  const { t } = useTranslation("homework");
  const query = useGetSubmissionQuery(file ? skipToken : id);
  const { score, isImporting } = useImportedScore(query.currentData?.scoreContent);
  if (file) {
    return (
      <CardList>
        <FileRow file={file} />
      </CardList>
    );
  }
  if (isImporting) {
    return <Skeleton />;
  }
  return (
    <QueryView query={query} errorTitle={t("work.scoreFailed")}>
      {(submission) =>
        score ? (
          <AnnotatedScore score={score} submission={submission} />
        ) : (
          <InlineNotice message={t("work.unreadable")} />
        )
      }
    </QueryView>
  );
}
