import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/colors";
import {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from "@/constants/typography";
import { useTheme } from "@/context/ThemeContext";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For a label in a control of fixed size: one line, with limited system scaling. */
  isCompact?: boolean;
};

export default function AppText({
  variant = "body",
  color = "textPrimary",
  isCentered,
  isCompact,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(isCompact && { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE })}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
