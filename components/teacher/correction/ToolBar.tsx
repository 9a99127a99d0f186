import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import SegmentedControl from "@/components/common/SegmentedControl";
import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/theme";

const TOOL_ICONS = {
  scroll: "hand-left-outline",
  pen: "pencil-outline",
  circle: "ellipse-outline",
  text: "chatbox-outline",
  erase: "trash-outline",
  original: "eye-outline",
} as const;

export type CorrectionTool = keyof typeof TOOL_ICONS;

type ToolBarProps = { tool: CorrectionTool; onSelect: (tool: CorrectionTool) => void };

export default function ToolBar({ tool: selectedTool, onSelect }: ToolBarProps): ReactNode {
  const { t } = useTranslation("correction");
  const options = (Object.keys(TOOL_ICONS) as CorrectionTool[]).map((tool) => ({
    value: tool,
    label: t(`tools.${tool}`),
    icon: TOOL_ICONS[tool],
  }));
  return (
    <View style={styles.bar}>
      <SegmentedControl
        label={t("tools.label")}
        options={options}
        value={selectedTool}
        onChange={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
