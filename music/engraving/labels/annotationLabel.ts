import { layoutFiguredBass } from "./figuredBassLabel";
import type { Label } from "./label";
import { layoutRomanNumeral } from "./romanNumeralLabel";
import { layoutChordSymbol, layoutDynamic, layoutFreeText, layoutTempo } from "./textLabels";
import type { Annotation } from "../../score/model";

type AnnotationContent = Omit<Annotation, "offset" | "staffIndex">;

/** An annotation whose text does not fit its kind is shown as free text. */
export function layoutAnnotation(annotation: AnnotationContent): Label {
  return layoutByKind(annotation) ?? layoutFreeText(annotation.text);
}

function layoutByKind({ kind, text, quartersPerMinute }: AnnotationContent): Label | undefined {
  switch (kind) {
    case "romanNumeral":
      return layoutRomanNumeral(text);
    case "figuredBass":
      return layoutFiguredBass(text);
    case "chordSymbol":
      return layoutChordSymbol(text);
    case "dynamic":
      return layoutDynamic(text);
    case "tempo":
      return layoutTempo(text, quartersPerMinute);
    case "text":
      return layoutFreeText(text);
  }
}
