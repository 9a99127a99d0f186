import { Session } from "@/services/session/session";
import { openStore } from "@/store/openStore";
import { selectScoreRecords } from "@/store/scores/scores.slice";
import { waitForMs } from "@/utils/timers";

import { createTokenResponse } from "../factories/accounts";
import { createFakeDevice, FakeStorage } from "../fakes/fakeDevice";
import { API_URL } from "../fakes/fakeServer";

const WRITE_DURATION_MS = 10;

/** Its writes take time, so that a crash can fall between two of them. */
class SlowStorage extends FakeStorage {
  constructor(previousStorage) {
    super();
    this.values = new Map(previousStorage?.values);
  }

  async setItem(key, value) {
    await waitForMs(WRITE_DURATION_MS);
    this.values.set(key, value);
  }
}

/** The real store on a fake device. `app` is one run, from a launch to a crash. */
export class SimulatedPhone {
  clockOffsetMs = 0;
  idCount = 0;

  constructor(name, server) {
    this.name = name;
    this.server = server;
  }

  /** Starts from what the previous run had written when it was killed. */
  async launchApp() {
    const device = {
      ...createFakeDevice(),
      createId: () => `${this.name}-${++this.idCount}`,
      createSocket: (url) => this.server.createSocket(url),
      fileStorage: new SlowStorage(this.app?.device.fileStorage),
      keyValueStorage: new SlowStorage(this.app?.device.keyValueStorage),
    };
    device.connectivity.setValue(this.app?.device.connectivity.value ?? true);
    const session = new Session(API_URL, createTokenResponse(), { onRefreshed: () => undefined });
    const { store, closeStore } = await openStore({ device, session, http: session.http });
    this.app = { ...store, closeStore, device, session };
  }

  /** The killed run sends no further request, and the next one never sees its later writes. */
  killApp() {
    this.app.session.end();
    void this.app.closeStore({ isSignedOut: false });
  }

  listRecords() {
    return selectScoreRecords(this.app.getState());
  }

  readFileText({ id, file }) {
    const path = `${this.app.session.userId}/scores/${id}.score`;
    return (file && this.app.device.fileStorage.values.get(path)) ?? "";
  }
}
