/** A model of `server/tierce/scores/service.py` for one owner. */
export class ScoreTable {
  rows = new Map();
  /** The content of every revision, by `"id@revision"`. It survives a restored backup. */
  history = new Map();
  copyCount = 0;

  constructor(getTimeMs) {
    this.getTimeMs = getTimeMs;
  }

  listScores() {
    return [...this.rows.values()].filter((row) => !row.isDeleted);
  }

  getVersion(id, deviceId) {
    const { revision = 0, isDeleted = false, lastSaveIds = {} } = this.rows.get(id) ?? {};
    return { revision, isDeleted, lastSaveId: lastSaveIds[deviceId] ?? null };
  }

  saveScore(id, request) {
    const { deviceId, saveId } = request;
    const timeMs = Math.min(Date.parse(request.updatedAt), this.getTimeMs());
    const save = { ...request, updatedAt: new Date(timeMs).toISOString() };
    const row = this.rows.get(id) ?? { id, revision: 0, isDeleted: true, lastSaveIds: {} };
    this.rows.set(id, row);

    const isReplay = row.lastSaveIds[deviceId] === saveId;
    const isSuperseded =
      !isReplay && row.deviceId === deviceId && request.updatedAt < row.updatedAt;
    let conflictCopy = null;
    if (!isReplay && !isSuperseded) {
      row.lastSaveIds[deviceId] = saveId;
      if (row.isDeleted || !hasDiverged(row, save)) {
        this.applySave(row, save);
      } else {
        conflictCopy = this.resolveConflict(row, save);
      }
    }
    return { score: row, isCurrent: row.deviceId === deviceId, isSuperseded, conflictCopy };
  }

  deleteScore(id, params) {
    const row = this.rows.get(id);
    if (row && !hasDiverged(row, params)) {
      Object.assign(row, { isDeleted: true, title: "", content: "" });
    }
  }

  applySave(row, { title, content, updatedAt, deviceId }) {
    const revision = Math.max(row.revision + 1, Math.floor(this.getTimeMs() / 1_000));
    Object.assign(row, { title, content, updatedAt, deviceId, revision });
    Object.assign(row, { isDeleted: false, isConflictCopy: false });
    this.history.set(`${row.id}@${revision}`, content);
  }

  resolveConflict(row, save) {
    if (row.title === save.title && row.content === save.content) {
      this.applySave(row, save);
      return null;
    }
    const older = save.updatedAt < row.updatedAt ? save : row;
    const { title, content, updatedAt } = older;
    const id = `copy-${++this.copyCount}`;
    const copy = { id, title, content, updatedAt, revision: 1, isConflictCopy: true };
    this.rows.set(id, { ...copy, lastSaveIds: {} });
    this.history.set(`${id}@1`, content);
    if (older === row) {
      this.applySave(row, save);
    }
    return copy;
  }
}

function hasDiverged(row, { baseRevision, deviceId }) {
  return row.revision !== baseRevision && row.deviceId !== deviceId;
}
