import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import type { IconName } from "@/components/common/Icon";
import IconTile from "@/components/common/IconTile";
import { SPACING } from "@/constants/theme";

type TopicCardProps = { icon: IconName; title: string; text: string; children?: ReactNode };

export default function TopicCard({ icon, title, text, children }: TopicCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <AppText role="heading" variant="headline" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{text}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
