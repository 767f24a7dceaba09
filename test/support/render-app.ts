import type { SyncChanges } from "@/api/generated";

import { startFakeGateway } from "../../dev/fake-gateway/fake-gateway";
import { addCleanup } from "./cleanup";
import { mountApp, type MountOptions } from "./mount-app";

type Options = Omit<MountOptions, "user"> & {
  rows?: Partial<SyncChanges>;
  /** File contents by storage key. */
  files?: Record<string, Uint8Array>;
  isSignedIn?: boolean;
  hasProviderLicence?: boolean;
};

/** Renders the app against a fake gateway, signed in as `FAKE_USER` with `rows` in the replica. */
export async function renderApp({
  rows,
  files = {},
  isSignedIn = true,
  hasProviderLicence = false,
  ...options
}: Options = {}) {
  const gateway = await startFakeGateway({ rows });
  addCleanup(() => gateway.stop());
  gateway.store.deviceStatus.hasProviderLicence = hasProviderLicence;
  for (const [storageKey, bytes] of Object.entries(files))
    gateway.store.saveFile(storageKey, bytes);

  const user = isSignedIn ? { login: "anna", password: "test-password" } : undefined;
  return Object.assign(await mountApp(gateway.url, { ...options, user }), { gateway });
}
