import { toBase64 } from "@exodus/bytes/base64.js";

import type { SignatureKind } from "@/api/generated/types.gen";
import type { Adapters } from "@/platform/adapters";
import type { CertStore, SigningCertificate } from "@/platform/cert-store";
import { getContentPath } from "@/sync/files/content-path";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import type { SyncClient } from "@/sync/sync-client";

import { findReplacedItemIds } from "./replaced-items";
import { buildJobActions } from "./signing-actions";
import { SigningError } from "./signing-error";
import type { SigningJob, SigningTarget } from "./signing-job";

type SigningServices = { client: SyncClient; adapters: Adapters; certStore: CertStore };

export type SigningChoice = {
  kind: SignatureKind;
  certificate: SigningCertificate;
  pin: string;
  /** Aborted when the user closes the sheet, for example during a long download. */
  signal: AbortSignal;
};

/** A device signature must cover the bytes on this device, not a hash that the gateway stated. */
async function hashLocalFile(
  { client, adapters }: SigningServices,
  { document, version }: SigningTarget,
): Promise<string> {
  const releaseVersion = client.files.leaseVersion(version);
  try {
    if ((await client.files.downloadVersion(version)) !== "stored")
      throw new SigningError("fileUnavailable", document.name);
    const hash = await adapters.files.hashFile(getContentPath(version.hashSha256));
    if (hash !== version.hashSha256) throw new SigningError("fileDamaged", document.name);
    return hash;
  } finally {
    releaseVersion();
  }
}

async function signHashes(
  certStore: CertStore,
  hashes: string[],
  { certificate, pin }: SigningChoice,
): Promise<Uint8Array[]> {
  if (certStore.signBatch) return certStore.signBatch(hashes, certificate.thumbprint, pin);
  const signatures = [];
  for (const hash of hashes)
    signatures.push(await certStore.sign(hash, certificate.thumbprint, pin));
  return signatures;
}

async function signOnDevice(
  services: SigningServices,
  jobs: readonly SigningJob[],
  choice: SigningChoice,
): Promise<Map<string, string>> {
  const hashes: string[] = [];
  for (const target of jobs.flatMap((job) => job.targets))
    hashes.push(await hashLocalFile(services, target));
  const signatures = await signHashes(services.certStore, hashes, choice);
  return new Map(signatures.map((der, index) => [hashes[index] ?? "", toBase64(der)]));
}

/** Resolves with the stored outbox items. When it rejects, nothing new will be sent. */
export async function signJobs(
  services: SigningServices,
  jobs: readonly SigningJob[],
  choice: SigningChoice,
): Promise<OutboxItem[]> {
  const { client, adapters } = services;
  const replacedIds = new Set(
    jobs.flatMap((job) => findReplacedItemIds(client.store.getState(), job)),
  );
  const options = {
    kind: choice.kind,
    certThumbprint: choice.certificate.thumbprint,
    cmsByHash:
      choice.certificate.location === "device" ? await signOnDevice(services, jobs, choice) : null,
    signedAt: new Date(adapters.clock.getTimeMs()).toISOString(),
    createUuid: () => adapters.random.createUuid(),
  };
  if (choice.signal.aborted) throw new SigningError("cancelled");
  const actions = jobs.flatMap((job) => buildJobActions(job, options));
  try {
    // Removal comes first, because it would take the new completion with it as a dependant.
    if (replacedIds.size > 0) await client.outbox.undoItems([...replacedIds]);
    return await client.outbox.enqueueActions(actions, { hasUndo: true });
  } catch (cause) {
    throw new SigningError("saveFailed", "", { cause });
  }
}
