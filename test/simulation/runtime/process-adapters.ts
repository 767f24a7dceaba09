import type { Adapters } from "@/platform/adapters";
import type { FileStorage } from "@/platform/file-storage";

import { createFakeAdapters } from "../../fakes/fake-adapters";
import type { Device } from "./device";
import { InjectedWriteError, suspendForever } from "./faults";
import { sendDeviceRequest } from "./network";

const WRITE_METHOD_PATTERN = /^(write|append|copy|move|import|remove)/;
/** The sync client calls none of the other adapters. */
const UNUSED_ADAPTERS = createFakeAdapters();

/** The adapters of one launch of the app. After its kill, every call suspends forever. */
export function createProcessAdapters(device: Device, killSignal: AbortSignal): Adapters {
  const { history, storage, files, clock } = device;

  async function runOperation<Result>(isWrite: boolean, operation: () => Promise<Result>) {
    if (killSignal.aborted) return suspendForever();
    const fault = device.takeStorageFault(isWrite);
    if (fault?.kind === "writeFailure") throw new InjectedWriteError("Injected write failure");
    if (fault?.kind === "killBeforeWrite") device.killApp();
    if (fault?.kind === "slowStorage")
      await new Promise<void>((resume) =>
        history.scheduler.scheduleTask(resume, fault.delayStepCount),
      );
    if (killSignal.aborted) return suspendForever();
    const result = await operation();
    if (fault?.kind === "killAfterWrite") device.killApp();
    return killSignal.aborted ? suspendForever() : result;
  }

  function interceptMethods<Target extends object>(
    target: Target,
    overrides: Partial<Target> = {},
  ) {
    return new Proxy(target, {
      get: (_target, name) =>
        Reflect.get(overrides, name) ??
        ((...args: unknown[]) =>
          runOperation(WRITE_METHOD_PATTERN.test(String(name)), async () =>
            Reflect.apply(Reflect.get<object, PropertyKey>(target, name), target, args),
          )),
    });
  }

  const uploadFile: FileStorage["uploadFile"] = async (path, { url, headers, signal }) => {
    const body = Buffer.from(await runOperation(false, () => files.readBytes(path)));
    const response = await sendDeviceRequest(device, { method: "PUT", url, headers, body, signal });
    return { status: response.status, body: response.body.toString() };
  };

  return {
    ...UNUSED_ADAPTERS,
    // iOS writes a batch key by key, and removes one in no particular order.
    storage: interceptMethods(storage, {
      async writeEntries(entries) {
        for (const entry of entries) await runOperation(true, () => storage.writeEntries([entry]));
      },
      async removeKeys(keys) {
        for (const key of [...keys].reverse())
          await runOperation(true, () => storage.removeKeys([key]));
      },
    }),
    secureStorage: interceptMethods(device.secureStorage),
    files: interceptMethods<FileStorage>(files, { uploadFile }),
    clock: {
      getTimeMs: clock.getTimeMs,
      startTimer: (callback, delayMs) =>
        clock.startTimer(() => killSignal.aborted || callback(), delayMs),
    },
    crashReporter: { reportError: (error) => history.reportError(error) },
  };
}
