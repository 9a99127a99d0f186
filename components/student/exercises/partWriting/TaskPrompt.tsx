import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import type { PartWritingPrompt } from "@/types/resources";

type TaskPromptProps = { prompt: PartWritingPrompt; instructions: string };

export default function TaskPrompt({ prompt, instructions }: TaskPromptProps): ReactNode {
  const { t } = useTranslation("exercises");
  return (
    <View style={styles.prompt}>
      <AppText variant="button">{t(`tasks.${prompt.promptType}`)}</AppText>
      <AppText color="textSecondary">{instructions}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 2, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
