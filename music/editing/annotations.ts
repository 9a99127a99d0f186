import { getItem } from "../arrays";
import { type EditorState, listAnalysisOffsets, snapPosition } from "./editorState";
import { getKeyAt } from "./entryPitch";
import { getStaffCount } from "./staves";
import { updateMeasure } from "./updateScore";
import type { Annotation, AnnotationKind, ScorePosition } from "../score/model";
import { formatKey, type Key, parseKey } from "../theory/key";
import { isKeyName, splitReadings } from "../theory/progression";

/** Returns where an annotation of `kind` goes. A dynamic belongs to the selected note. */
function getTarget({ score, caret, selection }: EditorState, kind: AnnotationKind): ScorePosition {
  const position = snapPosition(score, caret, listAnalysisOffsets);
  switch (kind) {
    case "dynamic":
      return selection ?? position;
    case "romanNumeral":
    case "figuredBass":
      return { ...position, staffIndex: getStaffCount(score) - 1 };
    case "chordSymbol":
    case "tempo":
      return { ...position, staffIndex: 0 };
    case "text":
      return position;
  }
}

export function findAnnotation(state: EditorState, kind: AnnotationKind): Annotation | undefined {
  const { measureIndex, offset, staffIndex } = getTarget(state, kind);
  const isPerStaff = kind === "dynamic" || kind === "text";
  return getItem(state.score.measures, measureIndex).annotations.find(
    (annotation) =>
      annotation.kind === kind &&
      annotation.offset === offset &&
      (!isPerStaff || annotation.staffIndex === staffIndex),
  );
}

/** Writes the annotation of `kind` at the caret, or removes it if `content` is empty. */
export function setAnnotation(
  state: EditorState,
  kind: AnnotationKind,
  content: Pick<Annotation, "text" | "quartersPerMinute">,
): EditorState {
  const { measureIndex, offset, staffIndex } = getTarget(state, kind);
  const oldAnnotation = findAnnotation(state, kind);
  const isEmpty = content.text === "" && content.quartersPerMinute === undefined;
  if (isEmpty && !oldAnnotation) {
    return state;
  }
  const score = updateMeasure(state.score, measureIndex, (measure) => ({
    ...measure,
    annotations: measure.annotations
      .filter((annotation) => annotation !== oldAnnotation)
      .concat(isEmpty ? [] : { kind, offset, staffIndex, ...content })
      .sort((first, second) => first.offset - second.offset),
  }));
  return { ...state, score };
}

/** Returns the last key that a numeral names since the key signature, or else the signature's. */
export function getAnalysisKey({ score, caret }: EditorState): Key {
  const signatureKey = getKeyAt(score, caret);
  for (let measureIndex = caret.measureIndex; measureIndex >= 0; measureIndex--) {
    const { annotations, staves } = getItem(score.measures, measureIndex);
    const { key } = getItem(staves, caret.staffIndex);
    if (key !== signatureKey && formatKey(key) !== formatKey(signatureKey)) {
      break;
    }
    const endOffset = measureIndex === caret.measureIndex ? caret.offset : Infinity;
    const label = annotations.findLast(
      ({ kind, offset, text }) =>
        kind === "romanNumeral" && offset <= endOffset && text.includes(":"),
    );
    const keyName = label && splitReadings(label.text).findLast((item) => item.keyName)?.keyName;
    if (keyName && isKeyName(keyName)) {
      return parseKey(keyName);
    }
  }
  return signatureKey;
}
