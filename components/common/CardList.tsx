import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStyleHook } from "@/context/ThemeContext";

import Card from "./Card";

type CardListProps = { children: ReactNode };

/** A card whose children are separated by lines. */
export default function CardList({ children }: CardListProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({ separated: { borderTopWidth: 1, borderTopColor: colors.border } }),
);
