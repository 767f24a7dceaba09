import { getRandomValues, randomUUID } from "expo-crypto";

import type { Adapters } from "@/platform/adapters";
import { SoftwareCertStore } from "@/platform/software-cert-store/software-cert-store";
import { systemClock } from "@/platform/system-clock";

import { version } from "../../package.json";
import { previewAppearance } from "./appearance";
import { previewBiometrics } from "./biometrics";
import { previewCamera } from "./camera";
import { browserDatePicker } from "./date-picker";
import { browserExternalApps } from "./external-apps";
import { browserFilePicker } from "./file-picker";
import { createBrowserFileStorage } from "./file-storage";
import { createIndexedDbStorage } from "./indexed-db-storage";
import { previewNetwork } from "./preview-network";
import { createPreviewNotifier } from "./preview-notifier";
import { createPreviewPushChannel } from "./preview-push-channel";
import { createPreviewSecureStorage } from "./preview-secure-storage";
import { BrowserSheetWindow } from "./sheet-window";

export function createPreviewAdapters(): Adapters {
  const adapters: Adapters = {
    storage: createIndexedDbStorage(),
    secureStorage: createPreviewSecureStorage(),
    files: createBrowserFileStorage(),
    filePicker: browserFilePicker,
    camera: previewCamera,
    datePicker: browserDatePicker,
    SheetWindow: BrowserSheetWindow,
    externalApps: browserExternalApps,
    random: {
      createUuid: randomUUID,
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    },
    clock: systemClock,
    network: previewNetwork,
    deviceInfo: {
      platform: "web",
      model: "Browser preview",
      appVersion: version,
      isHttpAllowed: true,
    },
    crashReporter: { reportError: (error) => console.error(error) },
    haptics: { playFeedback: () => undefined },
    appearance: previewAppearance,
    biometrics: previewBiometrics,
    screenPrivacy: { setContentHidden: () => Promise.resolve() },
    notifier: createPreviewNotifier(),
    backgroundSync: { register: () => Promise.resolve(), unregister: () => Promise.resolve() },
    createPushChannel: createPreviewPushChannel,
    createCertStore: (getAccount) => new SoftwareCertStore(adapters, getAccount),
  };
  return adapters;
}
