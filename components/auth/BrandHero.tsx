import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "@/components/common/AppText";
import Hero from "@/components/common/Hero";
import ScoreThumbnail from "@/components/score/ScoreThumbnail";
import { RADII, SPACING } from "@/constants/theme";
import { createBuiltInMelody } from "@/music/pitchCheck/builtInMelodies";

import Logo from "./Logo";

/** On a shorter screen the melody gives its room to the form. */
const MELODY_MIN_WINDOW_HEIGHT = 740;
const MELODY = createBuiltInMelody("melody", "");

export default function BrandHero(): ReactNode {
  const { t } = useTranslation(["common", "auth"]);
  const hasMelody = useWindowDimensions().height >= MELODY_MIN_WINDOW_HEIGHT;
  return (
    <Hero style={styles.hero}>
      <Logo size={hasMelody ? 68 : 48} />
      <View>
        <AppText variant={hasMelody ? "display" : "title1"} color="onHero" isCentered isCompact>
          {t("appName")}
        </AppText>
        <AppText color="onHeroMuted" isCentered>
          {t("auth:tagline")}
        </AppText>
      </View>
      {hasMelody && (
        <View style={styles.melody}>
          <ScoreThumbnail score={MELODY} height={84} staffSpace={8.5} inkColor="onHeroMuted" />
        </View>
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: RADII.hero + SPACING.md,
  },
  melody: { width: "100%", maxWidth: 420, opacity: 0.45 },
});
