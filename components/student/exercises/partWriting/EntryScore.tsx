import type { ReactElement, ReactNode } from "react";

import Caret from "@/components/editor/Caret";
import ScoreView from "@/components/score/ScoreView";
import { type ColorName, VOICE_COLORS } from "@/constants/colors";
import type { PartWritingEntry } from "@/hooks/exercises/usePartWritingEntry";
import { useRunnerLayout } from "@/hooks/exercises/useRunnerLayout";
import { getItem } from "@/music/arrays";
import { findNearestEvent } from "@/music/engraving/hitTesting";
import type { Point } from "@/music/engraving/shapes";
import type { EngravedSystem } from "@/music/engraving/system/types";
import {
  getScorePosition,
  getSlotAddress,
  getVoice,
} from "@/music/exercises/partWriting/taskScore";
import { VOICES } from "@/music/harmony/voices";
import type { ScoreTime, VoiceAddress } from "@/music/score/model";

import PassageHighlight from "../PassageHighlight";

type EntryScoreProps = {
  entry: PartWritingEntry;
  cursor: ScoreTime | undefined;
  header: ReactElement;
};

/** The grand staff being filled in: the given voice in ink, the student's voices in colour. */
export default function EntryScore({ entry, cursor, header }: EntryScoreProps): ReactNode {
  const { staffSpace } = useRunnerLayout();
  const { task, score, caret } = entry.state;
  const givenVoice = task.givenVoice?.voice;
  const caretPosition = getScorePosition(task, caret);
  const caretVoiceIndex = VOICES.indexOf(caret.voice);

  function getVoiceColor(address: VoiceAddress): ColorName | undefined {
    const voice = getVoice(address);
    return voice === givenVoice ? undefined : VOICE_COLORS[VOICES.indexOf(voice)];
  }

  function moveCaretToPoint(system: EngravedSystem, point: Point): void {
    const writableEvents = system.events.filter((event) => getVoice(event) !== givenVoice);
    const event = findNearestEvent(system, point, writableEvents);
    if (event) {
      entry.moveCaret(getSlotAddress(task, event));
    }
  }

  return (
    <ScoreView
      score={score}
      staffSpace={staffSpace}
      focus={caretPosition}
      header={header}
      getVoiceColor={getVoiceColor}
      renderUnderlay={(system) => (
        <>
          <PassageHighlight system={system} start={cursor} color="info" />
          <Caret
            system={system}
            position={caretPosition}
            voiceNumber={caretVoiceIndex + 1}
            color={getItem(VOICE_COLORS, caretVoiceIndex)}
          />
        </>
      )}
      onTap={moveCaretToPoint}
    />
  );
}
