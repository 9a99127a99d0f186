import { waitForMs } from "@/utils/timers";

import { ScoreTable } from "./scoreTable";
import { createTokenResponse } from "../factories/accounts";
import { failWithNetworkError, FakeServer, HttpFailure } from "../fakes/fakeServer";

export const START_TIME_MS = Date.parse("2026-03-10T09:00:00Z");
const LATENCY_MS = 20;
const LATE_REQUEST_DELAY_MS = 1_500;
const RESTORE_DURATION_MS = 600_000;

/** The API and its chat socket, behind a network that applies `faults` to the next requests. */
export class SimulatedServer extends FakeServer {
  faults = [];
  /** In order of arrival. As in the database, a replayed id keeps its first row. */
  attemptIds = new Set();
  messageIds = new Set();
  scores = new ScoreTable(() => this.clockOffsetMs + Math.floor(performance.now()));
  backupRows = new Map();
  clockOffsetMs = START_TIME_MS;
  outageCount = 0;
  tokenGeneration = 1;

  getAccessToken() {
    return `access-${this.tokenGeneration}`;
  }

  backUpScores() {
    this.backupRows = structuredClone(this.scores.rows);
  }

  restoreScores() {
    this.scores.rows = structuredClone(this.backupRows);
    this.clockOffsetMs += RESTORE_DURATION_MS;
  }

  findHandler() {
    return (request) => this.transmitRequest(() => this.routeRequest(request));
  }

  async transmitRequest(processRequest) {
    const fault = this.faults.shift();
    await waitForMs(LATENCY_MS);
    if (fault === "lateRequest") {
      void Promise.allSettled([waitForMs(LATE_REQUEST_DELAY_MS).then(processRequest)]);
    }
    if (fault === "droppedRequest" || fault === "lateRequest") {
      failWithNetworkError();
    }
    if (fault === "serverError") {
      throw new HttpFailure(500);
    }
    const response = JSON.parse(JSON.stringify(processRequest() ?? null));
    await waitForMs(fault === "slowResponse" ? LATE_REQUEST_DELAY_MS : LATENCY_MS);
    if (fault === "gatewayTimeout") {
      throw new HttpFailure(504);
    }
    return fault === "lostResponse" ? failWithNetworkError() : response;
  }

  routeRequest({ route, body, params, authorization }) {
    if (this.outageCount > 0) {
      throw new HttpFailure(503);
    }
    if (route === "POST /auth/refresh") {
      return createTokenResponse({ accessToken: this.getAccessToken() });
    }
    this.checkToken(authorization.replace("Bearer ", ""));
    const id = route.split("/")[2];
    switch (route) {
      case "POST /attempts":
        return void this.attemptIds.add(body.id);
      case "GET /scores":
        return this.scores.listScores();
      case `GET /scores/${id}/version`:
        return this.scores.getVersion(id, params.deviceId);
      case `PUT /scores/${id}`:
        return this.scores.saveScore(id, body);
      case `DELETE /scores/${id}`:
        return this.scores.deleteScore(id, params);
    }
    const score = this.scores.listScores().find((row) => route === `GET /scores/${row.id}`);
    if (!score) {
      throw new HttpFailure(404, "notFound");
    }
    return score;
  }

  checkToken(token) {
    if (token !== this.getAccessToken()) {
      throw new HttpFailure(401, "invalidToken");
    }
  }

  /** A fault or an expired token closes the socket. */
  createSocket(url) {
    const socket = { close: () => undefined };
    const transmitFrame = (processFrame, onAnswer) =>
      this.transmitRequest(() => {
        this.checkToken(new URL(url).searchParams.get("token"));
        return processFrame();
      }).then(onAnswer, () => socket.onclose());

    socket.send = (text) => {
      const { clientId } = JSON.parse(text);
      void transmitFrame(
        () => void this.messageIds.add(clientId),
        () => socket.onmessage({ data: JSON.stringify({ type: "ack", clientId }) }),
      );
    };
    void transmitFrame(
      () => undefined,
      () => socket.onopen(),
    );
    return socket;
  }
}
