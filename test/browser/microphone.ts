import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { WaveFile } from "wavefile";

import { test } from "./fixtures";

const SAMPLE_RATE_HZ = 22_050;

/** Returns a `test` whose browser hears the samples of `synthesize`, in a loop, as its microphone. */
export function createMicrophoneTest(synthesize) {
  return test.extend({
    permissions: ["microphone"],
    launchOptions: async ({ launchOptions }, provide) => {
      const wav = new WaveFile();
      wav.fromScratch(1, SAMPLE_RATE_HZ, "32f", synthesize());
      wav.toBitDepth("16");
      const wavPath = path.join(mkdtempSync(path.join(tmpdir(), "tierce-")), "microphone.wav");
      writeFileSync(wavPath, wav.toBuffer());
      const args = [
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-audio-capture=${wavPath}`,
      ];
      await provide({ ...launchOptions, args });
    },
  });
}

/** Granting an empty list denies every other permission. */
export async function denyMicrophone(app) {
  await app.page.context().clearPermissions();
  await app.page.context().grantPermissions([]);
}

export async function openPitchCheck(app) {
  await app.openTab("exercises");
  await app.pressButton("pitchCheck:title");
}
