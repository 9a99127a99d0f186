import { exportMusicXml } from "@/music/formats/musicxml/exportMusicXml";
import { createProfile } from "@/test/factories/accounts";
import { formatVoice } from "@/test/factories/editing";
import { createScore as buildScore } from "@/test/factories/scores";
import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { failWith, FakeServer } from "@/test/fakes/fakeServer";
import { openTestStore } from "@/test/openTestStore";

import { startAutosave } from "./autosave";
import { createScore, deleteScore, openScore, renameScore, saveScore } from "./scores";
import { selectScoreRecords } from "./scores.slice";
import { refreshScores } from "./scoreSync";
import { removeItem, selectOutboxItems } from "../outbox/outbox.slice";

const SCORE_ID = "score-1";
const [ORIGINAL, EDITED, REMOTE] = ["C4/1", "D4/1", "E4/1"].map((voice) => buildScore([[voice]]));
const SUMMARY = {
  id: SCORE_ID,
  title: "Test score",
  updatedAt: "2026-01-05T09:00:00Z",
  isConflictCopy: false,
};

let device;
let server;
let opened;
let serverScores;
let serverVersion;

function setServerScore(score, revision) {
  serverScores = [{ ...SUMMARY, revision, content: exportMusicXml(score) }];
  serverVersion = { revision, isDeleted: false, lastSaveId: null };
}

function deleteServerScore() {
  serverScores = [];
  serverVersion.isDeleted = true;
}

async function restartApp(user) {
  await opened?.closeStore({ isSignedOut: false });
  opened = await openTestStore(device, user);
  await jest.advanceTimersByTimeAsync(10);
}

async function runThunk(thunk) {
  const result = await opened.store.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(10);
  return result;
}

async function readVoice(scoreId = SCORE_ID) {
  return formatVoice((await runThunk(openScore(scoreId))).score);
}

function listIds() {
  return selectScoreRecords(opened.store.getState()).map(({ id }) => id);
}

async function startEditing() {
  const options = { scoreId: SCORE_ID, getScore: () => EDITED, onResult: jest.fn() };
  return runThunk(startAutosave({ ...options, opened: await runThunk(openScore(SCORE_ID)) }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  setServerScore(ORIGINAL, 1);
  server = new FakeServer({
    "GET /scores": () => serverScores,
    [`GET /scores/${SCORE_ID}`]: () => serverScores[0],
    [`GET /scores/${SCORE_ID}/version`]: () => serverVersion,
    [`PUT /scores/${SCORE_ID}`]: () => ({ score: { ...SUMMARY, revision: 9 }, isCurrent: true }),
  });
  opened = undefined;
  await restartApp();
});

afterEach(async () => {
  await opened.closeStore({ isSignedOut: false });
  jest.clearAllTimers();
});

describe("autosave", () => {
  it.each([
    ["after 5 seconds", () => jest.advanceTimersByTimeAsync(5_000)],
    ["in the background", () => device.lifecycle.setValue(false)],
    ["when it stops", (autosave) => autosave.stopAutosave()],
  ])("writes %s", async (_, trigger) => {
    await trigger(await startEditing());

    expect(await readVoice()).toBe("D4/1");
  });

  it("reports a failed write and keeps the previous file", async () => {
    const autosave = await startEditing();
    jest.spyOn(device.fileStorage, "setItem").mockRejectedValue(new Error("disk full"));

    await autosave.flushEdits();

    expect(opened.store.getState().notices.latest).toEqual({ messageKey: "writeFailed" });
    expect(await readVoice()).toBe("C4/1");
  });

  it("uploads nothing after a failed write", async () => {
    const autosave = await startEditing();
    jest.spyOn(device.fileStorage, "setItem").mockRejectedValue(new Error("disk full"));

    await runThunk(autosave.flushEdits);

    expect(server.listRequests(`PUT /scores/${SCORE_ID}`)).toEqual([]);
  });

  it("sends the revision that the editor opened, although a later one was downloaded", async () => {
    await startEditing();
    setServerScore(REMOTE, 2);
    await runThunk(refreshScores());

    await jest.advanceTimersByTimeAsync(5_000);

    expect(server.listRequests(`PUT /scores/${SCORE_ID}`)).toMatchObject([
      { body: { baseRevision: 1 } },
    ]);
  });
});

it("reopens 300 scores after a restart", async () => {
  device.connectivity.setValue(false);
  const scoreIds = await Promise.all(
    Array.from({ length: 300 }, () => opened.store.dispatch(createScore(EDITED))),
  );

  await restartApp();

  const reopened = await Promise.all(scoreIds.map((id) => opened.store.dispatch(openScore(id))));
  expect(reopened.map(({ score }) => formatVoice(score))).toEqual(Array(300).fill("D4/1"));
});

it("uploads after a restart what was only saved", async () => {
  await runThunk(saveScore(SCORE_ID, { score: EDITED, baseRevision: 1 }));

  await restartApp();

  expect(server.listRequests(`PUT /scores/${SCORE_ID}`)).toHaveLength(1);
});

it("keeps an edit whose record was lost in a crash", async () => {
  const storedValues = new Map(device.keyValueStorage.values);
  await runThunk(saveScore(SCORE_ID, { score: EDITED, baseRevision: 1 }));
  device.keyValueStorage.values = storedValues;
  setServerScore(REMOTE, 2);

  await restartApp();

  expect(await readVoice()).toBe("D4/1");
});

it("downloads a change from another device", async () => {
  setServerScore(REMOTE, 2);

  await runThunk(refreshScores());

  expect(await readVoice()).toBe("E4/1");
});

it("removes a score that another device deleted", async () => {
  deleteServerScore();

  await runThunk(refreshScores());

  expect([listIds(), device.fileStorage.values.size]).toEqual([[], 0]);
});

it("keeps an edited score that another device deleted", async () => {
  await runThunk(saveScore(SCORE_ID, { score: EDITED, baseRevision: 1 }));
  deleteServerScore();

  await runThunk(refreshScores());

  expect(await readVoice()).toBe("D4/1");
});

it("uploads a score again that a restored server does not know", async () => {
  serverScores = [];
  serverVersion.revision = 0;

  await runThunk(refreshScores());

  expect(server.listRequests(`PUT /scores/${SCORE_ID}`)).toMatchObject([
    { body: { content: exportMusicXml(ORIGINAL) } },
  ]);
});

it("uploads a score again of which a restored server has a lower revision", async () => {
  setServerScore(REMOTE, 2);
  await runThunk(refreshScores());
  setServerScore(ORIGINAL, 1);

  await runThunk(refreshScores());

  expect(server.listRequests(`PUT /scores/${SCORE_ID}`)).toMatchObject([
    { body: { content: exportMusicXml(REMOTE), baseRevision: 0 } },
  ]);
});

it.each([
  ["refused", failWith(403, "forbidden")],
  ["discarded", failWith(413)],
])("syncs at the next launch a score whose upload was %s", async (_, failUpload) => {
  jest.spyOn(server.handlers, `PUT /scores/${SCORE_ID}`).mockImplementationOnce(failUpload);
  await runThunk(renameScore(SCORE_ID, "Renamed"));
  selectOutboxItems(opened.store.getState()).forEach(({ id }) =>
    opened.store.dispatch(removeItem(id)),
  );

  await restartApp();

  expect(selectScoreRecords(opened.store.getState())).toMatchObject([
    { syncState: "synced", revision: 9 },
  ]);
});

describe("with a corrupt score file", () => {
  beforeEach(() => device.fileStorage.setItem(`student-1/scores/${SCORE_ID}.score`, "id\n{"));

  it("opens the other scores", async () => {
    device.connectivity.setValue(false);
    const otherId = await runThunk(createScore(EDITED));

    await restartApp();

    expect(await readVoice(otherId)).toBe("D4/1");
  });

  it("downloads that score again", async () => {
    expect(await readVoice()).toBe("C4/1");
  });
});

it("does not list a score whose deletion is still queued", async () => {
  await runThunk(deleteScore(SCORE_ID));

  await runThunk(refreshScores());

  expect(listIds()).toEqual([]);
});

it("shows no score of the previous account", async () => {
  device.connectivity.setValue(false);

  await restartApp(createProfile({ id: "another-user" }));

  expect(listIds()).toEqual([]);
});
