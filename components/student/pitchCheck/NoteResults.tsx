import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import SectionHeader from "@/components/common/SectionHeader";
import { SPACING } from "@/constants/theme";
import { useLocale } from "@/hooks/useLocale";
import type { PitchCheck } from "@/hooks/usePitchCheck";
import { isInTune } from "@/music/detection/voice/intonation";
import { formatPitchName } from "@/music/theory/noteNames";

import NoteResultTile, { TILE_STRIDE } from "./NoteResultTile";

const VISIBLE_PREVIOUS_COUNT = 3;

type NoteResultsProps = { check: PitchCheck };

export default function NoteResults({
  check: { notes, currentIndex, selectNote },
}: NoteResultsProps): ReactNode {
  const { t } = useTranslation("pitchCheck");
  const { noteNaming } = useLocale();
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    if (currentIndex >= 0) {
      listRef.current?.scrollToOffset({
        offset: Math.max(0, currentIndex - VISIBLE_PREVIOUS_COUNT) * TILE_STRIDE,
        animated: isAnimated,
      });
    }
  }, [currentIndex, isAnimated]);

  const missed = notes.findLast((note) => !isInTune(note.centsOffset ?? 0));
  const hint = missed?.centsOffset
    ? t(missed.centsOffset < 0 ? "wasFlat" : "wasSharp", {
        note: formatPitchName(missed.pitch, noteNaming),
        cents: Math.abs(missed.centsOffset),
      })
    : t("resultHint");
  return (
    <Card>
      <SectionHeader
        title={t("results")}
        trailing={
          <AppText variant="caption" color="textMuted">
            {t("tolerance")}
          </AppText>
        }
      />
      <FlatList
        ref={listRef}
        horizontal
        data={notes}
        extraData={currentIndex}
        getItemLayout={(_, index) => ({ index, length: TILE_STRIDE, offset: index * TILE_STRIDE })}
        renderItem={({ item, index }) => (
          <NoteResultTile
            note={item}
            isCurrent={index === currentIndex}
            onPress={() => selectNote(index)}
          />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
      />
      <AppText variant="footnote" color="textSecondary">
        {hint}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ list: { marginTop: SPACING.xs } });
