import axios, { AxiosError } from "axios";

import type { NetworkMonitor } from "@/platform/adapters";

const OFFLINE_KEY = "paraph.preview.offline";
const SWITCH_EVENT = "previewconnectivitychange";

export function isOfflineSwitchOn(): boolean {
  return sessionStorage.getItem(OFFLINE_KEY) !== null;
}

/** The switch belongs to the browser tab and survives a reload. */
export function setOfflineSwitch(isOn: boolean): void {
  if (isOn) sessionStorage.setItem(OFFLINE_KEY, "true");
  else sessionStorage.removeItem(OFFLINE_KEY);
  window.dispatchEvent(new Event(SWITCH_EVENT));
}

export function isPreviewOffline(): boolean {
  return isOfflineSwitchOn() || !navigator.onLine;
}

/** Affects the axios instances that are created after this call. */
export function applyOfflineSwitchToAxios(): void {
  const sendRequest = axios.getAdapter("xhr");
  axios.defaults.adapter = (config) =>
    isPreviewOffline()
      ? Promise.reject(new AxiosError("The preview is offline", AxiosError.ERR_NETWORK, config))
      : sendRequest(config);
}

export const previewNetwork: NetworkMonitor = {
  addChangeListener(listener) {
    const subscription = new AbortController();
    for (const eventName of ["online", "offline", SWITCH_EVENT]) {
      window.addEventListener(eventName, () => listener({ isConnected: !isPreviewOffline() }), {
        signal: subscription.signal,
      });
    }
    return () => subscription.abort();
  },
  isOnWifi: () => Promise.resolve(!isPreviewOffline()),
};
