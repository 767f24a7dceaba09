import "reflect-metadata";
import { X509Certificate as NodeCertificate } from "node:crypto";

import { X509Certificate } from "@peculiar/x509";

import { ProblemError } from "../problems/problem-error.js";
import type { PublicCredential } from "./x509.js";

/** Reads one certificate in PEM or DER form. */
export function readCertificateFile(file: Buffer): PublicCredential {
  try {
    return {
      certificate: new X509Certificate(new Uint8Array(new NodeCertificate(file).raw)),
      chain: [],
    };
  } catch (error) {
    throw new ProblemError(
      "invalid_request",
      `The file is not a PEM or DER certificate (${String(error)})`,
    );
  }
}
