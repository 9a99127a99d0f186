// Reads the children of `<notations>`: slurs, articulations and dynamics.
import { readDynamics } from "./directions";
import type { DraftEvent, DraftMeasure, PartState } from "./types";
import type { XmlElement } from "./xmlTree";
import type { Articulation } from "../../../score/model";
import type { Omission } from "../omissions";

const ARTICULATIONS = new Map<string, readonly Articulation[]>([
  ["staccato", ["staccato"]],
  ["tenuto", ["tenuto"]],
  ["accent", ["accent"]],
  ["fermata", ["fermata"]],
  ["detached-legato", ["staccato", "tenuto"]],
]);

const NOTATION_OMISSIONS = new Map<string, Omission>([
  ["ornaments", "ornaments"],
  ["arpeggiate", "ornaments"],
  ["glissando", "ornaments"],
  ["slide", "ornaments"],
  ["technical", "fingerings"],
]);

export function readNotation(
  element: XmlElement,
  event: DraftEvent,
  measure: DraftMeasure,
  state: PartState,
): void {
  switch (element.name) {
    // The note itself states its tie and its tuplet ratio.
    case "tied":
    case "tuplet":
      return;
    case "slur":
      return readSlur(element, event, state);
    case "fermata":
      return readArticulation(element, event, state);
    case "articulations":
      return element.children.forEach((child) => readArticulation(child, event, state));
    case "dynamics": {
      const { offset, staffIndex } = event;
      const text = readDynamics(element);
      measure.annotations.push({
        annotation: { kind: "dynamic", offset, staffIndex, text },
        sortIndex: 0,
      });
      return;
    }
    default:
      state.omissions.add(NOTATION_OMISSIONS.get(element.name) ?? "otherMarks");
  }
}

function readArticulation({ name }: XmlElement, event: DraftEvent, state: PartState): void {
  const articulations = ARTICULATIONS.get(name);
  if (articulations) {
    event.articulations = [...new Set([...(event.articulations ?? []), ...articulations])];
  } else {
    state.omissions.add("otherMarks");
  }
}

function readSlur({ attributes }: XmlElement, event: DraftEvent, { openSlurs }: PartState): void {
  const key = `${event.voiceNumber} ${attributes.number ?? 1}`;
  const firstEvent = openSlurs.get(key);
  if (attributes.type === "start") {
    event.slurEnd = "open";
    openSlurs.set(key, event);
  } else if (attributes.type === "stop" && firstEvent && firstEvent !== event) {
    firstEvent.slurEnd = event;
    openSlurs.delete(key);
  }
}
