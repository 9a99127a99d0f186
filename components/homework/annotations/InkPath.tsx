import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { useTheme } from "@/context/ThemeContext";
import { formatInkPath, INK_THICKNESS } from "@/music/annotations/geometry";
import type { ManualAnnotation } from "@/music/annotations/model";
import { toPathUnits } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";

const DASH_LENGTH = 0.4;

type InkPathProps = {
  system: EngravedSystem;
  annotations: readonly ManualAnnotation[];
  /** Dashed amber instead of solid red. */
  isSuggestion?: boolean;
};

export default function InkPath({ system, annotations, isSuggestion }: InkPathProps): ReactNode {
  const { colors } = useTheme();
  const path = formatInkPath(system, annotations);
  if (path === "") {
    return null;
  }
  return (
    <Path
      testID={isSuggestion ? "suggestion-ink" : "annotation-ink"}
      d={path}
      fill="none"
      stroke={isSuggestion ? colors.warning : colors.danger}
      strokeWidth={toPathUnits(INK_THICKNESS)}
      strokeDasharray={isSuggestion ? [toPathUnits(DASH_LENGTH)] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
