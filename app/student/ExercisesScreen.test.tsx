import { screen, waitFor } from "@testing-library/react-native";

import { EXERCISES } from "@/test/factories/exercises";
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

it("draws each error of a submitted answer on the score", async () => {
  await openExercises();
  await submitEmptyAnswer();
  await screen.findByText("27 errors to review");

  emitLayoutEvents();

  expect(screen.getAllByTestId(/score-mark/, { includeHiddenElements: true })).toHaveLength(27);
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
