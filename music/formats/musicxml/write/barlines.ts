import type { MeasureContext } from "./context";
import { isSameEnding } from "../../../score/endings";
import type { Measure } from "../../../score/model";
import { INSTRUCTIONS } from "../extensions";

const BAR_STYLES: Record<NonNullable<Measure["endBarline"]>, string> = {
  single: "regular",
  double: "light-light",
  final: "light-heavy",
  repeat: "light-heavy",
};

export function writeLeftBarline({ measure, previous }: MeasureContext): string {
  const ending = isSameEnding(previous, measure) ? "" : writeEnding(measure, "start");
  const content = measure.startsRepeat
    ? `<bar-style>heavy-light</bar-style>${ending}<repeat direction="forward"/>`
    : ending;
  return content && `<barline location="left">${content}</barline>\n`;
}

export function writeRightBarline({ measure, next }: MeasureContext): string {
  const barline = measure.endBarline ?? (next ? undefined : "final");
  const endingType = barline === "repeat" ? "stop" : "discontinue";
  const content = [
    !next && measure.endBarline === "final" ? `<?${INSTRUCTIONS.explicitBarline}?>` : "",
    barline ? `<bar-style>${BAR_STYLES[barline]}</bar-style>` : "",
    isSameEnding(measure, next) ? "" : writeEnding(measure, endingType),
    barline === "repeat" ? '<repeat direction="backward"/>' : "",
  ].join("");
  return content && `<barline location="right">${content}</barline>\n`;
}

function writeEnding({ endingNumbers }: Measure, type: string): string {
  return endingNumbers ? `<ending number="${endingNumbers.join(", ")}" type="${type}"/>` : "";
}
