import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import InputPanel from "@/components/editor/InputPanel";
import KeyRow from "@/components/editor/KeyRow";
import PanelKey from "@/components/editor/PanelKey";
import PianoKeyboard from "@/components/editor/PianoKeyboard";
import VoiceSelector from "@/components/editor/VoiceSelector";
import type { PartWritingEntry } from "@/hooks/exercises/usePartWritingEntry";
import { getItem } from "@/music/arrays";
import { GLYPHS } from "@/music/engraving/glyphs";
import { getAnchorMidiNumber } from "@/music/exercises/partWriting/entry";
import { VOICE_RANGES, VOICES } from "@/music/harmony/voices";

type EntryPanelProps = { entry: PartWritingEntry };

export default function EntryPanel({ entry }: EntryPanelProps): ReactNode {
  const { t } = useTranslation("notation");
  const { task, caret } = entry.state;
  return (
    <InputPanel>
      <KeyRow>
        <VoiceSelector
          selectedIndex={VOICES.indexOf(caret.voice)}
          lockedIndex={task.givenVoice && VOICES.indexOf(task.givenVoice.voice)}
          onSelect={(index) => entry.moveCaret({ voice: getItem(VOICES, index) })}
        />
      </KeyRow>
      <KeyRow>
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
        <PanelKey label={t("delete")} symbol="backspace-outline" onPress={entry.deleteNote} />
      </KeyRow>
      <PianoKeyboard
        anchorMidiNumber={getAnchorMidiNumber(entry.state)}
        range={VOICE_RANGES[caret.voice]}
        onKeyPress={entry.enterNote}
      />
    </InputPanel>
  );
}
