import { setMaxListeners } from "node:events";

import { type AxiosAdapter, AxiosError, type GenericAbortSignal } from "axios";

import type { Device } from "./device";
import { type NetworkFault, suspendForever } from "./faults";
import { type HttpRequest, type HttpResponse, isItemRequest, parseBody } from "./http-exchange";

type DeviceRequest = Omit<HttpRequest, "path"> & { url: string; signal?: GenericAbortSignal };

const buildResponse = (status: number, text: string, headers = {}) => {
  return { status, headers, body: Buffer.from(text) };
};
const THROTTLING_PROBLEM = { type: "about:blank", title: "", status: 429, detail: "", details: {} };

/** What answers in place of the gateway, which never sees the request. */
const SUBSTITUTE_RESPONSES: Partial<Record<NetworkFault["kind"], HttpResponse>> = {
  errorBeforeCommit: buildResponse(503, "Service Unavailable"),
  proxyRefusal: buildResponse(403, "<html>Blocked</html>"),
  captivePortal: buildResponse(200, "<html>Sign in to the network</html>"),
  throttling: buildResponse(
    429,
    JSON.stringify({ ...THROTTLING_PROBLEM, code: "too_many_requests" }),
    { "retry-after": "20" },
  ),
};

/** Passes a request to the gateway through the device's pending fault. */
export function sendDeviceRequest(device: Device, { url, signal, ...parts }: DeviceRequest) {
  const { history, killController } = device;
  if (killController.signal.aborted) return suspendForever();
  const request = { ...parts, path: url.slice(device.image.serverUrl.length) };
  const employeeId = device.getState().account?.id ?? null;
  const deliverRequest = () => history.deliverRequest(request, employeeId);

  return new Promise<HttpResponse>((resolve, reject) => {
    const respond = (response: HttpResponse) => killController.signal.aborted || resolve(response);
    const fail = () => killController.signal.aborted || reject(new AxiosError("No response"));
    if (device.isOffline || signal?.aborted) return fail();
    // Any number of requests may listen to the signal of one sync.
    if (signal instanceof EventTarget) setMaxListeners(0, signal);
    signal?.addEventListener?.("abort", fail);

    const { kind, delayStepCount = 0 } =
      device.takeNetworkFault(`${request.method} ${request.path}`) ?? {};
    const substitute = kind && SUBSTITUTE_RESPONSES[kind];
    if (substitute) return respond(substitute);
    if (kind === "lostRequest") return fail();
    if (kind === "lateRequest") fail();

    const record = isItemRequest(request)
      ? history.actionLog.findRecordByItemId(parseBody<{ id: string }>(request).id)
      : undefined;
    const earlierRefusalCount = record?.refusalCount;

    async function exchangeRequest() {
      // The protocol assumes that a request does not outlive the refusal of its own repeat.
      if (record?.refusalCount !== earlierRefusalCount) return void fail();
      if (kind === "duplicateRequest") await deliverRequest();
      const response = await deliverRequest();
      if (kind === "killDuringRequest") device.killApp();
      else if (kind === "lostResponse") fail();
      else if (kind === "errorAfterCommit") respond(buildResponse(502, "Bad Gateway"));
      else if (kind === "slowResponse")
        history.scheduler.scheduleTask(() => void respond(response), delayStepCount);
      else respond(response);
    }
    const isDelayed = kind === "lateRequest" || kind === "slowRequest";
    history.scheduler.scheduleTask(exchangeRequest, isDelayed ? delayStepCount : 0);
  });
}

/** Routes the app's axios requests through `sendDeviceRequest`. */
export function createAxiosAdapter(devices: readonly Device[]): AxiosAdapter {
  return async (config) => {
    const url = config.url!.startsWith("/") ? config.baseURL + config.url! : config.url!;
    const device = devices.find(({ image }) => url.startsWith(`${image.serverUrl}/`))!;
    const query = new URLSearchParams(
      Object.entries<string>(config.params ?? {}).filter(([, value]) => value !== undefined),
    );
    const { status, headers, body } = await sendDeviceRequest(device, {
      method: config.method!.toUpperCase(),
      url: query.size > 0 ? `${url}?${query}` : url,
      headers: Object.fromEntries(
        Object.entries(config.headers.toJSON(true)).map(([name, value]) => [name, String(value)]),
      ),
      body: config.data ?? undefined,
      signal: config.signal,
    });
    const data = config.responseType === "arraybuffer" ? body : body.toString();
    const response = { status, statusText: "", headers, data, config };
    if (status >= 300) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };
}
