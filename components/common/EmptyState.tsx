import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { GLYPHS } from "@/music/engraving/glyphs";
import { formatPath, placeGlyph } from "@/music/engraving/shapes";
import { drawStaffLines } from "@/music/engraving/system/frame";

import AppText from "./AppText";
import Card from "./Card";

// One measure of rest.
const STAFF_PATH = formatPath(drawStaffLines(0, 22, [0]));
const SYMBOLS_PATH = formatPath([
  placeGlyph(GLYPHS.gClef, 0.7, 3),
  placeGlyph(GLYPHS.restWhole, 12, 1),
]);

type EmptyStateProps = { title: string; hint?: string; children?: ReactNode };

export default function EmptyState({ title, hint, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Svg aria-hidden width={176} height={60} viewBox="0 -160 2200 750">
        <Path d={STAFF_PATH} fill={colors.borderStrong} />
        <Path d={SYMBOLS_PATH} fill={colors.primary} />
      </Svg>
      <AppText variant="title2" isCentered>
        {title}
      </AppText>
      {hint ? (
        <AppText color="textMuted" isCentered>
          {hint}
        </AppText>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: SPACING.xl },
  actions: { gap: SPACING.xs, marginTop: SPACING.sm },
});
