import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import { TONES } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import { useLocale } from "@/hooks/useLocale";
import type { CheckedNote } from "@/hooks/usePitchCheck";
import { formatPitchName } from "@/music/theory/noteNames";
import { formatCents } from "@/utils/cents";

import { getVerdict } from "./verdict";

export const TILE_STRIDE = MIN_TARGET_SIZE + SPACING.xs;

type NoteResultTileProps = { note: CheckedNote; isCurrent: boolean; onPress: () => void };

export default function NoteResultTile({
  note: { pitch, centsOffset },
  isCurrent,
  onPress,
}: NoteResultTileProps): ReactNode {
  const { t } = useTranslation("pitchCheck");
  const styles = useStyles();
  const { colors } = useTheme();
  const name = formatPitchName(pitch, useLocale().noteNaming);
  const result =
    centsOffset === undefined
      ? undefined
      : { ...getVerdict(centsOffset), text: formatCents(centsOffset) };
  const { foreground, background } = TONES[isCurrent ? "primary" : (result?.tone ?? "neutral")];
  return (
    <Touchable
      aria-label={result ? `${name}, ${t(result.name)}, ${result.text}` : name}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[background] }, isCurrent && styles.current]}
    >
      <AppText variant="label" isCompact>
        {name}
      </AppText>
      <Icon
        name={isCurrent ? "mic" : (result?.icon ?? "ellipse-outline")}
        size={17}
        color={foreground}
      />
      <AppText variant="micro" color={foreground} isCompact>
        {isCurrent ? t("now") : (result?.text ?? "–")}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    tile: {
      width: MIN_TARGET_SIZE,
      marginRight: SPACING.xs,
      alignItems: "center",
      gap: SPACING.xs,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.key,
    },
    current: { backgroundColor: colors.surface, boxShadow: `inset 0 0 0 1.5px ${colors.primary}` },
  }),
);
