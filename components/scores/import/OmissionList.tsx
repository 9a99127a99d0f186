import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import Icon from "@/components/common/Icon";
import { SPACING } from "@/constants/theme";
import type { Omission } from "@/music/formats/musicxml/omissions";

type OmissionListProps = { omissions: readonly Omission[] };

export default function OmissionList({ omissions }: OmissionListProps): ReactNode {
  const { t } = useTranslation("scoreFiles");
  return (
    <Card role="list">
      {omissions.map((omission) => (
        <View key={omission} role="listitem" style={styles.row}>
          <Icon name="remove-circle-outline" color="warning" />
          <AppText style={styles.label}>{t(`omissions.${omission}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  label: { flex: 1 },
});
