import "reflect-metadata";
import { X509Certificate as NodeCertificate } from "node:crypto";

import { X509Certificate } from "@peculiar/x509";

import { CertificateFileError } from "./certificate-file-error.js";
import type { PublicCredential } from "./x509.js";

/** Reads one certificate in PEM or DER form. Refuses a bundle, of which Node reads only the first. */
export function readCertificateFile(file: Buffer): PublicCredential {
  const certificateCount =
    file.toString("latin1").match(/-----BEGIN CERTIFICATE-----/g)?.length ?? 1;
  if (certificateCount > 1) {
    throw new CertificateFileError(
      "severalCertificates",
      `The file holds ${certificateCount} certificates, expected 1`,
    );
  }
  try {
    return {
      certificate: new X509Certificate(new Uint8Array(new NodeCertificate(file).raw)),
      chain: [],
    };
  } catch (error) {
    throw new CertificateFileError(
      "notCertificate",
      `The file is not a PEM or DER certificate (${String(error)})`,
    );
  }
}
