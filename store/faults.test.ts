import fc from "fast-check";

import { Simulation } from "@/test/simulation/simulation";

import { selectUnsentCount } from "./signOut";

const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 25);
const TIMEOUT_MS = RUN_COUNT * 2_000;
const YEAR_MS = 365 * 24 * 3_600_000;
const FAULTS = [
  "droppedRequest",
  "lateRequest",
  "lostResponse",
  "slowResponse",
  "serverError",
  "gatewayTimeout",
];

function createCommand(name, weight, argument = fc.constant(null)) {
  const phoneIndex = fc.nat(1);
  const delayMs = fc.constantFrom(2_000, 200, 55, 35, 25, 15, 1);
  return {
    weight,
    arbitrary: fc.record({ name: fc.constant(name), phoneIndex, argument, delayMs }),
  };
}

const FAULT_COMMANDS = [
  createCommand("injectFaults", 3, fc.array(fc.constantFrom(...FAULTS), { maxLength: 4 })),
  createCommand("restartApp", 3),
  createCommand("setClock", 2, fc.constantFrom(0, -60_000, 60_000, -YEAR_MS, YEAR_MS)),
  createCommand("setOnline", 1, fc.boolean()),
  createCommand("expireTokens", 1),
];
const OUTBOX_COMMANDS = [createCommand("submitAttempt", 5), createCommand("sendMessage", 5)];
const SCORE_COMMANDS = [
  createCommand("editScore", 10),
  createCommand("refreshScores", 4),
  createCommand("openEditor", 2, fc.nat(1)),
  createCommand("createScore", 1),
  createCommand("deleteScore", 1, fc.nat(1)),
];
const BACKUP_COMMANDS = [createCommand("backUpServer", 2), createCommand("restoreServer", 2)];
/** Gives both phones one score. */
const SETUP_COMMANDS = [
  { name: "createScore", phoneIndex: 0, delayMs: 1_000 },
  { name: "refreshScores", phoneIndex: 1, delayMs: 1_000 },
];

/** Calls `checkOutcome` after each random sequence of `commandTypes` and faults. */
function checkSimulations(commandTypes, checkOutcome) {
  const commands = fc.array(fc.oneof(...commandTypes, ...FAULT_COMMANDS), {
    maxLength: 40,
    size: "max",
  });
  const property = fc.asyncProperty(commands, async (sequence) => {
    jest.useFakeTimers();
    // The jitter of the backoff would make a failure unrepeatable.
    const randomSpy = jest.spyOn(Math, "random").mockReturnValue(0.5);
    const simulation = new Simulation();
    await simulation.runCommands([...SETUP_COMMANDS, ...sequence]);
    randomSpy.mockRestore();
    checkOutcome(simulation);
  });
  return fc.assert(property, { numRuns: RUN_COUNT });
}

jest.setTimeout(TIMEOUT_MS);

it("delivers every attempt and message once and in order", () =>
  checkSimulations([...OUTBOX_COMMANDS, createCommand("editScore", 2)], (simulation) => {
    const { attemptIds, messageIds } = simulation.server;
    const receivedIds = [...attemptIds, ...messageIds].filter((id) =>
      simulation.expectedIds.has(id),
    );

    for (const prefix of ["attempt-phone", "attempt-tablet", "message-phone", "message-tablet"]) {
      expect(receivedIds.filter((id) => id.startsWith(prefix))).toEqual(
        simulation.listExpectedIds(prefix),
      );
    }
  }));

it.each([
  ["two phones", SCORE_COMMANDS],
  ["two phones and a restored server", [...SCORE_COMMANDS, ...BACKUP_COMMANDS]],
])("loses no saved edit between %s", (_, commandTypes) =>
  checkSimulations(commandTypes, (simulation) => {
    expect(simulation.listServerEditIds()).toEqual(
      expect.arrayContaining(simulation.listExpectedIds("edit")),
    );
  }),
);

it("leaves both phones with the server's scores and no unsent work", () =>
  checkSimulations([...SCORE_COMMANDS, ...BACKUP_COMMANDS], (simulation) => {
    for (const phone of simulation.phones) {
      expect(simulation.getPhoneScores(phone)).toEqual(simulation.getServerScores());
      expect(selectUnsentCount(phone.app.getState())).toBe(0);
    }
  }));
