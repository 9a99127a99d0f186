import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import CardSectionList from "@/components/common/CardSectionList";
import IconButton from "@/components/common/IconButton";
import OfflineBanner from "@/components/common/OfflineBanner";
import QueryView from "@/components/common/QueryView";
import HomeworkLoader from "@/components/homework/HomeworkLoader";
import InstructionsCard from "@/components/homework/InstructionsCard";
import DeleteHomeworkButton from "@/components/teacher/homework/DeleteHomeworkButton";
import RecipientRow from "@/components/teacher/homework/RecipientRow";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useListRecipientsQuery } from "@/services/homework.service";
import type { RootScreenProps } from "@/types/navigation";

/** One homework, with who is missing, submitted, late or corrected. */
export default function AssignedHomeworkScreen({
  navigation,
  route,
}: RootScreenProps<"HomeworkDetail">): ReactNode {
  const { t } = useTranslation("homework");
  const { homeworkId } = route.params;
  const query = useListRecipientsQuery(homeworkId);
  const recipients = query.currentData ?? [];
  const studentIds = recipients.map(({ student }) => student.id);
  const closeScreen = useCloseScreen();
  const sections = [
    {
      title: t("teacher.pending"),
      items: recipients.filter(({ submission }) => submission && !submission.correctedAt),
    },
    { title: t("teacher.missing"), items: recipients.filter(({ submission }) => !submission) },
    {
      title: t("list.corrected"),
      items: recipients.filter(({ submission }) => submission?.correctedAt),
    },
  ];

  return (
    <HomeworkLoader homeworkId={homeworkId}>
      {(homework) => (
        <>
          <AppBar
            title={homework.title}
            titleLineCount={2}
            subtitle={homework.schoolClass?.name ?? t("assign.chosenStudents")}
            onBack={navigation.goBack}
          >
            {homework.counts?.submittedCount === 0 && (
              <DeleteHomeworkButton homework={homework} onDeleted={closeScreen} />
            )}
            <IconButton
              icon="create-outline"
              variant="outline"
              label={t("assign.editTitle")}
              isDisabled={!query.currentData}
              onPress={() => navigation.navigate("AssignHomework", { homework, studentIds })}
            />
          </AppBar>
          <OfflineBanner query={query} hint={t("offlineHint")} />
          <CardSectionList
            header={<InstructionsCard homework={homework} />}
            sections={sections}
            getKey={({ student }) => student.id}
            renderRow={(recipient) => <RecipientRow recipient={recipient} dueAt={homework.dueAt} />}
            placeholder={
              <QueryView query={query} errorTitle={t("assign.studentsFailed")}>
                {() => null}
              </QueryView>
            }
            onRefresh={query.refetch}
          />
        </>
      )}
    </HomeworkLoader>
  );
}
