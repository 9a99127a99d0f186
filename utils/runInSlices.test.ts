import { importMusicXml, importMusicXmlInSteps } from "@/music/formats/musicxml/importMusicXml";
import { createMusicXml, createNoteXml } from "@/test/factories/musicXml";

import { runInSlices } from "./runInSlices";

const XML = createMusicXml(Array(200).fill(createNoteXml("C4", 4)));

beforeEach(() => {
  let timeMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => timeMs++);
});

afterEach(() => jest.restoreAllMocks());

it("runs a timer during a long import", async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await runInSlices(importMusicXmlInSteps(XML));

  expect(onTimeout).toHaveBeenCalled();
});

it("gives the result of an uninterrupted import", async () => {
  expect(await runInSlices(importMusicXmlInSteps(XML))).toEqual(importMusicXml(XML));
});
