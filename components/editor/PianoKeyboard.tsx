import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useDevice } from "@/context/DeviceContext";
import { createStyleHook } from "@/context/ThemeContext";
import { useMeasuredWidth } from "@/hooks/useMeasuredWidth";
import { useStableCallback } from "@/hooks/useStableCallback";
import {
  createNaturalPitch,
  getDiatonicIndex,
  getMidiNumber,
  parsePitch,
  type Pitch,
} from "@/music/theory/pitch";

import PianoKey, { WHITE_KEY_WIDTH } from "./PianoKey";

const LOWEST_DIATONIC_INDEX = getDiatonicIndex(parsePitch("A0"));
const WHITE_KEY_COUNT = 52;
const WHITE_PITCHES = Array.from({ length: WHITE_KEY_COUNT }, (_, index) =>
  createNaturalPitch(LOWEST_DIATONIC_INDEX + index),
);

/** The 88 keys in pitch order. A black key is centred on the edge between two white ones. */
const KEYS = WHITE_PITCHES.flatMap((pitch, index) => {
  const whiteKey = { pitch, left: index * WHITE_KEY_WIDTH };
  const hasSharp = pitch.step !== "E" && pitch.step !== "B" && index < WHITE_KEY_COUNT - 1;
  const blackKey = { pitch: { ...pitch, alter: 1 }, left: whiteKey.left + WHITE_KEY_WIDTH / 2 };
  return hasSharp ? [whiteKey, blackKey] : whiteKey;
}).map((key) => ({ ...key, midiNumber: getMidiNumber(key.pitch) }));

type PianoKeyboardProps = {
  /** The keyboard scrolls to centre this key whenever it changes. */
  anchorMidiNumber: number;
  /** Keys outside this range are greyed, and still play. */
  range?: { lowest: Pitch; highest: Pitch };
  height?: number;
  onKeyPress: (midiNumber: number) => void;
};

export default function PianoKeyboard({
  anchorMidiNumber,
  range,
  height = 116,
  onKeyPress,
}: PianoKeyboardProps): ReactNode {
  const { t } = useTranslation("notation");
  const styles = useStyles();
  const { haptics } = useDevice();
  const scrollRef = useRef<ScrollView>(null);
  const [width = 0, handleLayout] = useMeasuredWidth();
  const lowest = range ? getMidiNumber(range.lowest) : -Infinity;
  const highest = range ? getMidiNumber(range.highest) : Infinity;

  useEffect(() => {
    const anchorLeft = KEYS.find((key) => key.midiNumber === anchorMidiNumber)?.left ?? 0;
    // Not animated: a key that is still moving would be missed by the next tap.
    scrollRef.current?.scrollTo({ x: anchorLeft + (WHITE_KEY_WIDTH - width) / 2, animated: false });
  }, [anchorMidiNumber, width]);

  const pressKey = useStableCallback((midiNumber: number) => {
    haptics.playEffect("impact");
    onKeyPress(midiNumber);
  });

  return (
    <View role="group" aria-label={t("piano")} style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={handleLayout}
      >
        <View style={{ width: WHITE_KEY_COUNT * WHITE_KEY_WIDTH, height }}>
          {KEYS.map(({ pitch, left, midiNumber }) => (
            <PianoKey
              key={midiNumber}
              pitch={pitch}
              left={left}
              isInRange={midiNumber >= lowest && midiNumber <= highest}
              onPress={pressKey}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    frame: {
      overflow: "hidden",
      borderRadius: RADII.pill,
      borderTopWidth: 3,
      borderTopColor: colors.blackKey,
      backgroundColor: colors.borderControl,
    },
  }),
);
