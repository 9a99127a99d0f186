import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";

type TaskPromptProps = { task: string; instructions: string | undefined; action?: ReactNode };

export default function TaskPrompt({ task, instructions, action }: TaskPromptProps): ReactNode {
  return (
    <View style={styles.prompt}>
      <View style={styles.text}>
        <AppText variant="button">{task}</AppText>
        {instructions ? <AppText color="textSecondary">{instructions}</AppText> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
