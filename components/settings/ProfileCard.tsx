import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Avatar from "@/components/common/Avatar";
import Card from "@/components/common/Card";
import { SPACING } from "@/constants/theme";
import { useAccount } from "@/context/SessionContext";

export default function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, role, classes } = useAccount().user;
  const details = [
    t(`roles.${role}`),
    ...classes.map(({ name }) => name),
    classes[0]?.schoolYear.replace("-", "–"),
  ];
  return (
    <Card style={styles.card}>
      <Avatar name={displayName} size={48} />
      <View style={styles.text}>
        <AppText variant="title2">{displayName}</AppText>
        <AppText variant="caption" color="textMuted">
          {details.filter(Boolean).join(" · ")}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
