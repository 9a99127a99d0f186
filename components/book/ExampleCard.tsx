import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import CardList from "@/components/common/CardList";
import Icon from "@/components/common/Icon";
import InlineNotice from "@/components/common/InlineNotice";
import Touchable from "@/components/common/Touchable";
import ColumnHighlight from "@/components/editor/canvas/ColumnHighlight";
import { findMarkColor, type ScoreMark } from "@/components/harmony/scoreMark";
import StaticScore from "@/components/score/StaticScore";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useScorePlayback } from "@/hooks/playback/useScorePlayback";
import { useScoreTask } from "@/hooks/scores/useScoreTask";
import { useLocale } from "@/hooks/useLocale";
import { createExampleScore, listFaultPositions } from "@/music/book/exampleScore";
import type { Score } from "@/music/score/model";
import type { NumberedChapter } from "@/store/book/book.slice";
import { createScore } from "@/store/scores/scores";
import type { ChapterExample } from "@/types/resources";

const STAFF_SPACE = 8;

type ExampleCardProps = { chapter: NumberedChapter; example: ChapterExample };

export default function ExampleCard({ chapter, example }: ExampleCardProps): ReactNode {
  const { t } = useTranslation("book");
  const styles = useStyles();
  const navigation = useNavigation();
  const runTask = useScoreTask();
  const { language, figureConvention } = useLocale();
  const { isPlaying, cursor, playScore, stopPlayback } = useScorePlayback();
  const [isCopying, setIsCopying] = useState(false);
  const score = createExampleScore(example, figureConvention);
  const faultMark: ScoreMark = {
    number: 1,
    tone: "danger",
    positions: listFaultPositions(example),
  };
  const number = `${chapter.number}.${example.number}`;
  const name = t("example.name", { number });

  async function openCopy(original: Score): Promise<void> {
    setIsCopying(true);
    const title = `${name} – ${chapter.title[language]}`;
    const scoreId = await runTask(createScore({ ...original, title }));
    setIsCopying(false);
    if (scoreId) {
      navigation.navigate("ScoreEditor", { scoreId });
    }
  }

  if (!score) {
    return <InlineNotice message={t("example.unreadable", { number })} tone="warning" />;
  }
  return (
    <CardList>
      <View style={styles.header}>
        <Touchable
          aria-label={t(isPlaying ? "example.stop" : "example.play", { number })}
          style={styles.playButton}
          onPress={() => (isPlaying ? stopPlayback() : playScore(score))}
        >
          <Icon name={isPlaying ? "stop" : "play"} color="onPrimary" />
        </Touchable>
        <View style={styles.titles}>
          <AppText variant="label">{name}</AppText>
          {cursor && (
            <AppText variant="caption" color="textMuted" isCompact>
              {t("example.playing", { bar: cursor.measureIndex + 1 })}
            </AppText>
          )}
          {!cursor && faultMark.positions.length > 0 && (
            <AppText variant="pill" color="danger">
              {t("example.faulty")}
            </AppText>
          )}
        </View>
        <Button
          label={t("example.open")}
          variant="plain"
          isCompact
          isDisabled={isCopying}
          style={styles.openButton}
          onPress={() => void openCopy(score)}
        />
      </View>
      <View style={styles.body}>
        <StaticScore
          score={score}
          staffSpace={STAFF_SPACE}
          getEventColor={(position) => findMarkColor([faultMark], position)}
          renderUnderlay={(system) => cursor && <ColumnHighlight system={system} time={cursor} />}
        />
        {example.caption[language] ? (
          <AppText variant="footnote" color="textMuted">
            {example.caption[language]}
          </AppText>
        ) : null}
      </View>
    </CardList>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", padding: SPACING.sm, paddingRight: 0 },
    playButton: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.control,
      backgroundColor: colors.primary,
    },
    titles: { flex: 1, marginLeft: SPACING.md },
    openButton: { maxWidth: "45%" },
    body: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.md,
    },
  }),
);
