import { CertificationRequest, CertificationRequestInfo } from "@peculiar/asn1-csr";
import { AsnConvert } from "@peculiar/asn1-schema";

import { ECDSA_WITH_SHA256, getPublicKeyInfo, signAsnValue } from "./ecdsa";

/** Returns a DER PKCS #10 request. Its subject is empty: the gateway names the owner. */
export function createCertificateRequest(privateKey: Uint8Array): Uint8Array {
  const certificationRequestInfo = new CertificationRequestInfo({
    subjectPKInfo: getPublicKeyInfo(privateKey),
  });
  const request = new CertificationRequest({
    certificationRequestInfo,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signature: signAsnValue(certificationRequestInfo, privateKey),
  });
  return new Uint8Array(AsnConvert.serialize(request));
}
