import fc from "fast-check";

import { bindEdit, moveTo, runCommands } from "@/test/factories/editing";

import { setAnnotation } from "./annotations";
import * as commands from "./editorSession";
import { restructureScore, stepCaret, toggleRange } from "./editorState";
import { insertMeasures, removeMeasures, resizeFirstMeasure } from "./measures";
import { setTimeSignature } from "./metre";
import { deleteSelection, insertTuplet } from "./noteEntry";
import { moveBySteps, respellNote, setAlter } from "./pitchEdits";
import { toggleArticulation, toggleSlur, transposeSelection } from "./range";
import { EditRefusedError } from "./refusal";
import { listOnsets, sumTicks } from "./rhythm";
import { addStaff, removeStaff, setClef, setKey } from "./staves";
import { createTemplateScore, TEMPLATE_IDS } from "./templates";
import { selectVoice } from "./voiceChoice";
import { layoutScore } from "../engraving/scoreLayout";
import { engraveSystem } from "../engraving/system/engraveSystem";
import { exportMusicXml } from "../formats/musicxml/exportMusicXml";
import { importMusicXml } from "../formats/musicxml/importMusicXml";
import { CLEFS } from "../score/clef";
import { TICKS_PER_QUARTER } from "../score/duration";
import { parseTimeSignature } from "../score/timeSignature";
import { parseInterval } from "../theory/interval";
import { parseKey } from "../theory/key";
import { formatPitch } from "../theory/pitch";

const keys = fc.constantFrom("C", "f#", "Eb", "g").map(parseKey);
const metres = fc.constantFrom("4/4", "3/4", "6/8", "5/4", "2/2", "7/8").map(parseTimeSignature);
const clefs = fc.constantFrom(...Object.values(CLEFS));
const tuplets = fc
  .tuple(
    fc.constantFrom([3, 2], [5, 4], [2, 3], [7, 4]),
    fc.constantFrom("quarter", "eighth", "16th"),
  )
  .map(([[actual, normal], unit]) => ({ actual, normal, unit }));

function bindRestructure(update) {
  return bindEdit(restructureScore, update);
}

const noteCommands = fc.oneof(
  {
    weight: 5,
    arbitrary: fc
      .array(fc.integer({ min: 40, max: 84 }), { minLength: 1, maxLength: 3 })
      .map(commands.enterMidiNumbers),
  },
  { weight: 2, arbitrary: fc.constantFrom(...commands.ENTRY_VALUES).map(commands.selectValue) },
  fc.constantFrom(1, 2).map(commands.toggleDots),
  fc.constantFrom(commands.enterRest, commands.tieNote, commands.toggleChordMode),
  fc.constantFrom(commands.copySelection, commands.pasteSelection, bindEdit(toggleRange)),
  fc.constantFrom(bindEdit(deleteSelection), bindEdit(stepCaret, -1), bindEdit(stepCaret, 1)),
  fc.constantFrom(
    bindEdit(respellNote),
    bindEdit(setAlter, 2),
    bindEdit(moveBySteps, -1),
    bindEdit(toggleSlur),
    bindEdit(toggleArticulation, "fermata"),
    bindEdit(transposeSelection, parseInterval("A4")),
    bindEdit(setAnnotation, "romanNumeral", { text: "vi=G:ii65" }),
    bindEdit(setAnnotation, "figuredBass", { text: "+6 5/" }),
  ),
  tuplets.map((tuplet) => bindEdit(insertTuplet, tuplet)),
  fc.nat(3).map((index) => bindEdit(selectVoice, index)),
  fc.tuple(fc.constantFrom(0, 1, 2, Infinity), fc.nat(3)).map((time) => moveTo(...time)),
);

const structureCommands = fc
  .oneof(
    keys.map((key) => (score, caret) => setKey(score, caret.measureIndex, key)),
    metres.map((metre) => (score, caret) => setTimeSignature(score, caret.measureIndex, metre)),
    clefs.map((clef) => (score, caret) => setClef(score, caret, clef)),
    fc.constantFrom(
      (score) => addStaff(score, CLEFS.bass),
      (score) => resizeFirstMeasure(score, TICKS_PER_QUARTER),
      (score, caret) => removeStaff(score, caret.staffIndex),
      (score, caret) => insertMeasures(score, caret.measureIndex, 1),
      (score, caret) => removeMeasures(score, caret.measureIndex, 1),
    ),
  )
  .map(bindRestructure);

function ignoreRefusal(command) {
  return (session) => {
    try {
      return command(session);
    } catch (error) {
      if (error instanceof EditRefusedError) {
        return session;
      }
      throw error;
    }
  };
}

const sequences = fc.array(
  fc.oneof({ weight: 9, arbitrary: noteCommands }, structureCommands).map(ignoreRefusal),
  { maxLength: 100, size: "max" },
);

const templates = fc
  .record({
    templateId: fc.constantFrom(...TEMPLATE_IDS),
    key: keys,
    timeSignature: metres,
    pickupTicks: fc.constantFrom(0, TICKS_PER_QUARTER),
  })
  .map((options) =>
    createTemplateScore({
      ...options,
      title: "Study",
      figureConvention: "french",
      getPartName: String,
    }),
  );

function assertAfterEdits(checkScore) {
  fc.assert(
    fc.property(templates, sequences, (score, sequence) => {
      checkScore(runCommands(score, ...sequence).score);
    }),
  );
}

function listNotes(score) {
  return score.measures.flatMap(({ staves }, measureIndex) =>
    staves.flatMap(({ voices }, staffIndex) =>
      voices.flatMap((events, voiceIndex) =>
        listOnsets(events).flatMap((onset, index) =>
          events[index].notes.map(({ pitch, isTied }) =>
            [
              measureIndex,
              staffIndex,
              voiceIndex,
              onset,
              events[index].duration.ticks,
              formatPitch(pitch),
              Boolean(isTied),
            ].join(" "),
          ),
        ),
      ),
    ),
  );
}

function listLabels(score) {
  return score.measures.map(({ annotations }) =>
    annotations.map(({ kind, offset, text }) => `${kind} ${offset} ${text}`).sort(),
  );
}

describe("any edit sequence", () => {
  it("keeps every measure complete", () => {
    assertAfterEdits(({ measures }) => {
      const incompleteVoices = measures.flatMap(({ staves, ticks }) =>
        staves
          .flatMap(({ voices }) => voices)
          .filter((events) => ![0, ticks].includes(sumTicks(events))),
      );

      expect(incompleteVoices).toEqual([]);
    });
  });

  it("undoes to its start", () => {
    fc.assert(
      fc.property(templates, sequences, (score, sequence) => {
        const undone = runCommands(score, ...sequence, ...sequence.map(() => commands.undoEdit));

        expect(undone.score).toBe(score);
      }),
    );
  });

  it("survives export and import", () => {
    assertAfterEdits((score) => {
      const imported = importMusicXml(exportMusicXml(score)).score;

      expect(listNotes(imported)).toEqual(listNotes(score));
      expect(listLabels(imported)).toEqual(listLabels(score));
    });
  });

  it("engraves every note", () => {
    assertAfterEdits((score) => {
      const systems = layoutScore(score, 80).systems.map(engraveSystem);

      expect(systems.flatMap(({ events }) => events.flatMap(({ notes }) => notes))).toHaveLength(
        listNotes(score).length,
      );
    });
  });
});
