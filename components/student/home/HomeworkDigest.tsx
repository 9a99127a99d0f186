import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import CardList from "@/components/common/CardList";
import EmptyRow from "@/components/common/EmptyRow";
import SectionHeader from "@/components/common/SectionHeader";
import type { Homework } from "@/types/resources";
import { findLatestFeedback, listDueHomework } from "@/utils/homeworkDigest";

import FeedbackRow from "../homework/FeedbackRow";
import HomeworkRow from "../homework/HomeworkRow";

type HomeworkDigestProps = { homeworkList: readonly Homework[]; now: Date };

/** The homework that is due, then the latest feedback. */
export default function HomeworkDigest({ homeworkList, now }: HomeworkDigestProps): ReactNode {
  const { t } = useTranslation("home");
  const dueHomework = listDueHomework(homeworkList, now);
  const feedback = findLatestFeedback(homeworkList);
  return (
    <>
      {dueHomework.length > 0 ? (
        <CardList>
          {dueHomework.map((homework) => (
            <HomeworkRow key={homework.id} homework={homework} />
          ))}
        </CardList>
      ) : (
        <EmptyRow
          icon="checkmark-done"
          title={t("homework.empty")}
          hint={t("homework.emptyHint")}
        />
      )}
      <SectionHeader title={t("feedback.title")} />
      {feedback ? (
        <Card isFlush>
          <FeedbackRow submission={feedback} />
        </Card>
      ) : (
        <EmptyRow
          icon="chatbox-ellipses-outline"
          title={t("feedback.empty")}
          hint={t("feedback.emptyHint")}
        />
      )}
    </>
  );
}
