export const MAX_SCORE_MEGABYTES = 10;
const MAX_SCORE_BYTES = MAX_SCORE_MEGABYTES * 1024 * 1024;

type ImportErrorCode =
  | "fileTooLarge"
  | "invalidArchive"
  | "malformedXml"
  | "notMusicXml"
  | "noMeasures"
  | "tooManyMeasures"
  | "tooManyStaves"
  | "tooManyVoices"
  | "measureTooLong"
  | "textTooLong"
  | "microtone"
  | "invalidValue";

interface ImportErrorDetails {
  readonly lineNumber?: number;
  /** As printed in the file. */
  readonly measureNumber?: string;
  readonly elementName?: string;
}

/** A refusal to import a file. The app translates `code`. */
export class ImportError extends Error {
  override readonly name = "ImportError";
  readonly code: ImportErrorCode;
  readonly details: ImportErrorDetails;

  constructor(code: ImportErrorCode, details: ImportErrorDetails = {}) {
    super(`MusicXML import failed with code=${code} details=${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}

export function checkScoreSize(byteCount: number): void {
  if (byteCount > MAX_SCORE_BYTES) {
    throw new ImportError("fileTooLarge");
  }
}

/** Runs `operation`, and adds `measureNumber` to an `ImportError` that it throws. */
export function runInMeasure<Result>(measureNumber: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw error instanceof ImportError
      ? new ImportError(error.code, { ...error.details, measureNumber })
      : error;
  }
}
