import type { ReactNode } from "react";

import type { ColorName } from "@/constants/colors";
import type { Point } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";
import type { ScorePosition, VoiceAddress } from "@/music/score/model";

/** How a screen colours, marks and reacts to the systems of a score. */
export interface SystemDecorations {
  /** Keep the two colour functions stable: a new one redraws every visible system. */
  getVoiceColor?: (voice: VoiceAddress) => ColorName | undefined;
  /** Takes precedence over the voice's colour. */
  getEventColor?: (position: ScorePosition) => ColorName | undefined;
  /** SVG elements behind and in front of the notes, in path units. */
  renderUnderlay?: (system: EngravedSystem) => ReactNode;
  renderOverlay?: (system: EngravedSystem) => ReactNode;
  /** Views over a system, which it positions in points. */
  renderControls?: (system: EngravedSystem, pointsPerSpace: number) => ReactNode;
  /** `point` is in the system's staff spaces. */
  onTap?: (system: EngravedSystem, point: Point) => void;
  onLongPress?: (system: EngravedSystem, point: Point) => void;
}
