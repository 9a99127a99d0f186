import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "@/context/DeviceContext";
import { checkScoreSize, ImportError } from "@/music/formats/musicxml/importError";
import { importMusicXmlFile } from "@/music/formats/musicxml/importFile";
import type { ImportResult } from "@/music/formats/musicxml/importMusicXml";
import type { Score } from "@/music/score/model";
import type { PickedDocument } from "@/services/device/documents/types";
import { runInSlices } from "@/utils/runInSlices";
import { showToast } from "@/utils/toast";

/** What the user must read before the import ends: a refusal, or a result with omissions. */
export interface ImportReport {
  readonly fileName: string;
  readonly outcome: ImportResult | ImportError;
}

export interface ScoreImport {
  readonly isImporting: boolean;
  readonly report: ImportReport | undefined;
  readonly startImport: () => void;
  readonly acceptScore: (score: Score) => void;
  readonly dismissReport: () => void;
}

/** Picks a MusicXML file and calls `onImport` with its score. Render `ImportReportSheet` with it. */
export function useScoreImport(onImport: (score: Score) => void): ScoreImport {
  const { t } = useTranslation("scoreFiles");
  const { documentPicker } = useDevice();
  const [isImporting, setIsImporting] = useState(false);
  const [report, setReport] = useState<ImportReport>();

  function acceptScore(score: Score): void {
    setReport(undefined);
    onImport(score);
  }

  async function importPickedFile(): Promise<void> {
    // No MIME filter: phones know no type for .musicxml or .mxl, and would disable those files.
    const document = await documentPicker.pickDocument();
    if (!document) {
      return;
    }
    const outcome = await importDocument(document);
    if (outcome instanceof ImportError || outcome.omissions.length > 0) {
      setReport({ fileName: document.name, outcome });
    } else {
      acceptScore(outcome.score);
    }
  }

  function startImport(): void {
    setIsImporting(true);
    void importPickedFile()
      .catch(() => showToast("error", t("readFailed")))
      .finally(() => setIsImporting(false));
  }

  return {
    isImporting,
    report,
    startImport,
    acceptScore,
    dismissReport: () => setReport(undefined),
  };
}

async function importDocument(document: PickedDocument): Promise<ImportResult | ImportError> {
  try {
    checkScoreSize(document.sizeBytes);
    return await runInSlices(importMusicXmlFile(await document.readBytes(), document.name));
  } catch (error) {
    if (error instanceof ImportError) {
      return error;
    }
    throw error;
  }
}
