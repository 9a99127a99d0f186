import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import GlyphIcon from "@/components/score/GlyphIcon";
import { VOICE_COLORS } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { useDevice } from "@/context/DeviceContext";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import { getItem } from "@/music/arrays";
import { GLYPHS } from "@/music/engraving/glyphs";
import { VOICES } from "@/music/harmony/voices";

type VoiceSelectorProps = {
  /** 0 to 3, soprano to bass. */
  selectedIndex: number;
  /** The given voice of an exercise, which cannot be selected. */
  lockedIndex?: number;
  /** Names the voices 1 to 4, for a score that is not choral. */
  isNumbered?: boolean;
  onSelect: (index: number) => void;
};

export default function VoiceSelector({
  selectedIndex,
  lockedIndex,
  isNumbered,
  onSelect,
}: VoiceSelectorProps): ReactNode {
  const { t } = useTranslation("notation");
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useDevice();

  function selectVoice(index: number): void {
    haptics.playEffect("selection");
    onSelect(index);
  }

  return (
    <View role="radiogroup" aria-label={t("voiceSelector")} style={styles.track}>
      {VOICES.map((voice, index) => {
        const isSelected = index === selectedIndex;
        const isLocked = index === lockedIndex;
        const voiceColor = getItem(VOICE_COLORS, index);
        const name = isNumbered ? t("numberedVoice", { number: index + 1 }) : t(`voices.${voice}`);
        return (
          <Touchable
            key={voice}
            role="radio"
            aria-label={isLocked ? t("lockedVoice", { voice: name }) : name}
            aria-checked={isSelected}
            disabled={isLocked}
            onPress={() => selectVoice(index)}
            style={[styles.voice, isSelected && { backgroundColor: colors[voiceColor] }]}
          >
            <View style={styles.symbol}>
              {isLocked ? (
                <Icon name="lock-closed" size={12} />
              ) : (
                <GlyphIcon
                  glyphs={[GLYPHS.noteheadBlack]}
                  color={isSelected ? "surface" : voiceColor}
                />
              )}
              <AppText variant="label" color={isSelected ? "surface" : "textPrimary"} isCompact>
                {index + 1}
              </AppText>
            </View>
            <AppText variant="micro" color={isSelected ? "surface" : "textSecondary"} isCompact>
              {isNumbered ? t("voiceSelector") : t(`shortVoices.${voice}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    track: {
      flexGrow: VOICES.length,
      flexDirection: "row",
      borderRadius: RADII.control,
      backgroundColor: colors.surfaceMuted,
    },
    voice: {
      flexGrow: 1,
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.control,
      borderWidth: 2,
      borderColor: colors.surfaceMuted,
    },
    symbol: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, marginBottom: -2 },
  }),
);
