import type { AxiosInstance } from "axios";

import type { Schemas } from "@/types/resources";

import { describeError } from "./errorDescription";
import type { DeviceServices, Unsubscribe } from "../device/types";

const PENDING_REPORT_KEY = "device.crashReport";

/**
 * Stores the latest report before sending it, so that it survives the end of the process.
 * Its own failures are ignored: reporting them would be a loop.
 */
export class CrashReporter {
  /** An error that recurs is reported once per launch. */
  private readonly seenReports = new Set<string>();

  /** `publicHttp` sends no token. */
  constructor(
    private readonly publicHttp: AxiosInstance,
    private readonly device: DeviceServices,
    private readonly build: Pick<Schemas["CrashReport"], "appVersion" | "platform">,
  ) {}

  startReporting(): Unsubscribe {
    const subscriptions = [
      this.device.uncaughtErrors.subscribe(this.reportError),
      this.device.connectivity.subscribe(
        (isOnline) => isOnline && Promise.allSettled([this.sendPendingReport()]),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Resolves once the report is stored, without waiting for the network. */
  readonly reportError = async (error: unknown): Promise<void> => {
    const report = JSON.stringify({ ...this.build, ...describeError(error) });
    if (this.seenReports.has(report)) {
      return;
    }
    this.seenReports.add(report);
    await Promise.allSettled([this.device.keyValueStorage.setItem(PENDING_REPORT_KEY, report)]);
    void Promise.allSettled([this.sendReport(report)]);
  };

  private async sendPendingReport(): Promise<void> {
    const report = await this.device.keyValueStorage.getItem(PENDING_REPORT_KEY);
    if (report) {
      await this.sendReport(report);
    }
  }

  private async sendReport(report: string): Promise<void> {
    const { keyValueStorage } = this.device;
    await this.publicHttp.post("/crash-reports", JSON.parse(report));
    if ((await keyValueStorage.getItem(PENDING_REPORT_KEY)) === report) {
      await keyValueStorage.removeItem(PENDING_REPORT_KEY);
    }
  }
}
