import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import DateTile from "@/components/common/DateTile";
import ListRow from "@/components/common/ListRow";
import Touchable from "@/components/common/Touchable";
import SubmissionStatus from "@/components/homework/SubmissionStatus";
import { useDateLabels } from "@/hooks/homework/useDateLabels";
import { useDraftScoreId } from "@/hooks/homework/useDraftScoreId";
import type { Homework } from "@/types/resources";

import DuePill from "./DuePill";

type HomeworkRowProps = { homework: Homework };

/** A student's homework in any status. It opens the detail. */
export default function HomeworkRow({ homework }: HomeworkRowProps): ReactNode {
  const { t } = useTranslation("homework");
  const navigation = useNavigation();
  const { formatDay } = useDateLabels();
  const draftScoreId = useDraftScoreId(homework);
  const { id, title, dueAt, submission } = homework;

  function describeProgress(): string {
    if (!submission) {
      return t(draftScoreId ? "status.draft" : "status.notStarted");
    }
    return submission.correctedAt
      ? t("returnedOn", { date: formatDay(submission.correctedAt) })
      : t("handedInOn", { date: formatDay(submission.submittedAt) });
  }

  return (
    <Touchable onPress={() => navigation.navigate("HomeworkDetail", { homeworkId: id })}>
      <ListRow
        title={title}
        subtitle={describeProgress()}
        leading={<DateTile date={dueAt} />}
        trailing={
          submission ? <SubmissionStatus submission={submission} /> : <DuePill dueAt={dueAt} />
        }
      />
    </Touchable>
  );
}
