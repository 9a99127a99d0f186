import { memo, type ReactNode } from "react";
import { Path, Text } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/context/ThemeContext";
import { toPathUnits } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";

import type { SystemDecorations } from "./types";

type SystemInkProps = Pick<SystemDecorations, "getVoiceColor" | "getEventColor"> & {
  system: EngravedSystem;
  /** Draws the staff lines too in this colour. */
  inkColor?: ColorName;
};

/** The notation of one system, merged into one path per colour. */
function SystemInk({ system, inkColor, getVoiceColor, getEventColor }: SystemInkProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = inkColor ?? "textPrimary";
  const pathsByColor = new Map<ColorName, string>([[defaultColor, system.symbolsPath]]);
  const addPath = (path: string, color: ColorName): void => {
    pathsByColor.set(color, (pathsByColor.get(color) ?? "") + path);
  };
  system.voices.forEach((voice) => addPath(voice.path, getVoiceColor?.(voice) ?? defaultColor));
  system.events.forEach((event) =>
    addPath(event.path, getEventColor?.(event) ?? getVoiceColor?.(event) ?? defaultColor),
  );

  return (
    <>
      <Path d={system.staffLinesPath} fill={colors[inkColor ?? "borderStrong"]} />
      {[...pathsByColor].map(
        ([color, path]) => path !== "" && <Path key={color} d={path} fill={colors[color]} />,
      )}
      {system.labelsPath !== "" && <Path d={system.labelsPath} fill={colors[defaultColor]} />}
      {system.textRuns.map((run, index) => (
        <Text
          key={index}
          x={toPathUnits(run.x)}
          y={toPathUnits(run.y)}
          fontSize={toPathUnits(run.fontSize)}
          fontFamily={FONT_FAMILIES.serifItalic}
          fill={colors[inkColor ?? "textSecondary"]}
        >
          {run.text}
        </Text>
      ))}
    </>
  );
}

export default memo(SystemInk);
