// Reads `<direction>` and `<sound>`: words, dynamics and tempo.
import { normalizeText } from "./text";
import type { ImportContext } from "./types";
import { findChild, getChildText, listChildren, type XmlElement } from "./xmlTree";
import { createDuration, NOTE_VALUES, TICKS_PER_QUARTER } from "../../../score/duration";
import type { Annotation } from "../../../score/model";
import type { Omission } from "../omissions";

export type AnnotationContent = Omit<Annotation, "offset" | "staffIndex">;

const TEMPO_RANGE = { min: 1, max: 2000 };
const JUMP_ATTRIBUTES = ["dacapo", "dalsegno", "tocoda"];
const DYNAMIC_WORDS_PATTERN = /^(poco |sempre |molto |più )*(cresc|decresc|dim)/i;

const DIRECTION_OMISSIONS = new Map<string, Omission>([
  ["wedge", "hairpins"],
  ["pedal", "pedalMarks"],
  ["octave-shift", "octaveLines"],
  ["segno", "jumps"],
  ["coda", "jumps"],
]);

export function readDirection(element: XmlElement, context: ImportContext): AnnotationContent[] {
  const contents: AnnotationContent[] = [];
  const words: string[] = [];
  let quartersPerMinute = readSoundTempo(findChild(element, "sound"), context);

  for (const child of listChildren(element, "direction-type").flatMap((type) => type.children)) {
    if (child.name === "words" || child.name === "rehearsal") {
      words.push(child.text);
    } else if (child.name === "dynamics") {
      contents.push({ kind: "dynamic", text: readDynamics(child) });
    } else if (child.name === "metronome" && readMetronome(child)) {
      quartersPerMinute ??= readMetronome(child);
    } else {
      context.omissions.add(DIRECTION_OMISSIONS.get(child.name) ?? "otherMarks");
    }
  }

  const text = normalizeText(words.join(" "), context);
  if (quartersPerMinute) {
    contents.push({ kind: "tempo", text, quartersPerMinute });
  } else if (text || (context.isNative && words.length > 0)) {
    contents.push({ kind: DYNAMIC_WORDS_PATTERN.test(text) ? "dynamic" : "text", text });
  }
  return contents;
}

export function readSound(element: XmlElement, context: ImportContext): AnnotationContent[] {
  const quartersPerMinute = readSoundTempo(element, context);
  return quartersPerMinute ? [{ kind: "tempo", text: "", quartersPerMinute }] : [];
}

export function readDynamics({ children }: XmlElement): string {
  return children.map(({ name, text }) => (name === "other-dynamics" ? text : name)).join("");
}

function readSoundTempo(sound: XmlElement | undefined, context: ImportContext): number | undefined {
  if (!sound) {
    return undefined;
  }
  if (JUMP_ATTRIBUTES.some((name) => sound.attributes[name])) {
    context.omissions.add("jumps");
  }
  return validateTempo(Number(sound.attributes.tempo));
}

function readMetronome(element: XmlElement): number | undefined {
  const value = NOTE_VALUES.find((name) => name === getChildText(element, "beat-unit"));
  const [beatsPerMinute] = /\d+(\.\d+)?/.exec(getChildText(element, "per-minute")) ?? [];
  if (!value) {
    return undefined;
  }
  const beat = createDuration(value, listChildren(element, "beat-unit-dot").length);
  return validateTempo((Number(beatsPerMinute) * beat.ticks) / TICKS_PER_QUARTER);
}

function validateTempo(quartersPerMinute: number): number | undefined {
  const isValid = quartersPerMinute >= TEMPO_RANGE.min && quartersPerMinute <= TEMPO_RANGE.max;
  return isValid ? quartersPerMinute : undefined;
}
