import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import EmptyState from "@/components/common/EmptyState";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import ScrollContent from "@/components/common/ScrollContent";
import { useListStudentSubmissionsQuery } from "@/services/homework.service";
import type { Student } from "@/types/resources";

import SubmissionRow from "../homework/SubmissionRow";

type StudentSubmissionsProps = { student: Student };

export default function StudentSubmissions({ student }: StudentSubmissionsProps): ReactNode {
  const { t } = useTranslation("students");
  const query = useListStudentSubmissionsQuery(student.id);
  return (
    <>
      <OfflineBanner query={query} />
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} errorTitle={t("submissions.loadFailed")}>
          {(submissions) =>
            submissions.length === 0 ? (
              <EmptyState title={t("submissions.empty")} hint={t("submissions.emptyHint")} />
            ) : (
              <CardList>
                {submissions.map((submission) => (
                  <SubmissionRow key={submission.id} submission={submission} omit="student" />
                ))}
              </CardList>
            )
          }
        </QueryView>
      </ScrollContent>
    </>
  );
}
