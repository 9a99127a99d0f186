import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import Icon from "@/components/common/Icon";
import type { HarmonyReport } from "@/music/harmony/checker";

const HEADLINE_RULES = [
  "parallelFifths",
  "parallelOctaves",
  "wrongDoubling",
  "voiceRange",
  "voiceCrossing",
] as const;

type PassedRulesProps = { report: HarmonyReport };

/** The main rules that the answer keeps. An answer with no correct chord has kept none. */
export default function PassedRules({ report }: PassedRulesProps): ReactNode {
  const { t } = useTranslation("exercises");
  const passedRules = HEADLINE_RULES.filter((rule) =>
    report.errors.every((error) => error.rule !== rule),
  );
  if (passedRules.length === 0 || report.correctSlotCount === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {passedRules.map((rule) => (
        <View key={rule} style={styles.rule}>
          <Icon name="checkmark-circle" size={18} color="brand" />
          <AppText variant="footnote" color="textSecondary" style={styles.label}>
            {t(`result.passed.${rule}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", columnGap: 0 },
  rule: { width: "50%", flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flex: 1 },
});
