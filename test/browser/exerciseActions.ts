import { formatPitchName } from "@/music/theory/noteNames";
import { parsePitch } from "@/music/theory/pitch";
import { getExercise } from "@/test/factories/exercises";

export async function openExercise(app, exerciseId) {
  const { family, title } = getExercise(exerciseId);
  await app.openTab("exercises");
  await app.getControl("tab", `exercises:families.${family}.short`).click();
  await app.pressRow(title[app.language]);
}

export function getPianoKey(app, pitchName) {
  const name = formatPitchName(
    parsePitch(pitchName),
    app.language === "fr" ? "solfege" : "letters",
  );
  return app.page.getByLabel(name, { exact: true });
}

/** Taps the on-screen piano once for each note of `chords`, such as `["C5 E4 G3"]`. */
export async function playChords(app, chords) {
  for (const pitchName of chords.join(" ").split(" ")) {
    await getPianoKey(app, pitchName).click();
  }
}
