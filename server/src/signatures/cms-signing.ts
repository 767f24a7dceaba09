import { createPrivateKey, sign } from "node:crypto";

import * as asn1js from "asn1js";
import * as pkijs from "pkijs";

import { getThumbprint } from "../certificates/x509.js";
import type { Credential } from "../certificates/x509.js";
import { OID } from "./cms-identifiers.js";

function createOctetString(hex: string): asn1js.OctetString {
  return new asn1js.OctetString({ valueHex: Buffer.from(hex, "hex") });
}

function createSequence(item: asn1js.BaseBlock): asn1js.Sequence {
  return new asn1js.Sequence({ value: [item] });
}

/** DER orders a SET OF by encoding. These attributes have fixed, ascending lengths. */
function createSignedAttributes(
  thumbprint: string,
  hashSha256: string,
  signedAt: Date,
): pkijs.Attribute[] {
  const essCertIdV2 = createSequence(createOctetString(thumbprint));
  return [
    { type: OID.contentType, values: [new asn1js.ObjectIdentifier({ value: OID.data })] },
    { type: OID.signingTime, values: [new asn1js.UTCTime({ valueDate: signedAt })] },
    { type: OID.messageDigest, values: [createOctetString(hashSha256)] },
    { type: OID.signingCertificateV2, values: [createSequence(createSequence(essCertIdV2))] },
  ].map((attribute) => new pkijs.Attribute(attribute));
}

/** Returns a DER CMS SignedData without content, in the CAdES-BES profile. */
export function createDetachedSignature(
  credential: Credential,
  hashSha256: string,
  signedAt: Date,
): Buffer {
  const key = createPrivateKey({ key: credential.privateKeyDer, type: "pkcs8", format: "der" });
  const certificate = pkijs.Certificate.fromBER(credential.certificate.rawData);
  const chain = credential.chain.map((entry) => pkijs.Certificate.fromBER(entry.rawData));
  const attributes = createSignedAttributes(
    getThumbprint(credential.certificate),
    hashSha256,
    signedAt,
  );
  const attributeSet = new asn1js.Set({ value: attributes.map((entry) => entry.toSchema()) });
  const digestAlgorithm = new pkijs.AlgorithmIdentifier({ algorithmId: OID.sha256 });
  const { issuer, serialNumber } = certificate;
  const signerInfo = new pkijs.SignerInfo({
    version: 1,
    sid: new pkijs.IssuerAndSerialNumber({ issuer, serialNumber }),
    digestAlgorithm,
    signedAttrs: new pkijs.SignedAndUnsignedAttributes({ type: 0, attributes }),
    signatureAlgorithm: new pkijs.AlgorithmIdentifier(
      key.asymmetricKeyType === "rsa"
        ? { algorithmId: OID.sha256WithRsaEncryption, algorithmParams: new asn1js.Null() }
        : { algorithmId: OID.ecdsaWithSha256 },
    ),
    signature: new asn1js.OctetString({
      valueHex: sign("sha256", Buffer.from(attributeSet.toBER()), key),
    }),
  });
  const signedData = new pkijs.SignedData({
    version: 1,
    digestAlgorithms: [digestAlgorithm],
    encapContentInfo: new pkijs.EncapsulatedContentInfo({ eContentType: OID.data }),
    certificates: [certificate, ...chain],
    signerInfos: [signerInfo],
  });
  const contentInfo = new pkijs.ContentInfo({
    contentType: OID.signedData,
    content: signedData.toSchema(),
  });
  return Buffer.from(contentInfo.toSchema().toBER());
}
