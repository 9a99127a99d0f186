import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import { useLocale } from "@/hooks/useLocale";
import { formatPitchName } from "@/music/theory/noteNames";
import { getMidiNumber, type Pitch } from "@/music/theory/pitch";

/** Also the width of a black key's touch area, which is wider than the key looks. */
export const WHITE_KEY_WIDTH = MIN_TARGET_SIZE;

type PianoKeyProps = {
  pitch: Pitch;
  left: number;
  isInRange: boolean;
  onPress: (midiNumber: number) => void;
};

function PianoKey({ pitch, left, isInRange, onPress }: PianoKeyProps): ReactNode {
  const styles = useStyles();
  const name = formatPitchName(pitch, useLocale().noteNaming);
  const isBlack = pitch.alter !== 0;
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress(getMidiNumber(pitch))}
      style={[styles.target, isBlack && styles.blackTarget, { left }]}
    >
      {({ pressed }) => (
        <View
          style={[
            isBlack ? styles.blackKey : styles.whiteKey,
            !isBlack && !isInRange && styles.outOfRange,
            pressed && styles.pressed,
          ]}
        >
          {!isBlack && (
            <AppText variant={pitch.step === "C" ? "pill" : "caption"} color="onWhiteKey" isCompact>
              {name}
            </AppText>
          )}
        </View>
      )}
    </Pressable>
  );
}

export default memo(PianoKey);

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    target: { position: "absolute", top: 0, width: WHITE_KEY_WIDTH, height: "100%" },
    blackTarget: { height: "48%", zIndex: 1 },
    whiteKey: {
      flex: 1,
      alignItems: "center",
      justifyContent: "flex-end",
      marginHorizontal: 0.5,
      marginBottom: 1,
      paddingBottom: SPACING.sm,
      borderBottomLeftRadius: RADII.pill,
      borderBottomRightRadius: RADII.pill,
      backgroundColor: colors.whiteKey,
    },
    blackKey: {
      flex: 1,
      marginHorizontal: SPACING.sm,
      marginBottom: -SPACING.md,
      borderBottomLeftRadius: 4,
      borderBottomRightRadius: 4,
      borderBottomWidth: 5,
      borderBottomColor: colors.onWhiteKey,
      backgroundColor: colors.blackKey,
    },
    outOfRange: { backgroundColor: colors.whiteKeyMuted },
    pressed: { backgroundColor: colors.brand },
  }),
);
