import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import IconButton from "@/components/common/IconButton";
import { APP_BAR_HEIGHT, SPACING } from "@/constants/theme";

type ChapterBarProps = {
  title: string;
  isRead: boolean;
  onToggleRead: () => void;
  onBack: () => void;
};

/** Quieter than `AppBar`, since the chapter's own title heads the page. */
export default function ChapterBar({
  title,
  isRead,
  onToggleRead,
  onBack,
}: ChapterBarProps): ReactNode {
  const { t } = useTranslation(["book", "common"]);
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label={t("common:back")} onPress={onBack} />
      <AppText variant="label" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      <Button
        label={t(isRead ? "read" : "markRead")}
        icon={isRead ? "checkmark-circle" : "checkmark-circle-outline"}
        variant={isRead ? "tonal" : "plain"}
        isCompact
        style={styles.action}
        onPress={onToggleRead}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: APP_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1 },
  action: { maxWidth: "50%" },
});
