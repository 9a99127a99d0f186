// Russian doll search: the task's suffixes are solved from the shortest to the whole, by iterative
// deepening on the number of changed notes, and each optimum is a lower bound for the longer ones.
import { getContextKey, isValidStep, type PathNode } from "./pathRules";
import { createOptionLookup, type OptionLookup, type SlotOption } from "./slotOptions";
import { sumBy } from "../../arrays";
import { getInterval } from "../../theory/interval";
import { getMidiNumber } from "../../theory/pitch";
import { listNotes } from "../slot";
import type { PartWritingTask } from "../task";
import { getRangeCenterMidiNumber, VOICES, type Voicing } from "../voices";

/** In an open task, the chords of the sample answer are tried before any other. */
const OTHER_CHORD_PENALTY_SEMITONES = 100;
/** How many equally close ways through a fully written slot are compared for smoothness. */
const MAX_ALTERNATIVE_COUNT = 3;
/** With more changes than this, comparing takes too long and the first completion is kept. */
const MAX_COMPARED_CHANGE_COUNT = 5;

/** The voicings from some slot to the end. */
interface Completion {
  readonly voicings: Required<Voicing>[];
  readonly leapCost: number;
}

/** What is known about the slots after a node. */
interface Outcome {
  readonly minChangeCount: number;
  /** Set once a completion with `minChangeCount` changes is found. */
  readonly completion?: Completion;
}

interface Search {
  readonly task: PartWritingTask;
  readonly answer: readonly Voicing[];
  readonly optionLookups: readonly OptionLookup[];
  /** By position: the fewest changes that the slots from there on need. */
  readonly suffixChangeCounts: number[];
  /** By option and context key. */
  readonly outcomes: Map<SlotOption, Map<string, Outcome>>;
}

/**
 * Returns an error-free realisation of `task` that changes the fewest written notes of `answer`,
 * or undefined if the task has none. Among such realisations it prefers smooth voices.
 */
export function findClosestRealisation(
  task: PartWritingTask,
  answer: readonly Voicing[],
): Required<Voicing>[] | undefined {
  const search: Search = {
    task,
    answer,
    optionLookups: task.slots.map((slot) => createOptionLookup(slot, answer[slot.position] ?? {})),
    suffixChangeCounts: [],
    outcomes: new Map(),
  };
  let completion: Completion | undefined = { voicings: [], leapCost: 0 };
  let changeCount = 0;
  let writtenNoteCount = 0;
  for (let position = task.slots.length - 1; completion && position >= 0; position--) {
    writtenNoteCount += countWrittenNotes(search, position);
    completion = completePath(search, undefined, position, changeCount);
    while (!completion && changeCount < writtenNoteCount) {
      changeCount++;
      completion = completePath(search, undefined, position, changeCount);
    }
    search.suffixChangeCounts[position] = changeCount;
  }
  return completion?.voicings;
}

/** Fills the slots from `position` on, after `previous`, with at most `maxChangeCount` changes. */
function completePath(
  search: Search,
  previous: PathNode | undefined,
  position: number,
  maxChangeCount: number,
): Completion | undefined {
  const listOptions = search.optionLookups[position];
  if (!listOptions) {
    return { voicings: [], leapCost: 0 };
  }
  const spareChangeCount = maxChangeCount - (search.suffixChangeCounts[position + 1] ?? 0);
  const comparesAlternatives =
    maxChangeCount <= MAX_COMPARED_CHANGE_COUNT &&
    countWrittenNotes(search, position) === VOICES.length;
  const completions: Completion[] = [];

  for (let count = 0; count <= Math.min(spareChangeCount, VOICES.length); count++) {
    const remainingCount = maxChangeCount - count;
    const maxCompletionCount = completions.length + MAX_ALTERNATIVE_COUNT;
    const nodes = listOptions(count)
      .map((option) => ({ option, previous }))
      .filter((node) => remainingCount >= (findOutcome(search, node)?.minChangeCount ?? 0));
    for (const node of sortByDistance(search, nodes, previous, position)) {
      const rest = isValidStep(search.task, node) && completeAfter(search, node, remainingCount);
      if (rest) {
        completions.push({
          voicings: [node.option.voicing, ...rest.voicings],
          leapCost: computeLeapCost(node) + rest.leapCost,
        });
      }
      if (rest && !comparesAlternatives) {
        return completions[0];
      }
      if (completions.length === maxCompletionCount) {
        break;
      }
    }
  }
  return completions.sort((first, second) => first.leapCost - second.leapCost)[0];
}

function completeAfter(
  search: Search,
  node: PathNode,
  changeCount: number,
): Completion | undefined {
  const completion =
    findOutcome(search, node)?.completion ??
    completePath(search, node, node.option.slot.position + 1, changeCount);
  // Deepening never leaves a spare change, so a count that succeeds is also the smallest.
  const outcome = { completion, minChangeCount: completion ? changeCount : changeCount + 1 };
  const outcomesByContext = search.outcomes.get(node.option) ?? new Map<string, Outcome>();
  search.outcomes.set(node.option, outcomesByContext.set(getContextKey(node), outcome));
  return completion;
}

function findOutcome({ outcomes }: Search, node: PathNode): Outcome | undefined {
  return outcomes.get(node.option)?.get(getContextKey(node));
}

function countWrittenNotes({ answer }: Search, position: number): number {
  return listNotes(answer[position] ?? {}, position).length;
}

/** Squared semitones, so that one leap costs more than several steps. */
function computeLeapCost({ option, previous }: PathNode): number {
  const previousVoicing = (previous?.option ?? option).voicing;
  return sumBy(
    VOICES,
    (voice) => getInterval(previousVoicing[voice], option.voicing[voice]).semitones ** 2,
  );
}

/** Nearest to the written notes first; a voice without one stays near its previous note. */
function sortByDistance(
  { task, answer }: Search,
  nodes: readonly PathNode[],
  previous: PathNode | undefined,
  position: number,
): PathNode[] {
  const targets = VOICES.map((voice) => {
    const pitch = answer[position]?.[voice] ?? previous?.option.voicing[voice];
    return { voice, midiNumber: pitch ? getMidiNumber(pitch) : getRangeCenterMidiNumber(voice) };
  });

  function computeDistance({ candidate, voicing }: SlotOption): number {
    const isOtherChord = task.isOpen && candidate.arrival.label !== task.labels[position];
    const semitones = sumBy(targets, ({ voice, midiNumber }) =>
      Math.abs(getMidiNumber(voicing[voice]) - midiNumber),
    );
    return semitones + (isOtherChord ? OTHER_CHORD_PENALTY_SEMITONES : 0);
  }

  return nodes
    .map((node) => ({ node, distance: computeDistance(node.option) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ node }) => node);
}
