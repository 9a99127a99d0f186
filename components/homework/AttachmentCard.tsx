import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "@/components/common/Card";
import IconButton from "@/components/common/IconButton";

type AttachmentCardProps = { onRemove: () => void; children: ReactNode };

export default function AttachmentCard({ onRemove, children }: AttachmentCardProps): ReactNode {
  const { t } = useTranslation("homework");
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.content}>{children}</View>
      <IconButton icon="close" label={t("files.remove")} onPress={onRemove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1 },
});
