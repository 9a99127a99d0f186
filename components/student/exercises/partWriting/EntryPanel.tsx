import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import InputPanel from "@/components/editor/InputPanel";
import KeyRow from "@/components/editor/KeyRow";
import PanelKey from "@/components/editor/PanelKey";
import VoiceSelector from "@/components/editor/VoiceSelector";
import InputModeSwitch from "@/components/input/InputModeSwitch";
import NoteInputSurface from "@/components/input/NoteInputSurface";
import { useExerciseNoteInput } from "@/hooks/exercises/useExerciseNoteInput";
import type { PartWritingEntry } from "@/hooks/exercises/usePartWritingEntry";
import { useRunnerLayout } from "@/hooks/exercises/useRunnerLayout";
import type { NoteInputMode } from "@/hooks/input/useNoteInput";
import { getItem } from "@/music/arrays";
import { GLYPHS } from "@/music/engraving/glyphs";
import { getAnchorMidiNumber } from "@/music/exercises/partWriting/entry";
import { VOICE_RANGES, VOICES } from "@/music/harmony/voices";
import type { Exercise } from "@/types/resources";

type EntryPanelProps = { entry: PartWritingEntry; inputModes: Exercise["inputModes"] };

export default function EntryPanel({ entry, inputModes }: EntryPanelProps): ReactNode {
  const { t } = useTranslation(["notation", "exercises"]);
  const { task, caret } = entry.state;
  const { pianoHeight } = useRunnerLayout();
  const input = useExerciseNoteInput(inputModes, entry.enterNotes);

  function selectMode(mode: NoteInputMode): void {
    input.setMode(mode);
    if (mode === "voice") {
      entry.setOrder("byVoice");
    }
  }

  return (
    <InputPanel>
      <KeyRow>
        <VoiceSelector
          selectedIndex={VOICES.indexOf(caret.voice)}
          lockedIndex={task.givenVoice && VOICES.indexOf(task.givenVoice.voice)}
          onSelect={(index) => entry.moveCaret({ voice: getItem(VOICES, index) })}
        />
        <InputModeSwitch input={{ ...input, setMode: selectMode }} />
      </KeyRow>
      <KeyRow
        pinnedKey={
          <PanelKey label={t("delete")} symbol="backspace-outline" onPress={entry.deleteNote} />
        }
      >
        {input.isMicrophoneMode ? (
          <>
            <PanelKey
              label={t("exercises:runner.octaveDown")}
              symbol="arrow-down"
              onPress={() => entry.shiftOctave(-1)}
            />
            <PanelKey
              label={t("exercises:runner.octaveUp")}
              symbol="arrow-up"
              onPress={() => entry.shiftOctave(1)}
            />
          </>
        ) : (
          <>
            <PanelKey
              label={t("flat")}
              symbol={[GLYPHS.accidentalFlat]}
              onPress={() => entry.alterNote(-1)}
            />
            <PanelKey
              label={t("natural")}
              symbol={[GLYPHS.accidentalNatural]}
              onPress={() => entry.alterNote(0)}
            />
            <PanelKey
              label={t("sharp")}
              symbol={[GLYPHS.accidentalSharp]}
              onPress={() => entry.alterNote(1)}
            />
          </>
        )}
        <PanelKey
          label={t("undo")}
          symbol="arrow-undo-outline"
          isDisabled={!entry.canUndo}
          onPress={entry.undoEdit}
        />
        <PanelKey
          label={t("redo")}
          symbol="arrow-redo-outline"
          isDisabled={!entry.canRedo}
          onPress={entry.redoEdit}
        />
        <PanelKey
          label={t("previous")}
          symbol="arrow-back"
          onPress={() => entry.moveCaret({ position: caret.position - 1 })}
        />
        <PanelKey
          label={t("next")}
          symbol="arrow-forward"
          onPress={() => entry.moveCaret({ position: caret.position + 1 })}
        />
      </KeyRow>
      <NoteInputSurface
        input={input}
        spellingKey={task.key}
        anchorMidiNumber={getAnchorMidiNumber(entry.state)}
        range={VOICE_RANGES[caret.voice]}
        height={pianoHeight}
      />
    </InputPanel>
  );
}
