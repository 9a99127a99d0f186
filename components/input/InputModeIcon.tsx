import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import Icon from "@/components/common/Icon";
import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/context/ThemeContext";
import type { NoteInputMode } from "@/hooks/input/useNoteInput";

/** Ionicons has neither piano keys nor a MIDI socket. */
const DRAWINGS = {
  keys: { outline: "M3 4h18v16H3zM9 4v16M15 4v16", details: "M9 5v7M15 5v7" },
  midi: {
    outline: "M12 2.5a9.5 9.5 0 1 0 .01 0M10.5 21v-2h3v2",
    details: "M6.5 13h.01M8.2 8.8h.01M12 7h.01M15.8 8.8h.01M17.5 13h.01",
  },
};

type InputModeIconProps = { mode: NoteInputMode; color: ColorName; size?: number };

export default function InputModeIcon({ mode, color, size = 18 }: InputModeIconProps): ReactNode {
  const { colors } = useTheme();
  if (mode === "voice" || mode === "piano") {
    return (
      <Icon name={mode === "voice" ? "mic-outline" : "radio-outline"} size={size} color={color} />
    );
  }
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={colors[color]}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={DRAWINGS[mode].outline} strokeWidth={1.6} />
      <Path d={DRAWINGS[mode].details} strokeWidth={3} />
    </Svg>
  );
}
