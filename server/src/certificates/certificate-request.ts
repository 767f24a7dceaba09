import "reflect-metadata";
import { createPublicKey } from "node:crypto";

import { Pkcs10CertificateRequest } from "@peculiar/x509";
import type { PublicKey } from "@peculiar/x509";

import { ProblemError } from "../problems/problem-error.js";

async function readVerifiedKey(csrDer: Buffer): Promise<PublicKey> {
  const request = new Pkcs10CertificateRequest(new Uint8Array(csrDer));
  const spki = Buffer.from(request.publicKey.rawData);
  const { asymmetricKeyDetails } = createPublicKey({ key: spki, type: "spki", format: "der" });
  if (asymmetricKeyDetails?.namedCurve !== "prime256v1") throw new Error("key is not ECDSA P-256");
  if (!(await request.verify())) throw new Error("self-signature does not verify");
  return request.publicKey;
}

/** Takes only the key from a PKCS #10 request: a requested subject or extension is ignored. */
export async function readRequestedKey(csrDer: Buffer): Promise<PublicKey> {
  try {
    return await readVerifiedKey(csrDer);
  } catch (error) {
    throw new ProblemError("invalid_request", `csrBase64 is refused: ${String(error)}`, {
      field: "csrBase64",
    });
  }
}
