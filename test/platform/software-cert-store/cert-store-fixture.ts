import { createHash } from "node:crypto";

import type { CertStoreAccount, IssuedCertificate } from "@/platform/cert-store";
import { SoftwareCertStore } from "@/platform/software-cert-store/software-cert-store";
import { systemClock } from "@/platform/system-clock";

import { createFakeAdapters } from "../../fakes/fake-adapters";
import { FAKE_DEVICE_CERTIFICATE } from "../../fakes/fake-cert-store";
import { runOpenSsl } from "../../support/openssl";

export const PIN = "135790";
export const THUMBPRINT = FAKE_DEVICE_CERTIFICATE.thumbprint;
export const CONTENT = Buffer.from("Договор поставки № 14\r\n");
export const HASH = createHash("sha256").update(CONTENT).digest("hex");

const { files: authority } = runOpenSsl(
  "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=Root -keyout key -out root",
  {},
  ["key", "root"],
);
export const ROOT_PEM = String(authority.root);

/** `openssl x509 -req` checks the request's self-signature before it issues. */
async function issueWithOpenSsl(csrBase64: string): Promise<IssuedCertificate> {
  const { stdout } = runOpenSsl(
    "x509 -req -inform DER -in csr -subj /CN=Anna -CA root -CAkey key -outform DER",
    { ...authority, csr: Buffer.from(csrBase64, "base64") },
  );
  const certificateBase64 = stdout.toString("base64");
  return { certificate: FAKE_DEVICE_CERTIFICATE, certificateBase64, chainBase64: [] };
}

export async function createEnrolledStore() {
  const { secureStorage, random } = createFakeAdapters();
  const account: CertStoreAccount = {
    accountId: "anna",
    hasProviderLicence: true,
    syncedCertificates: [],
  };
  const openStore = () =>
    new SoftwareCertStore({ secureStorage, random, clock: systemClock }, () => account);
  const certStore = openStore();
  await certStore.enrolKey(PIN, issueWithOpenSsl);
  return { certStore, openStore, account, secureStorage };
}
