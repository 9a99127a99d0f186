import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type RunnerStatusProps = { position: string; detail: string; children: ReactNode };

/** The row above the input panel: where the student is, what is entered there, and controls. */
export default function RunnerStatus({ position, detail, children }: RunnerStatusProps): ReactNode {
  useAnnouncement(`${detail}, ${position}`);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="label" isCompact>
          {position}
        </AppText>
        <AppText variant="caption" color="textMuted" isCompact>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
