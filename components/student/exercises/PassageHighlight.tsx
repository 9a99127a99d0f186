import type { ReactNode } from "react";

import Highlight from "@/components/score/Highlight";
import type { ColorName } from "@/constants/colors";
import { getItem, getLastItem } from "@/music/arrays";
import { STAFF_HEIGHT } from "@/music/engraving/metrics";
import type { EngravedSystem } from "@/music/engraving/system/types";
import { isInPassage } from "@/music/exercises/quiz/question";
import type { ScoreTime } from "@/music/score/model";

/** In staff spaces. */
const MARGIN = 1.4;

type PassageHighlightProps = {
  system: EngravedSystem;
  start?: ScoreTime;
  /** Exclusive. Without it, only the onset at `start` is highlighted. */
  end?: ScoreTime;
  color: ColorName;
};

/** A band across all staves, behind the notes of a passage that lie in `system`. */
export default function PassageHighlight({
  system,
  start,
  end,
  color,
}: PassageHighlightProps): ReactNode {
  const passage = start && { start, end: end ?? { ...start, offset: start.offset + 1 } };
  const events = passage ? system.events.filter((event) => isInPassage(event, passage)) : [];
  if (events.length === 0) {
    return null;
  }
  const xs = events.map(({ x }) => x);
  const ys = [
    getItem(system.staffTops, 0),
    getLastItem(system.staffTops) + STAFF_HEIGHT,
    ...events.flatMap(({ notes }) => notes.map(({ y }) => y)),
  ];
  const bounds = {
    left: Math.min(...xs) - MARGIN,
    right: Math.max(...xs) + MARGIN,
    top: Math.min(...ys) - MARGIN,
    bottom: Math.max(...ys) + MARGIN,
  };
  return <Highlight bounds={bounds} color={color} opacity={0.16} />;
}
