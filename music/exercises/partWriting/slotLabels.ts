// The figures and numerals that a prompt shows under each slot.
import type { PartWritingTask } from "../../harmony/task";
import type { Annotation } from "../../score/model";
import { type FigureConvention, formatFigures } from "../../theory/figuredBass";
import { formatFrenchLabel } from "../../theory/frenchLabel";
import { formatKey, getKeyFifths } from "../../theory/key";

type SlotLabel = Pick<Annotation, "kind" | "text">;

export function listSlotLabels(
  task: PartWritingTask,
  position: number,
  convention: FigureConvention,
): SlotLabel[] {
  const keyPrefix = position === 0 ? `${formatKey(task.key)}:` : "";
  const label = keyPrefix + (task.isOpen ? "" : task.labels[position]);
  const chord = task.isOpen ? undefined : task.slots[position]?.candidates[0]?.arrival;
  // French degrees show neither quality nor inversion, so they always come with figures.
  const hasFigures = chord && (convention === "french" || task.givenVoice?.voice === "bass");
  const labels: SlotLabel[] = [
    {
      kind: "figuredBass",
      text: hasFigures ? formatFigures(chord, getKeyFifths(task.key), convention) : "",
    },
    { kind: "romanNumeral", text: convention === "french" ? formatFrenchLabel(label) : label },
  ];
  return labels.filter(({ text }) => text !== "");
}
