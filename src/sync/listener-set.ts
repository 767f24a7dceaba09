import type { CrashReporter } from "@/platform/adapters";

export type Listener = () => void | Promise<void>;

export type ListenerSet = {
  /** Returns the function that removes the listener. */
  addListener: (listener: Listener) => () => void;
  /** Awaits every listener. One that fails is reported and does not affect the others. */
  notifyListeners: () => Promise<void>;
};

export function createListenerSet(crashReporter: CrashReporter): ListenerSet {
  const listeners = new Set<Listener>();

  async function runListener(listener: Listener): Promise<void> {
    try {
      await listener();
    } catch (error) {
      crashReporter.reportError(error);
    }
  }

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async notifyListeners() {
      await Promise.all([...listeners].map(runListener));
    },
  };
}
