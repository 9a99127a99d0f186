import { synthesizePiano, synthesizeVoice } from "../audio/tones";
import { openExercise } from "../browser/exerciseActions";
import { expect } from "../browser/fixtures";
import { createMicrophoneTest, denyMicrophone, openPitchCheck } from "../browser/microphone";

// A G in tune and an A 40 cents flat, an octave below the melody.
const voiceTest = createMicrophoneTest(() =>
  synthesizeVoice([null, 55, null, 56.6, ...Array(20).fill(null)]),
);
const pianoTest = createMicrophoneTest(() => synthesizePiano([[], [48, 55, 64], []]));

voiceTest(
  "acceptance 7: a denied microphone is explained, with other modes",
  async ({ app, student }) => {
    await denyMicrophone(app);
    await app.signIn(student);

    await openPitchCheck(app);

    await expect(app.getText("Microphone access is off – enable it in Settings")).toBeVisible();
    await expect(app.getControl("button", "input:useKeys")).toBeEnabled();
  },
);

voiceTest(
  "acceptance 7: singing is judged without any audio upload",
  async ({ app, page, student }) => {
    const sentPayloads = [];
    page.on("request", (request) => sentPayloads.push(request.postDataBuffer()));
    page.on("websocket", (socket) =>
      socket.on("framesent", ({ payload }) => sentPayloads.push(payload)),
    );
    await app.signIn(student);
    sentPayloads.length = 0;

    await openPitchCheck(app);

    await expect(page.getByLabel(/^G4, In tune/)).toBeVisible();
    await expect(page.getByLabel(/^A4, Flat, −(39|40|41)$/)).toBeVisible();
    expect(sentPayloads.filter(Boolean)).toEqual([]);
  },
);

pianoTest(
  "a chord heard from a piano counts only once it is confirmed",
  async ({ app, page, student }) => {
    await app.signIn(student);
    await openExercise(app, "voiceLeading-1");
    await app.getControl("radio", "input:modes.piano").click();
    await expect(page.getByLabel("Remove E4")).toBeVisible();
    await expect(app.getControl("button", "notation:undo")).toBeDisabled();

    await app.pressButton("input:piano.confirm");

    await expect(app.getControl("button", "notation:undo")).toBeEnabled();
  },
);
