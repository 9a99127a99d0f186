// Trains the note classifier of the piano recogniser on random chords, mixed from synthetic notes
// and from the app's piano samples. With --synthetic-only it hears no real piano.
import { writeFileSync } from "node:fs";
import path from "node:path";

import { getItem } from "@/music/arrays";
import { recognizeChord } from "@/music/detection/piano/chordRecognition";
import {
  activateUnit,
  type HiddenUnit,
  scoreFeatures,
} from "@/music/detection/piano/noteClassifier";
import { STANDARD_REFERENCE_HZ } from "@/music/theory/frequency";

import { drawBoolean, drawInteger, drawItem, drawNormal } from "./chordModel/random";
import { resampleNote } from "./chordModel/sampledPiano";
import { synthesizeAttack } from "./chordModel/syntheticChords";
import { synthesizeNote } from "./chordModel/syntheticPiano";
import { ROOT_DIRECTORY } from "./commands";

const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  "music/detection/piano/noteClassifier.generated.json",
);
const CHORD_COUNT = 40_000;
const VARIANTS_PER_KEY = 120;
const SAMPLED_NOTE_SHARE = process.argv.includes("--synthetic-only") ? 0 : 0.5;
const REFERENCE_ERROR_HZ = 2;
const UNIT_COUNT = 48;
const STEP_COUNT = 3_000_000;
const INITIAL_LEARNING_RATE = 0.012;
const WEIGHT_DECIMAL_COUNT = 3;

interface Example {
  readonly features: Float32Array;
  readonly isPlayed: boolean;
}

const noteCache = new Map<string, Float32Array>();

function drawNote(midiNumber: number): Float32Array {
  const key = `${midiNumber} ${drawInteger(1, VARIANTS_PER_KEY)}`;
  const createNote = drawBoolean(SAMPLED_NOTE_SHARE) ? resampleNote : synthesizeNote;
  const note = noteCache.get(key) ?? createNote(midiNumber);
  noteCache.set(key, note);
  return note;
}

function collectExamples(): Example[] {
  const examples: Example[] = [];
  for (let chordIndex = 0; chordIndex < CHORD_COUNT; chordIndex++) {
    const { attack, midiNumbers } = synthesizeAttack(drawNote);
    const referenceHz = STANDARD_REFERENCE_HZ + drawNormal(REFERENCE_ERROR_HZ);
    recognizeChord(attack, referenceHz, (features, midiNumber) => {
      const isPlayed = midiNumbers.includes(midiNumber);
      examples.push({ features: Float32Array.from(features), isPlayed });
      return isPlayed ? 1 : -1;
    });
  }
  return examples;
}

/** One step of stochastic gradient descent on the logistic loss. */
function learnExample(
  units: HiddenUnit[],
  { features, isPlayed }: Example,
  learningRate: number,
): void {
  const probability = 1 / (1 + Math.exp(-scoreFeatures(units, features)));
  const error = Number(isPlayed) - probability;
  if (Math.abs(error) < 0.001) {
    return;
  }
  for (const unit of units) {
    const activation = activateUnit(unit, features);
    if (activation > 0) {
      const step = learningRate * error * unit.outputWeight;
      for (let index = 0; index < features.length; index++) {
        unit.weights[index] = (unit.weights[index] ?? 0) + step * (features[index] ?? 0);
      }
      unit.bias += step;
      unit.outputWeight += learningRate * error * activation;
    }
  }
}

const examples = collectExamples();
const units = Array.from({ length: UNIT_COUNT }, () => ({
  weights: Array.from(getItem(examples, 0).features, () => drawNormal(0.15)),
  bias: 0,
  outputWeight: drawNormal(0.2),
}));
for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
  learnExample(units, drawItem(examples), INITIAL_LEARNING_RATE * (1 - stepIndex / STEP_COUNT));
}
const content = JSON.stringify(units, (_, value: unknown) =>
  typeof value === "number" ? Number(value.toFixed(WEIGHT_DECIMAL_COUNT)) : value,
);
writeFileSync(OUTPUT_PATH, `${content}\n`);
