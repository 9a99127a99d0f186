import { useTranslation } from "react-i18next";

import { useDevice } from "@/context/DeviceContext";
import { createFileName } from "@/music/formats/fileName";
import { exportMidi } from "@/music/formats/midi/exportMidi";
import { exportMusicXml } from "@/music/formats/musicxml/exportMusicXml";
import { createPrintDocument, type PrintOptions } from "@/music/formats/print/printDocument";
import type { Score } from "@/music/score/model";
import { showToast } from "@/utils/toast";

/** Each function shows a toast for a score without notes or for a failure, and never rejects. */
interface ScoreExport {
  readonly exportAsMusicXml: (score: Score) => Promise<void>;
  readonly exportAsMidi: (score: Score) => Promise<void>;
  readonly printScore: (score: Score, options?: PrintOptions) => Promise<void>;
}

export function useScoreExport(): ScoreExport {
  const { t } = useTranslation("scoreFiles");
  const { fileSharing, printer } = useDevice();

  async function runExport(
    score: Score,
    failureMessage: string,
    operation: () => Promise<void>,
  ): Promise<void> {
    if (!containsNotes(score)) {
      showToast("error", t("emptyScore"));
      return;
    }
    try {
      await operation();
    } catch {
      showToast("error", failureMessage);
    }
  }

  return {
    exportAsMusicXml: (score) =>
      runExport(score, t("exportFailed"), () =>
        fileSharing.shareFile({
          name: createFileName(score.title, "musicxml"),
          mimeType: "application/vnd.recordare.musicxml+xml",
          content: exportMusicXml(score, { includesEngraving: true }),
        }),
      ),
    exportAsMidi: (score) =>
      runExport(score, t("exportFailed"), () =>
        fileSharing.shareFile({
          name: createFileName(score.title, "mid"),
          mimeType: "audio/midi",
          content: exportMidi(score),
        }),
      ),
    printScore: (score, options) =>
      runExport(score, t("printFailed"), () =>
        printer.printHtml(createPrintDocument(score, options)),
      ),
  };
}

export function containsNotes({ measures }: Score): boolean {
  return measures.some(({ staves }) =>
    staves.some(({ voices }) => voices.flat().some(({ notes }) => notes.length > 0)),
  );
}
