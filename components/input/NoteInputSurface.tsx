import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import Card from "@/components/common/Card";
import PianoKeyboard from "@/components/editor/PianoKeyboard";
import { SPACING } from "@/constants/theme";
import type { NoteInput } from "@/hooks/input/useNoteInput";
import type { Key } from "@/music/theory/key";

import MidiSurface from "./MidiSurface";
import PianoSurface from "./PianoSurface";
import VoiceSurface from "./VoiceSurface";

const DEFAULT_HEIGHT = 116;

type NoteInputSurfaceProps = Omit<ComponentProps<typeof PianoKeyboard>, "onKeyPress"> & {
  input: NoteInput;
  /** Names the detected notes. */
  spellingKey?: Key;
};

/** The bottom of an input panel: the on-screen piano, or what the selected mode hears. */
export default function NoteInputSurface({
  input,
  spellingKey,
  height = DEFAULT_HEIGHT,
  ...keyboardProps
}: NoteInputSurfaceProps): ReactNode {
  if (input.mode === "keys") {
    return (
      <PianoKeyboard
        {...keyboardProps}
        height={height}
        onKeyPress={(midiNumber) => input.emitNotes([midiNumber])}
      />
    );
  }
  return (
    <Card style={[styles.card, { minHeight: height }]}>
      {input.mode === "midi" && <MidiSurface input={input} />}
      {input.mode === "voice" && <VoiceSurface input={input} spellingKey={spellingKey} />}
      {input.mode === "piano" && <PianoSurface input={input} spellingKey={spellingKey} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "center", gap: 6, paddingVertical: SPACING.sm },
});
