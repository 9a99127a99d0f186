import { act, screen } from "@testing-library/react-native";

import { synthesizeVoice } from "@/test/audio/tones";
import { pressControl, renderSignedIn } from "@/test/renderApp";

const SAMPLE_RATE_HZ = 8_000;

let device;

beforeEach(async () => {
  ({ device } = await renderSignedIn());
  await pressControl("tab", "Exercises");
  await pressControl("button", "Pitch check");
  await screen.findByText("Listening");
});

function singPitch(pitch) {
  const samples = synthesizeVoice([pitch], { sampleRateHz: SAMPLE_RATE_HZ });
  act(() => device.microphone.listener.onSamples(samples, SAMPLE_RATE_HZ));
}

it("gives a held note its result", () => {
  singPitch(67.4);

  expect(screen.getByLabelText("G4, Sharp, +40")).toBeOnTheScreen();
});

it("gives no credit for the app's own playback", async () => {
  await pressControl("button", "Hear the note");

  singPitch(67);

  expect(screen.queryByLabelText(/^G4, In tune/)).toBeNull();
});

it("stops capturing in the background", () => {
  act(() => device.lifecycle.setValue(false));

  expect(device.microphone.isCapturing()).toBe(false);
});

it("stops capturing at a call", () => {
  act(() => device.microphone.listener.onInterrupted());

  expect(device.microphone.isCapturing()).toBe(false);
});
