import { createFakeDevice } from "@/test/fakes/fakeDevice";
import { API_URL, failWithNetworkError, FakeServer } from "@/test/fakes/fakeServer";

import { CrashReporter } from "./crashReporter";
import { createHttpClient } from "../http/client";

const ROUTE = "POST /crash-reports";
const BUILD = { appVersion: "1.0.0", platform: "ios" };

let device;
let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer({ [ROUTE]: () => "" });
  device = createFakeDevice();
});

async function launchReporter(...errors) {
  const reporter = new CrashReporter(createHttpClient(API_URL), device, BUILD);
  reporter.startReporting();
  await Promise.all(errors.map(reporter.reportError));
  await jest.runAllTimersAsync();
}

it("sends the frames of a Hermes stack without its message or paths", async () => {
  const error = new TypeError("title=Chorale\n    at Moreau (home:10:30)");
  error.stack = `TypeError: ${error.message}
    at layoutScore (address at /var/containers/4F2A/main.jsbundle:1:52310)
    at map (native)`;

  await launchReporter(error);

  expect(server.listRequests(ROUTE)[0].body).toEqual({
    appVersion: "1.0.0",
    platform: "ios",
    errorType: "TypeError",
    frames: [{ functionName: "layoutScore", line: 1, column: 52310 }],
  });
});

it("sends only the type of a thrown value that is not an error", async () => {
  await launchReporter("lea.moreau");

  expect(server.listRequests(ROUTE)[0].body).toEqual({ ...BUILD, errorType: "string", frames: [] });
});

it("reports a recurring error once", async () => {
  const error = new Error();

  await launchReporter(error, error);

  expect(server.listRequests(ROUTE)).toHaveLength(1);
});

it("sends an undelivered report at the next launch only", async () => {
  server.handlers[ROUTE] = failWithNetworkError;
  await launchReporter(new Error());
  server = new FakeServer({ [ROUTE]: () => "" });

  await launchReporter();
  await launchReporter();

  expect(server.listRequests(ROUTE)).toHaveLength(1);
});
