import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/theme";

import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** From this system text scale, the value and the trailing item go under the title. */
const STACKED_FONT_SCALE = 1.5;

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** The current value of a setting. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
};

export default function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const accessories = (
    <>
      {value ? <AppText color="textMuted">{value}</AppText> : null}
      {trailing}
    </>
  );
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="footnote" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
        {isStacked && <View style={styles.stacked}>{accessories}</View>}
      </View>
      {!isStacked && accessories}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
  stacked: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
});
