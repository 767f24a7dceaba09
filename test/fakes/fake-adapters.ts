import { randomBytes, randomUUID } from "node:crypto";

import type { Adapters } from "@/platform/adapters";
import type { CertStore } from "@/platform/cert-store";
import type { PushChannelFactory } from "@/platform/push-channel";

import { FakePushChannel } from "../../dev/adapters/fake-push-channel";
import { MemoryNotifier } from "../../dev/adapters/memory-notifier";
import { createFakeCamera } from "./fake-camera";
import { FakeCertStore } from "./fake-cert-store";
import { FakeNetwork } from "./fake-network";
import { FakeSheetWindow } from "./fake-sheet-window";
import { FakeFileStorage } from "./file-storage";
import { ManualClock } from "./manual-clock";
import { MemorySecureStorage } from "./memory-secure-storage";
import { MemoryStorage } from "./memory-storage";

const createPushChannel: PushChannelFactory = () => new FakePushChannel();

function createDefaultAdapters() {
  return {
    storage: new MemoryStorage(),
    secureStorage: new MemorySecureStorage(),
    files: new FakeFileStorage(),
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
    camera: createFakeCamera(),
    datePicker: { presentation: "dialog", pickDate: jest.fn().mockResolvedValue(null) },
    SheetWindow: FakeSheetWindow,
    externalApps: {
      openFile: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      editFile: jest.fn().mockResolvedValue(undefined),
    },
    random: {
      createUuid: () => randomUUID(),
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    },
    clock: new ManualClock(),
    network: new FakeNetwork(),
    deviceInfo: { platform: "ios", model: "Test phone", appVersion: "0.1.0", isHttpAllowed: true },
    crashReporter: { reportError: jest.fn() },
    haptics: { playFeedback: jest.fn() },
    appearance: { setTheme: jest.fn() },
    biometrics: {
      hasPasscode: jest.fn().mockResolvedValue(true),
      authenticate: jest.fn().mockResolvedValue("authenticated"),
    },
    screenPrivacy: { setContentHidden: jest.fn().mockResolvedValue(undefined) },
    notifier: new MemoryNotifier(),
    backgroundSync: {
      register: jest.fn().mockResolvedValue(undefined),
      unregister: jest.fn().mockResolvedValue(undefined),
    },
    createPushChannel,
    createCertStore: (getAccount): CertStore => new FakeCertStore(getAccount),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createDefaultAdapters>;

export function createFakeAdapters<Overrides extends Partial<Adapters> = object>(
  overrides?: Overrides,
): FakeAdapters & Overrides {
  return Object.assign(createDefaultAdapters(), overrides);
}
