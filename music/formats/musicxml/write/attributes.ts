import type { PartContext } from "./context";
import { type Clef, isSameClef } from "../../../score/clef";
import { TICKS_PER_QUARTER } from "../../../score/duration";
import { getClefAt } from "../../../score/events";
import type { Measure } from "../../../score/model";
import type { PartStaves } from "../../../score/parts";
import { isSameTimeSignature, type TimeSignature } from "../../../score/timeSignature";
import type { Interval } from "../../../theory/interval";
import { getKeyFifths } from "../../../theory/key";
import { SEMITONES_PER_OCTAVE, STEPS_PER_OCTAVE } from "../../../theory/pitch";

/** Writes what differs from the end of the previous measure. */
export function writeAttributes(context: PartContext): string {
  const { measure, previous, part, ticksPerDivision } = context;
  const keys = writeKeys(measure, part);
  const keepsTime = previous && isSameTimeSignature(previous.timeSignature, measure.timeSignature);
  const content = [
    previous ? "" : `<divisions>${TICKS_PER_QUARTER / ticksPerDivision}</divisions>`,
    previous && writeKeys(previous, part) === keys ? "" : keys,
    keepsTime ? "" : writeTimeSignature(measure.timeSignature),
    !previous && part.staffCount > 1 ? `<staves>${part.staffCount}</staves>` : "",
    writeChangedClefs(context),
    !previous && part.transposition ? writeTransposition(part.transposition) : "",
  ].join("");
  return content && `<attributes>${content}</attributes>\n`;
}

export function writeClef({ sign, line, octaveChange }: Clef, staffNumber: number): string {
  const octave = octaveChange ? `<clef-octave-change>${octaveChange}</clef-octave-change>` : "";
  return `<clef number="${staffNumber}"><sign>${sign}</sign><line>${line}</line>${octave}</clef>`;
}

function writeChangedClefs({ measure, previous, part }: PartContext): string {
  return measure.staves
    .slice(part.start, part.end)
    .map(({ clef }, index) => {
      const previousStaff = previous?.staves[part.start + index];
      const isUnchanged = previousStaff && isSameClef(getClefAt(previousStaff, Infinity), clef);
      return isUnchanged ? "" : writeClef(clef, index + 1);
    })
    .join("");
}

function writeKeys(measure: Measure, part: PartStaves): string {
  const keys = measure.staves
    .slice(part.start, part.end)
    .map(({ key }) => `<fifths>${getKeyFifths(key)}</fifths><mode>${key.mode}</mode>`);
  return keys.every((key) => key === keys[0])
    ? `<key>${keys[0]}</key>`
    : keys.map((key, index) => `<key number="${index + 1}">${key}</key>`).join("");
}

function writeTimeSignature({ numerator, denominator, symbol }: TimeSignature): string {
  const content = `<beats>${numerator}</beats><beat-type>${denominator}</beat-type>`;
  return symbol ? `<time symbol="${symbol}">${content}</time>` : `<time>${content}</time>`;
}

function writeTransposition({ steps, semitones }: Interval): string {
  const octaves = Math.trunc(steps / STEPS_PER_OCTAVE);
  return (
    `<transpose><diatonic>${steps - octaves * STEPS_PER_OCTAVE}</diatonic>` +
    `<chromatic>${semitones - octaves * SEMITONES_PER_OCTAVE}</chromatic>` +
    `<octave-change>${octaves}</octave-change></transpose>`
  );
}
