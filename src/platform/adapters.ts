import type { ComponentType } from "react";

import type { SheetWindowProps } from "@/lib/sheet-window";

import type { SystemAppearance } from "./appearance";
import type { Biometrics } from "./biometrics";
import type { Camera } from "./camera";
import type { CertStoreFactory } from "./cert-store";
import type { DatePicker } from "./date-picker";
import type { ExternalApps } from "./external-apps";
import type { FilePicker } from "./file-picker";
import type { FileStorage } from "./file-storage";
import type { KeyValueStorage } from "./key-value-storage";
import type { BackgroundSync, Notifier } from "./notifier";
import type { PushChannelFactory } from "./push-channel";
import type { ScreenPrivacy } from "./screen-privacy";
import type { SecureStorage } from "./secure-storage";

export interface RandomSource {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface Clock {
  getTimeMs(): number;
  /** Returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

/** Network events only trigger a sync: the gateway's answer decides online or offline. */
export interface NetworkMonitor {
  /** Returns the function that removes the listener. */
  addChangeListener(listener: (state: { isConnected: boolean }) => void): () => void;
  isOnWifi(): Promise<boolean>;
}

export type DeviceInfo = {
  platform: string;
  model: string;
  appVersion: string;
  /** True only in the development variant. */
  isHttpAllowed: boolean;
};

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

export interface Haptics {
  playFeedback(kind: "selection" | "success" | "warning" | "error"): void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export type Adapters = {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FileStorage;
  filePicker: FilePicker;
  camera: Camera;
  datePicker: DatePicker;
  SheetWindow: ComponentType<SheetWindowProps>;
  externalApps: ExternalApps;
  random: RandomSource;
  clock: Clock;
  network: NetworkMonitor;
  deviceInfo: DeviceInfo;
  crashReporter: CrashReporter;
  haptics: Haptics;
  appearance: SystemAppearance;
  biometrics: Biometrics;
  screenPrivacy: ScreenPrivacy;
  notifier: Notifier;
  backgroundSync: BackgroundSync;
  createPushChannel: PushChannelFactory;
  createCertStore: CertStoreFactory;
};
