import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Touchable from "@/components/common/Touchable";
import { EXERCISE_FAMILIES } from "@/constants/exercises";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import type { ExerciseFamily } from "@/types/resources";

import FamilyIcon from "./FamilyIcon";

type FamilyTabsProps = {
  selectedFamily: ExerciseFamily;
  onSelect: (family: ExerciseFamily) => void;
};

export default function FamilyTabs({ selectedFamily, onSelect }: FamilyTabsProps): ReactNode {
  const { t } = useTranslation("exercises");
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ScrollView
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {EXERCISE_FAMILIES.map((family) => {
          const isSelected = family === selectedFamily;
          const selectedStyle = isSelected && {
            backgroundColor: colors[family],
            borderColor: colors[family],
          };
          return (
            <Touchable
              key={family}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(family)}
              style={styles.tab}
            >
              <View style={[styles.tile, selectedStyle]}>
                <FamilyIcon family={family} color={isSelected ? "surface" : family} />
              </View>
              <AppText variant="micro" color={isSelected ? family : "textMuted"} isCompact>
                {t(`families.${family}.short`)}
              </AppText>
              <View style={[styles.indicator, selectedStyle]} />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    container: { marginBottom: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
    tabs: { flexGrow: 1, justifyContent: "center", gap: SPACING.xs, paddingHorizontal: SPACING.md },
    tab: { flexGrow: 1, maxWidth: 96, alignItems: "center", gap: 5, paddingTop: SPACING.xs },
    tile: {
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    indicator: { width: 36, height: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  }),
);
