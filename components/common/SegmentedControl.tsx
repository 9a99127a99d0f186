import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, RADII, SPACING } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";

import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

export type Option<Value> = { value: Value; label: string; icon?: IconName };

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "textPrimary" : "textMuted";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              option.icon && styles.iconSegment,
              isSelected && styles.selected,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText
              variant={option.icon ? "micro" : "label"}
              color={color}
              isCompact
              style={!option.icon && styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      borderRadius: RADII.control,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: MIN_TARGET_SIZE,
      minHeight: MIN_TARGET_SIZE,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: SPACING.sm,
      borderRadius: RADII.control,
      borderWidth: 2,
      borderColor: colors.surfaceMuted,
    },
    iconSegment: { paddingHorizontal: 0 },
    selected: { backgroundColor: colors.selectedSegment },
    label: { fontSize: 13 },
  }),
);
