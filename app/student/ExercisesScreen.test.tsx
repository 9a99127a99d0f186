import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listMidiChords } from "@/music/exercises/quiz/notation";
import { createQuestions } from "@/music/exercises/quiz/variant";
import { EXERCISES, getExercise } from "@/test/factories/exercises";
import { failWithNetworkError } from "@/test/fakes/fakeServer";
import { emitLayoutEvents, pressControl, renderSignedIn } from "@/test/renderApp";

async function openExercises(handlers) {
  const rendered = await renderSignedIn({
    handlers: {
      "GET /exercises": () => EXERCISES,
      "GET /attempts/summary": () => [
        { exerciseId: "voiceLeading-2", attemptCount: 3, bestScore: 92 },
      ],
      "POST /attempts": ({ body }) => body,
      ...handlers,
    },
  });
  await pressControl("tab", "Exercises");
  return rendered;
}

async function submitEmptyAnswer() {
  await pressControl("button", /Root positions/);
  await pressControl("button", "Submit");
  await pressControl("button", "Submit anyway");
}

it("shows the best score on an attempted exercise", async () => {
  await openExercises();

  expect(await screen.findByLabelText("Best score 92")).toBeOnTheScreen();
});

it("loads the list on Retry after a failure", async () => {
  const { server } = await openExercises({ "GET /exercises": failWithNetworkError });
  await screen.findByText("Exercises did not load");
  server.handlers["GET /exercises"] = () => EXERCISES;

  await pressControl("button", "Retry");

  expect(await screen.findByText("Root positions")).toBeOnTheScreen();
});

it("locks the given voice in the runner", async () => {
  await openExercises();

  await pressControl("button", /Root positions/);

  expect(await screen.findByLabelText("Bass, given")).toBeDisabled();
});

it("lists the missing notes of consecutive chords as one finding", async () => {
  await openExercises();

  await submitEmptyAnswer();
  emitLayoutEvents();

  expect(await screen.findByText("27 missing notes")).toBeOnTheScreen();
});

it("sends the graded attempt to the server", async () => {
  const { server } = await openExercises();

  await submitEmptyAnswer();

  await waitFor(() =>
    expect(server.listRequests("POST /attempts")).toMatchObject([
      { body: { exerciseId: "voiceLeading-1", seed: 0, score: 0 } },
    ]),
  );
});

it("plays what was asked and then what was chosen after a wrong interval", async () => {
  const { device } = await openExercises();
  const [question] = createQuestions(getExercise("earTraining-1").prompt, 0);
  const [first, second] = listMidiChords(question.sound).flat();
  await pressControl("tab", "Ear");
  await pressControl("button", /Melodic intervals/);
  await pressControl("radio", "Minor 2nd");
  await pressControl("button", "Submit");
  await pressControl("button", "Submit anyway");

  await pressControl("button", "Hear both");

  const playedNumbers = device.synth.playedNotes.at(-1).map(({ midiNumber }) => midiNumber);
  expect(playedNumbers).toEqual([first, second, first, first + 1]);
});

it("resumes a quiz at its first unanswered question", async () => {
  await openExercises();
  await pressControl("tab", "Reading");
  await pressControl("button", /Treble clef/);
  await pressControl("radio", "C");
  await pressControl("button", "Close");

  await pressControl("button", "Continue");

  expect(await screen.findByText("Question 2 of 12")).toBeOnTheScreen();
});

it("sounds the reference note before a note is sung", async () => {
  const { device } = await openExercises();
  await pressControl("tab", "Reading");
  await pressControl("button", /Treble clef/);
  await pressControl("radio", "Play or sing it");

  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Voice" })));

  expect(device.synth.playedNotes).toMatchObject([[{ midiNumber: 69 }]]);
});

it("keeps the screen awake in the runner", async () => {
  const { device } = await openExercises();
  const keepScreenAwake = jest.spyOn(device, "keepScreenAwake");

  await pressControl("button", /Root positions/);

  await waitFor(() => expect(keepScreenAwake).toHaveBeenCalledTimes(1));
});
