import { synthesizePiano, synthesizeVoice } from "../audio/tones";
import { openExercise } from "../browser/exerciseActions";
import { expect } from "../browser/fixtures";
import { createMicrophoneTest, denyMicrophone, openPitchCheck } from "../browser/microphone";
import { createScoreFromTemplate } from "../browser/scoreActions";

const SUNG_MELODY = [null, 67.04, 68.92, 70.66, 72.12, 74.09, 71.38, 72.2, 69, 67];
const voiceTest = createMicrophoneTest(() => synthesizeVoice(SUNG_MELODY, { noteSec: 2.5 }));
const pianoTest = createMicrophoneTest(() => synthesizePiano([[], [], [48, 55, 64], []]));

voiceTest("pitch check", async ({ app, student }) => {
  await app.signIn(student);
  await openPitchCheck(app);
  await app.captureScreen("pitch-check-silent");
  for (const [verdict, cents] of [
    ["flat", "−34"],
    ["inTune", "+9"],
    ["sharp", "+38"],
  ]) {
    await app.getText(`${app.t(`pitchCheck:${verdict}`)} · ${cents}`).waitFor();
    await app.captureScreen(`pitch-check-${verdict}`);
  }
  await expect(app.getControl("button", "pitchCheck:restart")).toBeVisible();
  await app.captureScreen("pitch-check-finished");

  await app.pressButton("pitchCheck:choose");
  await app.captureScreen("pitch-check-choices");
});

voiceTest("microphone denied", async ({ app, student }) => {
  await denyMicrophone(app);
  await app.signIn(student);
  await openPitchCheck(app);
  await app.captureScreen("pitch-check-denied");
  await app.pressButton("close");

  await openExercise(app, "voiceLeading-1");
  await app.getControl("radio", "input:modes.voice").click();
  await app.captureScreen("runner-microphone-denied");
  await app.pressButton("close");

  await app.openTab("school");
  await app.pressRow(app.t("settings:title"));
  await app.captureScreen("settings-microphone-denied");
  await app.pressRow(app.t("input:reference.title"));
  await app.captureScreen("settings-reference-pitch");
});

pianoTest("runner input modes", async ({ app, page, student }) => {
  await app.signIn(student);
  await openExercise(app, "voiceLeading-1");
  await app.getControl("radio", "input:modes.piano").click();
  await expect(app.getControl("button", "input:piano.confirm")).toBeVisible();
  await app.captureScreen("runner-piano");

  await app.getControl("radio", "input:modes.voice").click();
  await app.captureScreen("runner-voice");

  await page.evaluate(() => window.midiKeyboard.setPlugged(true));
  await app.getControl("radio", "input:modes.midi").click();
  await app.captureScreen("runner-midi");
  await page.evaluate(() => window.midiKeyboard.setPlugged(false));
  await app.captureScreen("runner-midi-disconnected");
});

voiceTest("editor input modes", async ({ app, student }) => {
  await app.signIn(student);
  await createScoreFromTemplate(app, "Melody");
  await app.getControl("radio", "input:modes.voice").click();
  await app.getText("+4").waitFor();
  await app.captureScreen("editor-voice");
  await app.getControl("radio", "input:midi.connect").click();
  await app.captureScreen("editor-midi-absent");
});

voiceTest("microphone permission request", async ({ app, page, student }) => {
  // The system's dialog is still open: the permission is undecided and the request is pending.
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: "prompt" });
    navigator.mediaDevices.getUserMedia = () => new Promise(() => undefined);
  });
  await app.signIn(student);
  await openPitchCheck(app);
  await app.captureScreen("pitch-check-permission-request");
});
