// Reads a compressed MusicXML (.mxl) file.
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { Unzip, UnzipInflate } from "fflate";

import { checkScoreSize, ImportError } from "./importError";
import { findChild, parseXml } from "./read/xmlTree";
import type { Steps } from "../../steps";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const CONTAINER_PATH = "META-INF/container.xml";
/** Deflate expands about 1,000 times at most, so inflation stops within 4 MB of the limit. */
const INPUT_CHUNK_BYTES = 4096;

export function isArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns the bytes of the score that the archive's container names first. */
export function* extractScore(archive: Uint8Array): Steps<Uint8Array> {
  const containerText = legacyHookDecode(yield* extractEntry(archive, CONTAINER_PATH));
  const container = findChild(yield* parseXml(containerText), "container");
  const path = findChild(findChild(container, "rootfiles"), "rootfile")?.attributes["full-path"];
  if (!path) {
    throw new ImportError("invalidArchive");
  }
  return yield* extractEntry(archive, path);
}

/** Counts the inflated bytes, because the size in the archive's header can be false. */
function* extractEntry(archive: Uint8Array, path: string): Steps<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let isComplete = false;

  const unzip = new Unzip((entry) => {
    if (removeNonAscii(entry.name) !== removeNonAscii(path)) {
      return;
    }
    entry.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      byteCount += chunk.length;
      checkScoreSize(Math.max(byteCount, entry.originalSize ?? 0));
      chunks.push(chunk);
      isComplete = isFinal;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  try {
    for (let start = 0; start < archive.length && !isComplete; start += INPUT_CHUNK_BYTES) {
      unzip.push(archive.subarray(start, start + INPUT_CHUNK_BYTES));
      yield;
    }
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError("invalidArchive");
  }
  if (!isComplete) {
    throw new ImportError("invalidArchive");
  }
  return concatenateChunks(chunks, byteCount);
}

/** Archivers disagree on the encoding of entry names, so only the ASCII characters are compared. */
function removeNonAscii(path: string): string {
  return path.replace(/[^ -~]/g, "");
}

function concatenateChunks(chunks: readonly Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
