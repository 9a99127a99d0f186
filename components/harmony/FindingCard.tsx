import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import StatusPill from "@/components/common/StatusPill";
import { SPACING } from "@/constants/theme";

import MarkNumber from "./MarkNumber";
import type { ScoreMark } from "./scoreMark";

type FindingCardProps = {
  title: string;
  mark: Pick<ScoreMark, "number" | "tone">;
  location?: string;
  children: ReactNode;
};

export default function FindingCard({
  title,
  mark,
  location,
  children,
}: FindingCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.title}>
          <MarkNumber mark={mark} />
          <AppText role="heading" variant="headline" style={styles.titleText}>
            {title}
          </AppText>
        </View>
        {location ? <StatusPill label={location} tone={mark.tone} /> : null}
      </View>
      {children}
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
