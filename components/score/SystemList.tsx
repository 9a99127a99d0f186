import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useScoreLayout } from "@/hooks/useScoreLayout";
import { findSystemIndex } from "@/music/engraving/scoreLayout";
import { getEndMeasureIndex, type SystemPlan } from "@/music/engraving/systemPlan";
import type { Score } from "@/music/score/model";

import { revealStaff } from "./revealStaff";
import SystemView from "./SystemView";
import type { SystemDecorations } from "./types";

/** A long score is laid out this many measures ahead of the reader. */
const MEASURE_BATCH_SIZE = 12;

export type SystemListProps = SystemDecorations & {
  score: Score;
  /** Both in points. */
  width: number;
  staffSpace: number;
  /** The list scrolls to keep this staff of this measure in view. */
  focus?: { measureIndex: number; staffIndex: number };
  /** Scrolls with the first system. */
  header?: ReactElement;
};

export default function SystemList({
  score,
  width,
  staffSpace,
  focus,
  header,
  ...decorations
}: SystemListProps): ReactNode {
  const listRef = useRef<FlashListRef<SystemPlan>>(null);
  const [scrolledMeasureCount, setScrolledMeasureCount] = useState(0);
  const minMeasureCount =
    Math.max(scrolledMeasureCount, focus?.measureIndex ?? 0) + MEASURE_BATCH_SIZE;
  const { systems } = useScoreLayout(score, width / staffSpace, minMeasureCount);

  const focusedSystemIndex = focus ? findSystemIndex(systems, focus.measureIndex) : -1;
  const focusedPlan = systems[focusedSystemIndex];
  const focusedStaffIndex = focus?.staffIndex ?? 0;
  const isAnimated = !useReducedMotion();
  useEffect(() => {
    if (listRef.current && focusedPlan) {
      revealStaff(listRef.current, focusedSystemIndex, focusedPlan, focusedStaffIndex, isAnimated);
    }
  }, [focusedSystemIndex, focusedPlan, focusedStaffIndex, isAnimated]);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={systems}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => <SystemView {...decorations} plan={item} width={width} />}
      ListHeaderComponent={header}
      onEndReached={() => setScrolledMeasureCount(getEndMeasureIndex(systems.at(-1)))}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
    />
  );
}
