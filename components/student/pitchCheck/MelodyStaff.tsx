import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import Card from "@/components/common/Card";
import Highlight from "@/components/score/Highlight";
import ScoreView from "@/components/score/ScoreView";
import type { ColorName } from "@/constants/colors";
import type { PitchCheck } from "@/hooks/usePitchCheck";
import { getItem } from "@/music/arrays";
import { isInTune } from "@/music/detection/voice/intonation";
import { findEngravedEvent } from "@/music/engraving/hitTesting";
import { STAFF_HEIGHT } from "@/music/engraving/metrics";
import type { EngravedSystem } from "@/music/engraving/system/types";
import { isSamePosition } from "@/music/score/events";
import type { ScorePosition } from "@/music/score/model";

const HIGHLIGHT_MARGIN = 1.4;

type MelodyStaffProps = { check: PitchCheck };

export default function MelodyStaff({
  check: { melody, notes, currentIndex },
}: MelodyStaffProps): ReactNode {
  const currentPosition = notes[currentIndex]?.position;

  function getEventColor(position: ScorePosition): ColorName | undefined {
    const centsOffset = notes.find((note) => isSamePosition(note.position, position))?.centsOffset;
    if (centsOffset === undefined) {
      return undefined;
    }
    return isInTune(centsOffset) ? "primary" : "danger";
  }

  function renderHighlight(system: EngravedSystem): ReactNode {
    const event = currentPosition && findEngravedEvent(system, currentPosition);
    if (!event) {
      return null;
    }
    const top = getItem(system.staffTops, 0) - HIGHLIGHT_MARGIN;
    const bottom = top + STAFF_HEIGHT + 2 * HIGHLIGHT_MARGIN;
    return (
      <Highlight
        bounds={{
          left: event.x - HIGHLIGHT_MARGIN,
          right: event.x + HIGHLIGHT_MARGIN,
          top,
          bottom,
        }}
        color="brand"
        opacity={0.2}
      />
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <ScoreView
        score={melody}
        staffSpace={7.6}
        focus={currentPosition}
        getEventColor={getEventColor}
        renderUnderlay={renderHighlight}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { height: 100, paddingVertical: 7 } });
