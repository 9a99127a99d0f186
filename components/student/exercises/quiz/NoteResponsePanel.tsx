import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import KeyRow from "@/components/editor/KeyRow";
import PanelKey from "@/components/editor/PanelKey";
import InputModeSwitch from "@/components/input/InputModeSwitch";
import NoteInputSurface from "@/components/input/NoteInputSurface";
import { useExerciseNoteInput } from "@/hooks/exercises/useExerciseNoteInput";
import type { QuizEntry } from "@/hooks/exercises/useQuizEntry";
import { useRunnerLayout } from "@/hooks/exercises/useRunnerLayout";
import { useNotePlayer } from "@/hooks/playback/useNotePlayer";
import { useLocale } from "@/hooks/useLocale";
import { getAverageMidiNumber, getScoreKey } from "@/music/exercises/quiz/notation";
import { isPlayed } from "@/music/exercises/quiz/question";
import { formatPitchName } from "@/music/theory/noteNames";
import { getMidiNumber } from "@/music/theory/pitch";
import type { Exercise } from "@/types/resources";

type NoteResponsePanelProps = { entry: QuizEntry; inputModes: Exercise["inputModes"] };

/** Takes a played or sung response, which can be heard, replaced or cleared before it counts. */
export default function NoteResponsePanel({
  entry,
  inputModes,
}: NoteResponsePanelProps): ReactNode {
  const { t } = useTranslation("quiz");
  const { noteNaming } = useLocale();
  const { pianoHeight } = useRunnerLayout();
  const { playChords } = useNotePlayer();
  const input = useExerciseNoteInput(inputModes, entry.enterNotes);
  const { topic, score, passage, referencePitch } = entry.question;
  const playedNumbers = isPlayed(entry.response) ? entry.response.midiNumbers : [];

  function playReference(): void {
    if (referencePitch) {
      playChords([[getMidiNumber(referencePitch)]]);
    }
  }

  // Nobody needs absolute pitch: a named note sounds before any singing.
  const playInitialReference = useEffectEvent(playReference);
  const isSung = input.mode === "voice";
  useEffect(() => {
    if (isSung || topic === "melodyNote") {
      playInitialReference();
    }
  }, [isSung, topic]);

  return (
    <>
      <KeyRow
        pinnedKey={
          <PanelKey
            label={t("clearResponse")}
            symbol="backspace-outline"
            isDisabled={!entry.response}
            onPress={entry.clearResponse}
          />
        }
      >
        {referencePitch && (
          <Button
            label={t("reference", { note: formatPitchName(referencePitch, noteNaming) })}
            icon="volume-medium"
            variant="tonal"
            isCompact
            onPress={playReference}
          />
        )}
        <InputModeSwitch input={input} />
        <PanelKey
          label={t("hearResponse")}
          symbol="play-outline"
          isDisabled={playedNumbers.length === 0}
          onPress={() => playChords([playedNumbers])}
        />
      </KeyRow>
      <NoteInputSurface
        input={input}
        spellingKey={getScoreKey(score)}
        anchorMidiNumber={getAverageMidiNumber(score, passage?.start.measureIndex ?? 0)}
        height={pianoHeight}
      />
    </>
  );
}
