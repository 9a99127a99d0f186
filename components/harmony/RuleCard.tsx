import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import StatusPill from "@/components/common/StatusPill";
import { SPACING } from "@/constants/theme";
import { useLocale } from "@/hooks/useLocale";
import { isAdvice, type Violation } from "@/music/harmony/violation";
import { describeViolation } from "@/utils/violationText";

import MarkNumber from "./MarkNumber";
import type { ScoreMark } from "./scoreMark";

type RuleCardProps = { violation: Violation; mark: ScoreMark; location: string };

export default function RuleCard({ violation, mark, location }: RuleCardProps): ReactNode {
  const { t } = useTranslation("harmony");
  const { noteNaming } = useLocale();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.title}>
          <MarkNumber mark={mark} />
          <AppText role="heading" variant="headline" style={styles.titleText}>
            {t(`rules.${violation.rule}.title`)}
          </AppText>
        </View>
        <StatusPill label={location} tone={mark.tone} />
      </View>
      <AppText color="textSecondary">{describeViolation(violation, t, noteNaming)}</AppText>
      {isAdvice(violation) && (
        <AppText variant="pill" color="warning">
          {t("advice")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  title: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  titleText: { flexShrink: 1 },
});
