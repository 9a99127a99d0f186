import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import CardList from "@/components/common/CardList";
import DateTile from "@/components/common/DateTile";
import ListRow from "@/components/common/ListRow";
import ScoreThumbnail from "@/components/score/ScoreThumbnail";
import { SPACING } from "@/constants/theme";
import { useDateLabels } from "@/hooks/homework/useDateLabels";
import { useImportedScore } from "@/hooks/homework/useImportedScore";
import { useGetHomeworkScoreQuery } from "@/services/homework.service";
import type { Homework } from "@/types/resources";

import FileRow from "./FileRow";

type InstructionsCardProps = { homework: Homework };

/** What the teacher has set: the due date, the instructions and the attachment. */
export default function InstructionsCard({ homework }: InstructionsCardProps): ReactNode {
  const { t } = useTranslation("homework");
  const { formatDayAndTime } = useDateLabels();
  const { id, teacher, dueAt, instructions, scoreTitle, attachment } = homework;
  const { score } = useImportedScore(
    useGetHomeworkScoreQuery(scoreTitle ? id : skipToken).currentData?.content,
  );
  return (
    <CardList>
      <ListRow
        title={t("dueOn", { date: formatDayAndTime(dueAt) })}
        subtitle={teacher?.displayName}
        leading={<DateTile date={dueAt} />}
      />
      {instructions !== "" && (
        <AppText variant="reading" selectable style={styles.section}>
          {instructions}
        </AppText>
      )}
      {scoreTitle !== null && (
        <View style={styles.section}>
          <AppText variant="label">{scoreTitle}</AppText>
          {score && <ScoreThumbnail score={score} height={170} staffSpace={7} />}
        </View>
      )}
      {attachment && <FileRow file={attachment} />}
    </CardList>
  );
}

const styles = StyleSheet.create({ section: { padding: SPACING.md } });
