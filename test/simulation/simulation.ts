import { submitAttempt } from "@/store/attempts";
import { queueMessage } from "@/store/chat/chatWrites";
import { queueScoreUpload } from "@/store/scores/scoreQueue";
import { createScore, deleteScore, openScore, saveScore } from "@/store/scores/scores";
import { refreshScores } from "@/store/scores/scoreSync";
import { runExclusive } from "@/utils/runExclusive";
import { waitForMs } from "@/utils/timers";

import { SimulatedPhone } from "./simulatedPhone";
import { SimulatedServer, START_TIME_MS } from "./simulatedServer";
import { createAttempt } from "../factories/exercises";
import { createScore as buildScore } from "../factories/scores";

const SCORE = buildScore([["C4/1"]]);
/** Longer than the slowest response. */
const OUTAGE_MS = 1_900;
const QUIESCENCE_MS = 120_000;

/** Each save appends one edit id to the score's composer, so any form of a score lists its edits. */
function listEditIds(text = "") {
  return text.match(/edit-\d+/g) ?? [];
}

function waitForWrites(app) {
  return app.dispatch((_dispatch, _getState, { flushState }) => flushState());
}

/** One student with two phones. Each method that takes a phone is a command of the model. */
export class Simulation {
  server = new SimulatedServer();
  phones = ["phone", "tablet"].map((name) => new SimulatedPhone(name, this.server));
  /** The attempts, messages and edits that must reach the server, in the order of their creation. */
  expectedIds = new Set();
  /** Edits that the student deleted, or of which the lost database had the only copy. */
  exemptIds = new Set();
  editCount = 0;

  async runCommands(commands) {
    for (const phone of this.phones) {
      await phone.launchApp();
    }
    for (const { name, phoneIndex, argument, delayMs } of commands) {
      const phone = this.phones[phoneIndex];
      jest.setSystemTime(START_TIME_MS + performance.now() + phone.clockOffsetMs);
      // A command is not awaited, so the next ones interleave with it.
      void this[name](phone, argument);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    await this.recoverFromFaults();
    this.phones.forEach((phone) => phone.killApp());
    await jest.advanceTimersByTimeAsync(QUIESCENCE_MS);
  }

  /** Repairs the network and lets each phone refresh, without a restart. */
  async recoverFromFaults() {
    this.server.faults = [];
    for (const phone of [...this.phones, ...this.phones, ...this.phones]) {
      this.setOnline(phone, true);
      await jest.advanceTimersByTimeAsync(QUIESCENCE_MS);
    }
  }

  /** Expects `id` on the server, unless the app is killed before it has finished `write`. */
  async expectAfterWrite(app, id, write) {
    const result = await write;
    if (!app.session.hasEnded()) {
      this.expectedIds.add(id);
    }
    return result;
  }

  submitAttempt({ app }) {
    const id = `attempt-${app.device.createId()}`;
    app.dispatch(submitAttempt(createAttempt({ id, createdAt: new Date().toISOString() })));
    return this.expectAfterWrite(app, id, waitForWrites(app));
  }

  sendMessage({ app }) {
    const clientId = `message-${app.device.createId()}`;
    app.dispatch(queueMessage({ threadId: "thread-1", clientId, text: "Hello" }));
    return this.expectAfterWrite(app, clientId, waitForWrites(app));
  }

  async createScore({ app }) {
    const score = { ...SCORE, composer: `edit-${++this.editCount}` };
    await this.expectAfterWrite(app, score.composer, app.dispatch(createScore(score)));
  }

  async openEditor(phone, recordIndex) {
    const { app } = phone;
    const editor = { scoreId: phone.listRecords()[recordIndex]?.id };
    app.editor = editor;
    // A score that has not been downloaded fails to open when its request does.
    editor.opened = await app.dispatch(openScore(editor.scoreId)).catch(() => undefined);
  }

  async editScore(phone) {
    const { app } = phone;
    if (!app.editor?.opened) {
      await this.openEditor(phone, 0);
    }
    const { scoreId, opened } = app.editor ?? {};
    if (opened) {
      const editId = `edit-${++this.editCount}`;
      opened.score = { ...opened.score, composer: `${opened.score.composer} ${editId}` };
      await this.expectAfterWrite(app, editId, app.dispatch(saveScore(scoreId, opened)));
      app.dispatch(queueScoreUpload(scoreId));
    }
  }

  async deleteScore(phone, recordIndex) {
    const { app } = phone;
    const record = phone.listRecords()[recordIndex];
    if (record) {
      app.editor = undefined;
      // The deletion waits for the score's pending writes, and covers them too.
      void runExclusive(record.id, async () => this.exemptListedVersion(phone, record.id));
      await app.dispatch(deleteScore(record.id));
    }
  }

  exemptListedVersion(phone, scoreId) {
    const record = phone.listRecords().find(({ id }) => id === scoreId);
    if (record) {
      const listedContent = this.server.scores.history.get(`${scoreId}@${record.revision}`);
      const editIds = [listedContent, phone.readFileText(record)].flatMap((text) =>
        listEditIds(text),
      );
      editIds.forEach((id) => this.exemptIds.add(id));
    }
  }

  refreshScores({ app }) {
    return Promise.allSettled([app.dispatch(refreshScores())]);
  }

  restartApp(phone) {
    phone.killApp();
    return phone.launchApp();
  }

  setOnline({ app }, isOnline) {
    app.device.connectivity.setValue(isOnline);
  }

  setClock(phone, offsetMs) {
    phone.clockOffsetMs = offsetMs;
  }

  injectFaults(_phone, faults) {
    this.server.faults.push(...faults);
  }

  expireTokens() {
    this.server.tokenGeneration++;
  }

  backUpServer() {
    this.server.backUpScores();
  }

  async restoreServer() {
    this.server.outageCount++;
    await waitForMs(OUTAGE_MS);
    this.server.outageCount--;
    const serverIds = this.listServerEditIds();
    this.server.restoreScores();
    const remainingIds = [
      ...this.listServerEditIds(),
      ...this.phones.flatMap((phone) => Object.values(this.getPhoneScores(phone)).flat()),
    ];
    serverIds.filter((id) => !remainingIds.includes(id)).forEach((id) => this.exemptIds.add(id));
  }

  listExpectedIds(prefix) {
    return [...this.expectedIds].filter((id) => id.startsWith(prefix) && !this.exemptIds.has(id));
  }

  listServerEditIds() {
    return Object.values(this.getServerScores()).flat();
  }

  getServerScores() {
    const rows = this.server.scores.listScores();
    return Object.fromEntries(rows.map(({ id, content }) => [id, listEditIds(content)]));
  }

  getPhoneScores(phone) {
    return Object.fromEntries(
      phone.listRecords().map((record) => [record.id, listEditIds(phone.readFileText(record))]),
    );
  }
}
