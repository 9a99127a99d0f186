import { screen } from "@testing-library/react-native";

import { createMusicXml, createNoteXml } from "@/test/factories/musicXml";
import { pressControl, renderSignedIn } from "@/test/renderApp";

const SONG = createMusicXml([createNoteXml("C4", 4, "<lyric><text>la</text></lyric>")]);

async function pickFile(content) {
  const { device } = await renderSignedIn({ handlers: { "GET /scores": () => [] } });
  device.documentPicker.setNextDocument("Song.musicxml", content);
  await pressControl("tab", "Scores");
  await pressControl("button", "Import");
}

it("lists what the import leaves out", async () => {
  await pickFile(SONG);

  expect(await screen.findByText("Lyrics")).toBeOnTheScreen();
});

it("opens the score once its omissions are accepted", async () => {
  await pickFile(SONG);

  await pressControl("button", "Import the score");

  expect(await screen.findByRole("heading", { name: "Song" })).toBeOnTheScreen();
});

it("shows the cause of a refusal", async () => {
  await pickFile(createMusicXml(Array(2501).fill("")));

  expect(await screen.findByText(/more than 2,500 measures/)).toBeOnTheScreen();
});
