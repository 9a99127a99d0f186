import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import InputModeSwitch from "@/components/input/InputModeSwitch";
import NoteInputSurface from "@/components/input/NoteInputSurface";
import { getItem } from "@/music/arrays";
import {
  enterRest,
  ENTRY_VALUES,
  tieNote,
  toggleChordMode,
  toggleDots,
} from "@/music/editing/editorSession";
import { getKeyAt, getMiddleLinePitch } from "@/music/editing/entryPitch";
import { deleteSelection } from "@/music/editing/noteEntry";
import { getVoiceChoice, selectVoice } from "@/music/editing/voiceChoice";
import { VOICE_RANGES, VOICES } from "@/music/harmony/voices";
import { getMidiNumber } from "@/music/theory/pitch";

import { KEY_DRAWINGS } from "../keyDrawings";
import KeyRow from "../KeyRow";
import PanelKey from "../PanelKey";
import type { PanelProps } from "../types";
import VoiceSelector from "../VoiceSelector";
import AccidentalKey from "./AccidentalKey";
import CaretKeys from "./CaretKeys";
import ValueKey from "./ValueKey";

const PIANO_HEIGHT = 91;
/** The thirty-second note is in the second panel. */
const COMMON_VALUES = ENTRY_VALUES.slice(0, -1);
/** Centres the piano on the octave from middle C in the treble clef. */
const PIANO_CENTER_OFFSET_SEMITONES = -5;

export default function NotesPanel({ editor, onSelectPanel }: PanelProps): ReactNode {
  const { t } = useTranslation(["editor", "notation"]);
  const { session, state, runCommand, applyEdit, input } = editor;
  const { duration, isChordMode } = session;
  const { selectedIndex, isChoral } = getVoiceChoice(state.score, state.caret);
  const range = isChoral ? VOICE_RANGES[getItem(VOICES, selectedIndex)] : undefined;
  const anchorMidiNumber = range
    ? Math.round((getMidiNumber(range.lowest) + getMidiNumber(range.highest)) / 2)
    : getMidiNumber(getMiddleLinePitch(state)) + PIANO_CENTER_OFFSET_SEMITONES;

  return (
    <>
      <KeyRow
        pinnedKey={
          <PanelKey
            label={t("keys.analysis")}
            symbol={KEY_DRAWINGS.analysis}
            onPress={() => onSelectPanel("analysis")}
          />
        }
      >
        <VoiceSelector
          selectedIndex={selectedIndex}
          isNumbered={!isChoral}
          onSelect={(index) => applyEdit((current) => selectVoice(current, index))}
        />
        <InputModeSwitch input={input} />
      </KeyRow>
      <KeyRow
        pinnedKey={
          <PanelKey
            label={t("keys.rest")}
            caption={t("keys.rest")}
            symbol={KEY_DRAWINGS.rest}
            onPress={() => runCommand(enterRest)}
          />
        }
      >
        {COMMON_VALUES.map((value) => (
          <ValueKey
            key={value}
            value={value}
            selectedValue={duration.value}
            runCommand={runCommand}
          />
        ))}
        <PanelKey
          label={t("keys.dot")}
          caption={t("keys.dot")}
          symbol={KEY_DRAWINGS.dot}
          isSelected={duration.dotCount === 1}
          onPress={() => runCommand(toggleDots(1))}
        />
        <PanelKey
          label={t("keys.tie")}
          caption={t("keys.tie")}
          symbol={KEY_DRAWINGS.tie}
          onPress={() => runCommand(tieNote)}
        />
      </KeyRow>
      <KeyRow
        pinnedKey={
          <PanelKey
            label={t("notation:delete")}
            symbol="backspace-outline"
            onPress={() => applyEdit(deleteSelection)}
          />
        }
      >
        <AccidentalKey label={t("notation:flat")} alter={-1} applyEdit={applyEdit} />
        <AccidentalKey label={t("notation:natural")} alter={0} applyEdit={applyEdit} />
        <AccidentalKey label={t("notation:sharp")} alter={1} applyEdit={applyEdit} />
        <PanelKey
          label={t("keys.chord")}
          caption={t("keys.chord")}
          symbol={KEY_DRAWINGS.chord}
          isSelected={isChordMode}
          onPress={() => runCommand(toggleChordMode)}
        />
        <PanelKey
          label={t("keys.more")}
          caption={t("keys.more")}
          symbol="options-outline"
          onPress={() => onSelectPanel("more")}
        />
        <CaretKeys applyEdit={applyEdit} />
      </KeyRow>
      <NoteInputSurface
        input={input}
        spellingKey={getKeyAt(state.score, state.caret)}
        anchorMidiNumber={anchorMidiNumber}
        range={range}
        height={PIANO_HEIGHT}
      />
    </>
  );
}
