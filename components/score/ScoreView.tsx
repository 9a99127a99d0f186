import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useMeasuredWidth } from "@/hooks/useMeasuredWidth";

import SystemList, { type SystemListProps } from "./SystemList";

type ScoreViewProps = Omit<SystemListProps, "width">;

/** A scrolling score that fills its parent. */
export default function ScoreView(props: ScoreViewProps): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();
  return (
    <View onLayout={handleLayout} style={styles.container}>
      {width !== undefined && <SystemList {...props} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, marginHorizontal: SPACING.md } });
