import { screen } from "@testing-library/react-native";

import { createAttempt, createProgress, EXERCISES } from "@/test/factories/exercises";
import { emitLayoutEvents, pressControl, renderSignedIn } from "@/test/renderApp";

async function openProgress(attempt = createAttempt()) {
  await renderSignedIn({
    handlers: {
      "GET /exercises": () => EXERCISES,
      "GET /attempts/summary": () => [],
      "GET /attempts": () => [attempt],
      "GET /progress": () => createProgress(),
    },
  });
  await pressControl("tab", "School");
  await pressControl("button", /Progress/);
}

it("shows the rank with the size of the cohort", async () => {
  await openProgress();

  expect(await screen.findByText("3rd of 24")).toBeOnTheScreen();
});

it("reads out the chart's weekly scores", async () => {
  await openProgress();
  await screen.findByText("Average score per week");

  emitLayoutEvents();

  expect(screen.getByLabelText("2 Mar: 58, 9 Mar: 86")).toBeOnTheScreen();
});

it("opens the exercise that trains a frequent error", async () => {
  await openProgress();

  await pressControl("button", /Parallel fifths/);

  expect(await screen.findByText("Chord 1 of 10")).toBeOnTheScreen();
});

it.each([
  ["{}", /gets another score. The recorded score is 80/],
  ["not JSON", "This answer cannot be shown"],
])("says when the stored answer %s does not support its score", async (answer, expectedText) => {
  await openProgress(createAttempt({ answer }));

  await pressControl("button", /10 Mar 2026/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("says when the exercise of a past attempt no longer exists", async () => {
  await openProgress(createAttempt({ exerciseId: "removed-1" }));

  await pressControl("button", /10 Mar 2026/);

  expect(await screen.findByText("This is no longer available.")).toBeOnTheScreen();
});
