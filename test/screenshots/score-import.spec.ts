import { getDemoAccount, test } from "../browser/fixtures";
import { importFile } from "../browser/scoreActions";
import { createMusicXml, createNoteXml } from "../factories/musicXml";

const SONG = createMusicXml([
  createNoteXml("D4", 1, "<grace/>") +
    createNoteXml("C4", 4, '<tie type="start"/><notations><ornaments/></notations><lyric/>'),
]);

test("score import", async ({ app }) => {
  await app.signIn(getDemoAccount("lea.moreau"));
  await app.openTab("scores");

  await importFile(app, { name: "An die Musik.musicxml", buffer: Buffer.from(SONG) });
  await app.getControl("button", "scoreFiles:confirmImport").waitFor();
  await app.captureScreen("scores-import-omissions");
  await app.pressButton("close");

  await importFile(app, { name: "An die Musik.musicxml", buffer: Buffer.from(SONG.slice(0, -30)) });
  await app.getControl("button", "scoreFiles:chooseAnotherFile").waitFor();
  await app.captureScreen("scores-import-refused");
});
