import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Credential } from "../../src/certificates/x509.js";

type Files = Record<string, Uint8Array | string>;

/** Runs `openssl` among `files` in a temporary directory. Throws on a non-zero exit code. */
export function runOpenSsl(command: string, files: Files = {}) {
  const cwd = mkdtempSync(join(tmpdir(), "paraph-openssl-"));
  try {
    for (const [name, data] of Object.entries(files)) writeFileSync(join(cwd, name), data);
    return execFileSync("openssl", command.split(" "), { cwd, stdio: "pipe" });
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

/** Returns the content that OpenSSL verified. */
export function verifyWithOpenSsl(
  files: Record<"signature" | "content" | "root", Uint8Array | string>,
) {
  return runOpenSsl(
    "cms -verify -binary -cades -inform DER -in signature -content content -CAfile root",
    files,
  );
}

export function toPemFiles({ certificate, privateKeyDer }: Credential) {
  return {
    cert: certificate.toString("pem"),
    key: runOpenSsl("pkey -inform DER -in der", { der: privateKeyDer }),
  };
}

export function signWithOpenSsl(
  signer: Record<"cert" | "key", Uint8Array | string>,
  content: Uint8Array,
  options = "-cades",
) {
  return runOpenSsl(
    `cms -sign -binary -in content -signer cert -inkey key -outform DER ${options}`,
    { ...signer, content },
  );
}

export function createKeyWithOpenSsl(algorithm: "EC" | "RSA" = "EC") {
  const option = algorithm === "EC" ? "ec_paramgen_curve:P-256" : "rsa_keygen_bits:2048";
  return runOpenSsl(`genpkey -algorithm ${algorithm} -pkeyopt ${option}`);
}

/** Self-signed without `issuer`. `extension` is one line of OpenSSL's x509v3_config. */
export function issueWithOpenSsl(options: {
  name: string;
  extension: string;
  issuer?: Record<"cert" | "key", Uint8Array | string>;
  algorithm?: "EC" | "RSA";
}) {
  const { name, extension, issuer, algorithm } = options;
  const key = createKeyWithOpenSsl(algorithm);
  const issuerOptions = issuer ? " -CA issuer -CAkey issuerKey" : "";
  const cert = runOpenSsl(
    `req -x509 -new -config empty -key key -subj /CN=${name} -addext ${extension}${issuerOptions}`,
    { key, empty: "", issuer: issuer?.cert ?? "", issuerKey: issuer?.key ?? "" },
  );
  return { cert: cert.toString(), key };
}

export function exportPkcs12(files: Files, options: string) {
  return runOpenSsl(`pkcs12 -export -in cert -inkey key ${options}`, files);
}
