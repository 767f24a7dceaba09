import assert from "node:assert/strict";

import { GatewayError } from "@/api/gateway-error";

import { ActionLog } from "../oracle/action-log";
import { checkDevice } from "../oracle/check-device";
import { checkExchange } from "../oracle/check-exchange";
import { GatewayModel } from "../oracle/gateway-model";
import { type GatewayRows, readGatewayRows } from "../oracle/gateway-rows";
import type { Baseline } from "../setup/baseline";
import type { Statistics } from "../statistics";
import { Device } from "./device";
import { InjectedWriteError } from "./faults";
import { type HttpRequest, type HttpResponse, sendHttpRequest } from "./http-exchange";
import { Scheduler } from "./scheduler";

/** One run of generated commands, from the baseline to the final check. */
export class History {
  readonly scheduler = new Scheduler();
  readonly actionLog = new ActionLog();
  readonly trace: string[] = [];
  readonly model: GatewayModel;
  readonly devices: Device[];
  private readonly unexpectedErrors: unknown[] = [];
  private versionResponse: HttpResponse | undefined;
  private labelCount = 0;

  constructor(
    readonly baseline: Baseline,
    private readonly statistics: Statistics,
    private cachedRows: GatewayRows | null,
  ) {
    this.model = new GatewayModel(cachedRows!);
    this.devices = baseline.deviceImages.map((image) => new Device(this, image));
  }

  /** A unique text, so that each comment and value can be traced to one action. */
  createLabel(prefix: string) {
    this.labelCount += 1;
    return `${prefix}-${this.labelCount}`;
  }

  /** A UUID in the order of creation, so that sorting by id is repeatable. */
  createId() {
    this.labelCount += 1;
    return `00000000-0000-4000-8000-${String(this.labelCount).padStart(12, "0")}`;
  }

  recordEvent(name: string, device?: Device, detail = "") {
    this.statistics.countEvent(name);
    this.trace.push(`${device?.image.name ?? "gateway"}: ${name} ${detail}`);
  }

  /** Injected faults may surface as these two errors. Any other error fails the history. */
  reportError(error: unknown) {
    if (error instanceof InjectedWriteError || error instanceof GatewayError) return;
    this.unexpectedErrors.push(error);
  }

  async getGatewayRows() {
    return (this.cachedRows ??= await readGatewayRows(this.baseline.database));
  }

  /** Runs a change by the back end or an administrator between two requests. */
  changeGateway(applyChange: () => Promise<unknown>) {
    this.scheduler.scheduleTask(async () => {
      await applyChange();
      this.cachedRows = null;
    });
  }

  /** The oracle sees every answer of the gateway, including those that the device never gets. */
  async deliverRequest(request: HttpRequest, employeeId: string | null) {
    const { url } = this.baseline.gateway;
    if (request.path === "/version")
      return (this.versionResponse ??= await sendHttpRequest(url, request));
    const response = await sendHttpRequest(url, request);
    if (request.method === "POST") this.cachedRows = null;
    this.trace.push(
      `  ${employeeId} ${request.method} ${request.path.split("?")[0]} ${response.status}`,
    );
    await checkExchange(this, { request, response, employeeId });
    return response;
  }

  async runStep() {
    await this.scheduler.runStep();
    assert.ifError(this.unexpectedErrors[0]);
    for (const device of this.devices) checkDevice(this, device);
  }
}
