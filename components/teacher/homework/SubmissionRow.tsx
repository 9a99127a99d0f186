import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import Avatar from "@/components/common/Avatar";
import DateTile from "@/components/common/DateTile";
import ListRow from "@/components/common/ListRow";
import Touchable from "@/components/common/Touchable";
import SubmissionStatus from "@/components/homework/SubmissionStatus";
import { useDayLabel } from "@/hooks/useDayLabel";
import type { SubmissionSummary } from "@/types/resources";

type SubmissionRowProps = {
  submission: SubmissionSummary;
  /** What the screen already names, and the row leaves out. */
  omit?: "student" | "homework";
};

/** A submission in a teacher's list. It opens the correction. */
export default function SubmissionRow({ submission, omit }: SubmissionRowProps): ReactNode {
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const { id, student, homeworkTitle, submittedAt } = submission;
  const dayLabel = getDayLabel(submittedAt);
  const status = <SubmissionStatus submission={submission} />;
  return (
    <Touchable onPress={() => navigation.navigate("Correction", { submissionId: id })}>
      {omit === "student" ? (
        <ListRow
          title={homeworkTitle}
          leading={<DateTile date={submittedAt} />}
          trailing={status}
        />
      ) : (
        <ListRow
          title={student.displayName}
          subtitle={omit === "homework" ? dayLabel : `${homeworkTitle} · ${dayLabel}`}
          leading={<Avatar name={student.displayName} />}
          trailing={status}
        />
      )}
    </Touchable>
  );
}
