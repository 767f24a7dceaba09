import { modelName } from "expo-device";
import { Platform } from "react-native";

import type { Adapters } from "../adapters";
import { GatewayPushChannel } from "../gateway-push-channel";
import { SoftwareCertStore } from "../software-cert-store/software-cert-store";
import { systemClock } from "../system-clock";
import { deviceAppearance } from "./appearance";
import { deviceBackgroundSync } from "./background-sync";
import { deviceBiometrics } from "./biometrics";
import { readBuildSettings } from "./build-settings";
import { deviceCamera } from "./camera";
import { startCrashReporter } from "./crash-reporter";
import { deviceDatePicker } from "./date-picker";
import { deviceExternalApps } from "./external-apps";
import { deviceFilePicker } from "./file-picker";
import { createDeviceFileStorage } from "./file-storage";
import { createDeviceHaptics } from "./haptics";
import { deviceStorage } from "./key-value-storage";
import { createDeviceNetworkMonitor } from "./network-monitor";
import { createDeviceNotifier } from "./notifier";
import { deviceRandomSource } from "./random-source";
import { deviceScreenPrivacy } from "./screen-privacy";
import { deviceSecureStorage } from "./secure-storage";
import { DeviceSheetWindow } from "./sheet-window";

export function createDeviceAdapters(): Adapters {
  const { version, extra } = readBuildSettings();
  // Created first, because it configures NetInfo, to which Bugsnag then subscribes.
  const network = createDeviceNetworkMonitor();
  const crashReporter = startCrashReporter(extra.bugsnagApiKey);
  const adapters: Adapters = {
    storage: deviceStorage,
    secureStorage: deviceSecureStorage,
    files: createDeviceFileStorage(),
    filePicker: deviceFilePicker,
    camera: deviceCamera,
    datePicker: deviceDatePicker,
    SheetWindow: DeviceSheetWindow,
    externalApps: deviceExternalApps,
    random: deviceRandomSource,
    clock: systemClock,
    network,
    deviceInfo: {
      platform: Platform.OS,
      model: modelName ?? Platform.OS,
      appVersion: version,
      isHttpAllowed: extra.isHttpAllowed,
    },
    crashReporter,
    haptics: createDeviceHaptics(crashReporter),
    appearance: deviceAppearance,
    biometrics: deviceBiometrics,
    screenPrivacy: deviceScreenPrivacy,
    notifier: createDeviceNotifier(),
    backgroundSync: deviceBackgroundSync,
    createPushChannel: (readConnection) => new GatewayPushChannel(systemClock, readConnection),
    createCertStore: (getAccount) => new SoftwareCertStore(adapters, getAccount),
  };
  return adapters;
}
