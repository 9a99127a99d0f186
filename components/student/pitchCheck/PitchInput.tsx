import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import ScoreRing from "@/components/common/ScoreRing";
import KeyRow from "@/components/editor/KeyRow";
import InputModeSwitch from "@/components/input/InputModeSwitch";
import MicrophoneDenied from "@/components/input/MicrophoneDenied";
import NoteInputSurface from "@/components/input/NoteInputSurface";
import type { NoteInput } from "@/hooks/input/useNoteInput";
import type { PitchDetection } from "@/hooks/input/usePitchDetection";
import type { PitchCheck } from "@/hooks/usePitchCheck";
import { isInTune } from "@/music/detection/voice/intonation";
import { computeScore } from "@/music/exercises/scoring";

import PitchReading from "./PitchReading";

type PitchInputProps = { check: PitchCheck; detection: PitchDetection; input: NoteInput };

/** The middle of the screen: the meter, another way to answer, or the final count. */
export default function PitchInput({
  check: { notes, currentIndex, lastSung },
  detection,
  input,
}: PitchInputProps): ReactNode {
  const { t } = useTranslation("pitchCheck");
  const target = notes[currentIndex];
  if (!target) {
    const count = notes.filter((note) => isInTune(note.centsOffset ?? Infinity)).length;
    const summary = t("finished", { count, total: notes.length });
    return (
      <Card isFlush>
        <ListRow
          title={t("finishedTitle")}
          subtitle={summary}
          leading={
            <ScoreRing
              score={computeScore(count, notes.length - count)}
              label={summary}
              size="large"
            />
          }
        />
      </Card>
    );
  }
  if (input.mode !== "voice") {
    return (
      <>
        <KeyRow>
          <InputModeSwitch input={input} />
        </KeyRow>
        <NoteInputSurface input={input} anchorMidiNumber={target.midiNumber} />
      </>
    );
  }
  if (detection.status === "denied") {
    return (
      <Card>
        <MicrophoneDenied input={input} />
      </Card>
    );
  }
  return <PitchReading detection={detection} nextTarget={target} lastSung={lastSung} />;
}
