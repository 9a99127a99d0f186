import { uncaughtErrors } from "./uncaughtErrors";

it("runs React Native's handler only after the listener has finished", async () => {
  jest.useFakeTimers();
  const calls = [];
  let globalHandler = () => calls.push("previousHandler");
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  uncaughtErrors.subscribe(() => Promise.resolve().then(() => calls.push("listener")));

  globalHandler(new Error(), true);
  await jest.runAllTimersAsync();

  expect(calls).toEqual(["listener", "previousHandler"]);
});
