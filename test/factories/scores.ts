import { parseNotationText } from "@/music/score/notationText";

export { parseEvents } from "@/music/score/notationText";

/**
 * Builds a one-part score. `staves` holds each staff's voices, and a voice is `parseEvents` text
 * with `|` between measures. The first staff has a treble clef and the others a bass clef.
 */
export function createScore(staves, { key = "C", metre = "4/4", annotations = [] } = {}) {
  const score = parseNotationText({
    key,
    metre,
    staves: staves.map((voices, index) => ({ clef: index === 0 ? "treble" : "bass", voices })),
  });
  return {
    ...score,
    title: "Test score",
    parts: [{ name: "Piano", staffCount: staves.length }],
    measures: score.measures.map((measure, index) => ({
      ...measure,
      annotations: annotations[index] ?? [],
    })),
  };
}
