import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { FONT_FAMILIES } from "@/constants/typography";
import { createStyleHook } from "@/context/ThemeContext";
import { selectIsOnline } from "@/store/connectivity";
import { useAppSelector } from "@/store/hooks";

import AppText from "./AppText";
import Icon from "./Icon";

type OfflineBannerProps = {
  /** The screen's main query. The banner also shows while that query's cached data is stale. */
  query?: { isError: boolean; currentData?: unknown };
  /** Replaces the default sentence after "You are offline". */
  hint?: string;
};

/** Goes under the app bar. Renders nothing while the phone is online and the data is fresh. */
export default function OfflineBanner({ query, hint }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const isStale = query?.isError && query.currentData !== undefined;
  if (isOnline && !isStale) {
    return null;
  }
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <AppText variant="footnote" color="warning" style={styles.text}>
        <AppText variant="footnote" color="warning" style={styles.title}>
          {t(isOnline ? "unreachable" : "offline")}
        </AppText>
        {`. ${isOnline ? t("unreachableHint") : (hint ?? t("offlineHint"))}`}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    banner: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      marginBottom: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 10,
      backgroundColor: colors.warningSubtle,
    },
    text: { flex: 1 },
    title: { fontFamily: FONT_FAMILIES.sansSemibold },
  }),
);
