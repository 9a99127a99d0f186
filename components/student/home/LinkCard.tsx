import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import Icon, { type IconName } from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import { SPACING } from "@/constants/theme";

type LinkCardProps = { label: string; icon: IconName; badge?: ReactNode; onPress: () => void };

export default function LinkCard({ label, icon, badge, onPress }: LinkCardProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.cell}>
      <Card isFlush style={styles.card}>
        <Icon name={icon} size={24} color="primary" />
        <AppText variant="pill" isCompact>
          {label}
        </AppText>
        <View style={styles.badge}>{badge}</View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  card: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.md },
  badge: { position: "absolute", top: SPACING.xs, left: "50%", marginLeft: SPACING.sm },
});
