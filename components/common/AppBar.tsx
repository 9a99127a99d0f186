import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { APP_BAR_HEIGHT, SPACING } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";

import AppText from "./AppText";
import IconButton from "./IconButton";

type AppBarProps = {
  title: string;
  subtitle?: string;
  /** By default a title is large unless it has a subtitle. */
  isLarge?: boolean;
  /** The lines that a long title may take; by default one. */
  titleLineCount?: number;
  onBack?: () => void;
  onClose?: () => void;
  /** The trailing actions. */
  children?: ReactNode;
};

export default function AppBar({
  title,
  subtitle,
  isLarge,
  titleLineCount = 1,
  onBack,
  onClose,
  children,
}: AppBarProps): ReactNode {
  const { t } = useTranslation();
  const titleVariant = (isLarge ?? !subtitle) ? "title1" : "title2";
  const isTitleSmall = useIsNarrow() && titleVariant === "title2";
  return (
    <View style={[styles.bar, (onBack ?? onClose) && styles.withLeadingButton]}>
      {onBack && <IconButton icon="chevron-back" label={t("back")} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t("close")} onPress={onClose} />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={titleVariant}
          isCompact
          numberOfLines={titleLineCount}
          style={isTitleSmall && styles.smallTitle}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" isCompact>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: APP_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
  },
  withLeadingButton: { paddingLeft: SPACING.xs },
  titles: { flex: 1, marginRight: SPACING.sm, paddingVertical: SPACING.xs },
  smallTitle: { fontSize: 17, lineHeight: 22 },
  actions: { maxWidth: "70%", flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
