import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

type ButtonRowProps = { children: ReactNode };

/** Buttons side by side, which wrap when their labels need the room. */
export default function ButtonRow({ children }: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1 },
});
