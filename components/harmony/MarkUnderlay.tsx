import type { ReactNode } from "react";

import Highlight from "@/components/score/Highlight";
import { TONES } from "@/constants/colors";
import type { EngravedSystem } from "@/music/engraving/system/types";

import { placeMarks } from "./markLayout";
import type { ScoreMark } from "./scoreMark";

type MarkUnderlayProps = { system: EngravedSystem; marks: readonly ScoreMark[] };

/** The tinted areas behind marked notes. Earlier marks are drawn on top. */
export default function MarkUnderlay({ system, marks }: MarkUnderlayProps): ReactNode {
  return placeMarks(system, marks)
    .reverse()
    .map(({ mark, bounds }) => (
      <Highlight key={mark.number} bounds={bounds} color={TONES[mark.tone].background} />
    ));
}
