import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Touchable from "@/components/common/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";

type HeroFactProps = { label: string; value: string; leading: ReactNode; onPress?: () => void };

export default function HeroFact({ label, value, leading, onPress }: HeroFactProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="caption" color="onHeroMuted">
          {label}
        </AppText>
        <AppText variant="label" color="onHero">
          {value}
        </AppText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.fact}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.fact}>
      {content}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    fact: {
      flex: 1,
      minHeight: 54,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADII.card,
      backgroundColor: colors.heroSurface,
    },
    text: { flex: 1 },
  }),
);
