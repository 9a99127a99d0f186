import { createHistory, pushState, redoStep, undoStep } from "./history";

it("redoes an undone step", () => {
  const history = pushState(createHistory("a"), "b");

  expect(redoStep(undoStep(history))).toEqual(history);
});

it("discards the redo steps at a new edit", () => {
  const history = pushState(undoStep(pushState(createHistory("a"), "b")), "c");

  expect(redoStep(history).present).toBe("c");
});

it("keeps the last 100 steps", () => {
  const states = Array.from({ length: 150 }, (_, index) => index + 1);
  const history = states.reduce((current, state) => pushState(current, state), createHistory(0));

  expect(states.reduce((current) => undoStep(current), history).present).toBe(50);
});
