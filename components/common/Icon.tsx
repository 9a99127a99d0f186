import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/context/ThemeContext";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export default function Icon({ name, size = 20, color = "textPrimary" }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
