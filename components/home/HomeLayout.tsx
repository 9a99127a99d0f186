import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import AppText from "@/components/common/AppText";
import Hero from "@/components/common/Hero";
import OfflineBanner from "@/components/common/OfflineBanner";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "@/constants/theme";
import { useAccount } from "@/context/SessionContext";
import { useTheme } from "@/context/ThemeContext";
import { useDayFormat } from "@/hooks/useDayFormat";
import { useListExercisesQuery } from "@/services/exercises.service";
import type { SchoolClock } from "@/utils/schoolTime";

const STAFF_PATH = [0, 8, 16, 24, 32]
  .map((offset) => `M0 ${150 + offset}c170 50 260 -50 390 -125`)
  .join("");
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

type HomeLayoutProps = {
  clock: SchoolClock;
  mainQuery: ComponentProps<typeof OfflineBanner>["query"];
  onRefresh: () => Promise<unknown>;
  heroItems: ReactNode;
  children: ReactNode;
};

export default function HomeLayout({
  clock,
  mainQuery,
  onRefresh,
  heroItems,
  children,
}: HomeLayoutProps): ReactNode {
  const { t } = useTranslation("home");
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { firstName } = useAccount().user;
  const formatDay = useDayFormat();
  // Not shown here: it caches the exercises for offline use even if their tab is never opened.
  useListExercisesQuery();

  const header = (
    <>
      <Hero style={styles.hero}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 390 190" preserveAspectRatio="none">
            <Path d={STAFF_PATH} fill="none" stroke={colors.onHero} strokeOpacity={0.1} />
          </Svg>
        </View>
        <View style={styles.heroContent}>
          <AppText variant="footnote" color="onHeroMuted">
            {formatDay(clock.day)}
          </AppText>
          <AppText role="heading" variant="title1" color="onHero">
            {t(`greetings.${getDayPeriod(clock.now)}`, { firstName })}
          </AppText>
          <View style={styles.heroItems}>{heroItems}</View>
        </View>
      </Hero>
      <OfflineBanner query={mainQuery} />
    </>
  );
  return (
    <Screen hasHero>
      <ScrollContent header={header} onRefresh={onRefresh}>
        {children}
      </ScrollContent>
      {/* Keeps the light status bar readable once the hero has scrolled away. */}
      <View style={[styles.statusBar, { height: top, backgroundColor: colors.heroStart }]} />
    </Screen>
  );
}

function getDayPeriod(now: Date): "morning" | "afternoon" | "evening" {
  if (now.getHours() < AFTERNOON_START_HOUR) {
    return "morning";
  }
  return now.getHours() < EVENING_START_HOUR ? "afternoon" : "evening";
}

const styles = StyleSheet.create({
  hero: {
    alignItems: "center",
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.hero,
    borderBottomRightRadius: RADII.hero,
    overflow: "hidden",
  },
  heroContent: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, padding: SPACING.lg, paddingTop: 0 },
  heroItems: { flexDirection: "row", gap: SPACING.sm, marginTop: SPACING.md },
  statusBar: { position: "absolute", top: 0, left: 0, right: 0 },
});
