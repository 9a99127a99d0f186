// Trains the note classifier of the piano recogniser, on synthetic chords only.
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

import { drawItem, drawNormal } from "./chordModel/random";
import { synthesizeAttack } from "./chordModel/syntheticChords";
import { ROOT_DIRECTORY } from "./commands";

const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  "music/detection/piano/noteClassifier.generated.json",
);
const CHORD_COUNT = 24_000;
const UNIT_COUNT = 48;
const STEP_COUNT = 6_000_000;
const INITIAL_LEARNING_RATE = 0.02;
const WEIGHT_DECIMAL_COUNT = 3;

interface Example {
  readonly features: Float32Array;
  readonly isPlayed: boolean;
}

function collectExamples(): Example[] {
  const examples: Example[] = [];
  for (let chordIndex = 0; chordIndex < CHORD_COUNT; chordIndex++) {
    const { attack, midiNumbers } = synthesizeAttack();
    recognizeChord(attack, STANDARD_REFERENCE_HZ, (features, midiNumber) => {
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
      unit.weights = unit.weights.map((weight, index) => weight + step * (features[index] ?? 0));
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
