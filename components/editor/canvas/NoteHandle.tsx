import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import AppText from "@/components/common/AppText";
import type { ColorName } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useLocale } from "@/hooks/useLocale";
import type { NoteSelection } from "@/music/editing/editorState";
import { findEngravedEvent } from "@/music/engraving/hitTesting";
import { STEP_HEIGHT } from "@/music/engraving/metrics";
import type { EngravedSystem } from "@/music/engraving/system/types";
import { formatPitchName } from "@/music/theory/noteNames";
import { createNaturalPitch, getDiatonicIndex } from "@/music/theory/pitch";

const RING_DIAMETER_SPACES = 2.3;
/** Less than a scroll needs, so that a drag from the note wins over the list. */
const DRAG_START_POINTS = 3;

type NoteHandleProps = {
  system: EngravedSystem;
  pointsPerSpace: number;
  selection: NoteSelection;
  color: ColorName;
  onMove: (stepCount: number) => void;
};

/** Rings the selected note, and drags it up or down. Renders nothing in another system. */
export default function NoteHandle({
  system,
  pointsPerSpace,
  selection,
  color,
  onMove,
}: NoteHandleProps): ReactNode {
  const { colors } = useTheme();
  const { noteNaming } = useLocale();
  const [stepCount, setStepCount] = useState(0);
  // A pan's translation omits the distance before it activates, which can be a whole step.
  const startY = useSharedValue(0);
  const note = findEngravedEvent(system, selection)?.notes[selection.noteIndex];
  if (!note) {
    return null;
  }

  const stepPoints = STEP_HEIGHT * pointsPerSpace;
  const countSteps = (absoluteY: number): number =>
    Math.round((startY.get() - absoluteY) / stepPoints);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_START_POINTS)
    .onBegin(({ absoluteY }) => startY.set(absoluteY))
    .onUpdate(({ absoluteY }) => setStepCount(countSteps(absoluteY)))
    .onEnd(({ absoluteY }, isCompleted) => {
      if (isCompleted && countSteps(absoluteY) !== 0) {
        onMove(countSteps(absoluteY));
      }
    })
    .onFinalize(() => setStepCount(0));
  const size = RING_DIAMETER_SPACES * pointsPerSpace;
  const transform = [{ translateY: -stepCount * stepPoints }];
  const origin = {
    left: note.x * pointsPerSpace - MIN_TARGET_SIZE / 2,
    top: note.y * pointsPerSpace - MIN_TARGET_SIZE / 2,
  };

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} testID="selected-note" style={[styles.handle, origin]}>
        <View
          style={[
            styles.ring,
            { width: size, height: size, borderColor: colors[color], transform },
          ]}
        />
        {stepCount !== 0 && (
          <View style={[styles.name, { backgroundColor: colors[color], transform }]}>
            <AppText variant="pill" color="surface" isCompact>
              {formatPitchName(
                createNaturalPitch(getDiatonicIndex(note.pitch) + stepCount),
                noteNaming,
              )}
            </AppText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { borderWidth: 1.5, borderRadius: MIN_TARGET_SIZE },
  // Beside the finger, which hides the note.
  name: {
    position: "absolute",
    left: -MIN_TARGET_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
