import { act, fireEvent, screen } from "@testing-library/react-native";

import { failWithNetworkError } from "@/test/fakes/fakeServer";
import { emitLayoutEvents, pressControl, renderSignedIn } from "@/test/renderApp";

let device;

beforeEach(async () => {
  ({ device } = await renderSignedIn({ handlers: { "GET /scores": failWithNetworkError } }));
  await pressControl("tab", "Scores");
  await pressControl("button", "New");
  fireEvent.changeText(screen.getByLabelText("Title"), "Chorale");
  await pressControl("button", "Create score");
  await screen.findByRole("heading", { name: "Chorale" });
  emitLayoutEvents();
  fireEvent.press(screen.getByLabelText("G4"));
});

it("describes the entered note to a screen reader", async () => {
  expect(
    await screen.findByLabelText("G4, Quarter note, Soprano, Bar 1, beat 1"),
  ).toBeOnTheScreen();
});

it("plays only the solo voice", async () => {
  fireEvent.press(screen.getByLabelText("Alto"));
  fireEvent.press(screen.getByLabelText("E4"));
  fireEvent.press(screen.getByLabelText("Score options"));
  fireEvent.press(screen.getByText("Playback"));
  fireEvent.press(screen.getByLabelText("Solo, Soprano"));
  const playNotes = jest.spyOn(device.synth, "playNotes");

  await act(async () => fireEvent.press(screen.getByText("Play")));

  expect(playNotes.mock.lastCall[0]).toMatchObject([{ midiNumber: 67 }]);
});

it("asks before leaving with an edit that could not be saved", async () => {
  jest.spyOn(device.fileStorage, "setItem").mockRejectedValue(new Error("disk full"));

  fireEvent.press(screen.getByLabelText("Back"));

  expect(await screen.findByText("Your last changes are not saved")).toBeOnTheScreen();
});
