import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "@/components/common/Button";
import ButtonRow from "@/components/common/ButtonRow";
import CardList from "@/components/common/CardList";
import ListRow from "@/components/common/ListRow";
import MarkNumber from "@/components/harmony/MarkNumber";
import {
  createRemarkMark,
  useLayerDecorations,
} from "@/components/homework/annotations/annotationLayer";
import { formatPrintLayer } from "@/components/homework/annotations/printLayer";
import StaticScore from "@/components/score/StaticScore";
import { SPACING } from "@/constants/theme";
import { useRemarkText } from "@/hooks/homework/useRemarkText";
import { useScorePlayback } from "@/hooks/playback/useScorePlayback";
import { useScoreExport } from "@/hooks/scores/useScoreExport";
import { useScoreTask } from "@/hooks/scores/useScoreTask";
import { useLocale } from "@/hooks/useLocale";
import { listRemarks, splitAnnotations } from "@/music/annotations/model";
import { getItem } from "@/music/arrays";
import type { Score } from "@/music/score/model";
import { createScore } from "@/store/scores/scores";
import type { Submission } from "@/types/resources";
import { formatMark, MAX_MARK } from "@/utils/marks";

const STAFF_SPACE = 8;
/** The page is not virtualised, so a long score is shown in parts. */
const MEASURE_BATCH_SIZE = 32;

type AnnotatedScoreProps = { score: Score; submission: Submission };

/** A submitted score with the teacher's annotations, if it has any. */
export default function AnnotatedScore({ score, submission }: AnnotatedScoreProps): ReactNode {
  const { t } = useTranslation("homework");
  const navigation = useNavigation();
  const { language } = useLocale();
  const runTask = useScoreTask();
  const { printScore } = useScoreExport();
  const { isPlaying, cursor, playScore, stopPlayback } = useScorePlayback();
  const describeRemark = useRemarkText(score);
  const [measureCount, setMeasureCount] = useState(MEASURE_BATCH_SIZE);
  const { findings, manualAnnotations } = splitAnnotations(submission.annotations);
  const remarks = listRemarks(findings, manualAnnotations);
  const layer = { marks: remarks.map(createRemarkMark), annotations: manualAnnotations };
  const decorations = useLayerDecorations(layer, cursor);
  const remarkTexts = remarks.map(describeRemark);

  function printCorrection(): void {
    const { student, mark, comment } = submission;
    const paragraphs = [
      mark === null
        ? student.displayName
        : `${student.displayName} · ${formatMark(mark, language)} / ${MAX_MARK}`,
      comment,
      ...remarkTexts.map(
        ({ title, location, explanation }, index) =>
          `${index + 1}. ${title} · ${location}\n${explanation}`,
      ),
    ];
    void printScore(score, {
      paragraphs,
      renderLayer: (system) => formatPrintLayer(system, layer),
    });
  }

  async function editCopy(): Promise<void> {
    const scoreId = await runTask(
      createScore({ ...score, title: t("work.copyTitle", { title: submission.homeworkTitle }) }),
    );
    if (scoreId) {
      navigation.navigate("ScoreEditor", { scoreId });
    }
  }

  return (
    <CardList>
      <View style={styles.section}>
        <StaticScore
          {...decorations}
          score={{ ...score, measures: score.measures.slice(0, measureCount) }}
          staffSpace={STAFF_SPACE}
        />
        {score.measures.length > measureCount && (
          <Button
            label={t("work.showMore")}
            variant="plain"
            onPress={() => setMeasureCount(measureCount + MEASURE_BATCH_SIZE)}
          />
        )}
      </View>
      {remarkTexts.map(({ title, location, explanation }, index) => (
        <ListRow
          key={index}
          title={title}
          subtitle={`${location} · ${explanation}`}
          leading={<MarkNumber mark={getItem(layer.marks, index)} />}
        />
      ))}
      <View style={styles.section}>
        <ButtonRow>
          <Button
            label={t(isPlaying ? "work.stop" : "work.play")}
            icon={isPlaying ? "stop" : "play"}
            variant="tonal"
            isCompact
            onPress={() => (isPlaying ? stopPlayback() : playScore(score))}
          />
          <Button label={t("work.print")} variant="outline" isCompact onPress={printCorrection} />
          {submission.status === "corrected" && (
            <Button
              label={t("work.editCopy")}
              variant="outline"
              isCompact
              onPress={() => void editCopy()}
            />
          )}
        </ButtonRow>
      </View>
    </CardList>
  );
}

const styles = StyleSheet.create({ section: { padding: SPACING.md } });
