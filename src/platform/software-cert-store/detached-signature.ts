import { sha256 } from "@noble/hashes/sha2.js";
import { hexToBytes } from "@noble/hashes/utils.js";
import * as cms from "@peculiar/asn1-cms";
import { ESSCertIDv2, id_aa_signingCertificateV2, SigningCertificateV2 } from "@peculiar/asn1-ess";
import { AsnArray, AsnConvert, AsnType, AsnTypeTypes, OctetString } from "@peculiar/asn1-schema";
import { AlgorithmIdentifier, Certificate } from "@peculiar/asn1-x509";

import { ECDSA_WITH_SHA256, signAsnValue } from "./ecdsa";

const SHA256 = new AlgorithmIdentifier({ algorithm: "2.16.840.1.101.3.4.2.1" });
/** DER of the object identifier id-data, 1.2.840.113549.1.7.1. */
const ID_DATA_DER = hexToBytes("06092a864886f70d010701");

/** RFC 5652 signs the attributes as a SET OF, for which asn1-cms has no class. */
class SignedAttributeSet extends AsnArray<cms.Attribute> {}
AsnType({ type: AsnTypeTypes.Set, itemType: cms.Attribute })(SignedAttributeSet);

export type SignatureInput = {
  hashSha256: string;
  signedAt: Date;
  privateKey: Uint8Array;
  certificateDer: Uint8Array;
  chainDer: readonly Uint8Array[];
};

function createAttribute(attrType: string, valueDer: ArrayBuffer): cms.Attribute {
  return new cms.Attribute({ attrType, attrValues: [valueDer] });
}

/** DER orders a SET OF by encoding. These attributes have fixed, ascending lengths. */
function createSignedAttributes(input: SignatureInput): cms.Attribute[] {
  const certHash = new OctetString(sha256(input.certificateDer));
  const signingCertificate = new SigningCertificateV2({ certs: [new ESSCertIDv2({ certHash })] });
  const wholeSecondsMs = Math.floor(input.signedAt.getTime() / 1000) * 1000;
  const signingTime = new cms.SigningTime(new Date(wholeSecondsMs));
  const messageDigest = new OctetString(hexToBytes(input.hashSha256));
  return [
    createAttribute(cms.id_contentType, ID_DATA_DER.slice().buffer),
    createAttribute(cms.id_signingTime, AsnConvert.serialize(signingTime)),
    createAttribute(cms.id_messageDigest, AsnConvert.serialize(messageDigest)),
    createAttribute(id_aa_signingCertificateV2, AsnConvert.serialize(signingCertificate)),
  ];
}

/** Returns a DER CMS SignedData without content, in the CAdES-BES profile. */
export function createDetachedSignature(input: SignatureInput): Uint8Array {
  const certificate = AsnConvert.parse(input.certificateDer, Certificate);
  const chain = input.chainDer.map((der) => AsnConvert.parse(der, Certificate));
  const { issuer, serialNumber } = certificate.tbsCertificate;
  const signedAttrs = createSignedAttributes(input);
  const signerInfo = new cms.SignerInfo({
    version: cms.CMSVersion.v1,
    sid: new cms.SignerIdentifier({
      issuerAndSerialNumber: new cms.IssuerAndSerialNumber({ issuer, serialNumber }),
    }),
    digestAlgorithm: SHA256,
    signedAttrs,
    signatureAlgorithm: ECDSA_WITH_SHA256,
    signature: new OctetString(signAsnValue(new SignedAttributeSet(signedAttrs), input.privateKey)),
  });
  const signedData = new cms.SignedData({
    version: cms.CMSVersion.v1,
    digestAlgorithms: new cms.DigestAlgorithmIdentifiers([SHA256]),
    encapContentInfo: new cms.EncapsulatedContentInfo({ eContentType: cms.id_data }),
    certificates: new cms.CertificateSet(
      [certificate, ...chain].map((entry) => new cms.CertificateChoices({ certificate: entry })),
    ),
    signerInfos: new cms.SignerInfos([signerInfo]),
  });
  const contentInfo = new cms.ContentInfo({
    contentType: cms.id_signedData,
    content: AsnConvert.serialize(signedData),
  });
  return new Uint8Array(AsnConvert.serialize(contentInfo));
}
