import type { NetworkMonitor } from "@/platform/adapters";

type Listener = Parameters<NetworkMonitor["addChangeListener"]>[0];

/** Emits connectivity events only. The fault proxy or the fake gateway makes requests fail. */
export class FakeNetwork implements NetworkMonitor {
  private readonly listeners = new Set<Listener>();
  private isWifi = true;

  setConnected(isConnected: boolean): void {
    for (const listener of this.listeners) listener({ isConnected });
  }

  setWifi(isWifi: boolean): void {
    this.isWifi = isWifi;
  }

  addChangeListener(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async isOnWifi(): Promise<boolean> {
    return this.isWifi;
  }
}
