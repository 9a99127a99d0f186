import { strToU8, zipSync } from "fflate";

/** Builds a one-part file as another program would, from the content of each `<measure>`. */
export function createMusicXml(measures, { header = "", divisions = 1, attributes = "" } = {}) {
  const opening = `<attributes><divisions>${divisions}</divisions>${attributes}</attributes>`;
  const content = measures.map(
    (measure, index) =>
      `<measure number="${index + 1}">${index ? "" : opening}${measure}</measure>`,
  );
  return `<?xml version="1.0"?>
<score-partwise version="3.1">${header}
<part-list><score-part id="P1"><part-name>Piano</part-name></score-part></part-list>
<part id="P1">${content.join("\n")}</part>
</score-partwise>`;
}

/** `pitchName` is a natural such as `C4`; `extraXml` follows the duration. */
export function createNoteXml(pitchName, duration, extraXml = "") {
  const pitch = `<pitch><step>${pitchName[0]}</step><octave>${pitchName[1]}</octave></pitch>`;
  return `<note>${pitch}<duration>${duration}</duration>${extraXml}</note>`;
}

export function createBackupXml(duration) {
  return `<backup><duration>${duration}</duration></backup>`;
}

export function createArchive(content, path = "score.xml") {
  const container = `<container><rootfiles><rootfile full-path="${path}"/></rootfiles></container>`;
  const entries = {
    [path]: new Uint8Array(Buffer.from(content)),
    "META-INF/container.xml": strToU8(container),
  };
  return Buffer.from(zipSync(entries, { level: 1 }));
}
