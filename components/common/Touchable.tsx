import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` with the button role and the app's pressed and disabled looks. */
export default function Touchable({
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
