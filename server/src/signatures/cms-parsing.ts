import "reflect-metadata";
import { SubjectKeyIdentifierExtension, X509Certificate } from "@peculiar/x509";
import * as asn1js from "asn1js";
import * as pkijs from "pkijs";

import { OID } from "./cms-identifiers.js";

export type ParsedSignature = {
  certificate: X509Certificate;
  intermediates: X509Certificate[];
  digestAlgorithm: string;
  signatureAlgorithm: string;
  messageDigestHex: string;
  /** Null when the signature states no time. */
  signedAt: Date | null;
  /** Hash of the signer's certificate from the ESS attribute; null when that is absent. */
  certificateHashHex: string | null;
  signedAttributesDer: Buffer;
  signatureValue: Buffer;
};

function getAttributeValue(attributes: pkijs.Attribute[], type: string): unknown {
  const values = attributes.filter((entry) => entry.type === type).flatMap((entry) => entry.values);
  if (values.length > 1) throw new Error(`attribute ${type} has ${values.length} values`);
  return values[0];
}

function getHex(value: unknown): string | null {
  if (!(value instanceof asn1js.OctetString)) return null;
  return Buffer.from(value.valueBlock.valueHexView).toString("hex");
}

function getItems(value: unknown): unknown[] {
  return value instanceof asn1js.Sequence ? value.valueBlock.value : [];
}

/** SigningCertificateV2 holds a sequence of ESSCertIDv2; the first one names the signer. */
function getCertificateHash(signingCertificate: unknown): string | null {
  const [certificateIds] = getItems(signingCertificate);
  const [signerId] = getItems(certificateIds);
  return getHex(getItems(signerId).find((item) => item instanceof asn1js.OctetString));
}

function toX509Certificate(certificate: pkijs.Certificate): X509Certificate {
  return new X509Certificate(certificate.toSchema().toBER());
}

/** `sid` is an issuer with a serial number, or a subject key identifier (RFC 5652, 5.3). */
function matchesSignerId(certificate: pkijs.Certificate, sid: unknown): boolean {
  if (sid instanceof pkijs.IssuerAndSerialNumber) {
    return (
      certificate.issuer.isEqual(sid.issuer) && certificate.serialNumber.isEqual(sid.serialNumber)
    );
  }
  if (!(sid instanceof asn1js.Primitive)) return false;
  const extension = toX509Certificate(certificate).getExtension(SubjectKeyIdentifierExtension);
  return extension?.keyId === Buffer.from(sid.valueBlock.valueHexView).toString("hex");
}

function readDetachedSignedData(der: Buffer): pkijs.SignedData {
  const { offset, result } = asn1js.fromBER(der);
  if (offset !== der.length) throw new Error("it is not exactly one ASN.1 value");
  const { contentType, content } = new pkijs.ContentInfo({ schema: result });
  if (contentType !== OID.signedData) throw new Error(`contentType is ${contentType}`);
  const signedData = new pkijs.SignedData({ schema: content });
  const { eContent, eContentType } = signedData.encapContentInfo;
  // A verifier that finds embedded content checks that content and ignores the document.
  if (eContent) throw new Error("it embeds content");
  if (eContentType !== OID.data) throw new Error(`eContentType is ${eContentType}`);
  return signedData;
}

/** Throws unless `der` is a detached CMS with one signer, signed attributes and the certificate. */
export function parseDetachedSignature(der: Buffer): ParsedSignature {
  const { signerInfos, digestAlgorithms, certificates = [] } = readDetachedSignedData(der);
  const [signer] = signerInfos;
  if (!signer || signerInfos.length > 1) throw new Error(`it has ${signerInfos.length} signers`);
  const { sid, signedAttrs } = signer;
  if (!signedAttrs) throw new Error("it has no signed attributes");
  const digestAlgorithm = signer.digestAlgorithm.algorithmId;
  if (!digestAlgorithms.some(({ algorithmId }) => algorithmId === digestAlgorithm)) {
    throw new Error(`digestAlgorithms omits ${digestAlgorithm}`);
  }

  const embedded = certificates.filter((entry) => entry instanceof pkijs.Certificate);
  const signerCertificate = embedded.find((entry) => matchesSignerId(entry, sid));
  if (!signerCertificate) throw new Error("it omits the signer's certificate");

  const { attributes } = signedAttrs;
  const contentType = getAttributeValue(attributes, OID.contentType);
  if (!(contentType instanceof asn1js.ObjectIdentifier) || contentType.getValue() !== OID.data) {
    throw new Error("its contentType attribute is not id-data");
  }
  const messageDigestHex = getHex(getAttributeValue(attributes, OID.messageDigest));
  if (messageDigestHex === null) throw new Error("it has no messageDigest attribute");
  const signingTime = getAttributeValue(attributes, OID.signingTime);
  return {
    certificate: toX509Certificate(signerCertificate),
    intermediates: embedded.map(toX509Certificate),
    digestAlgorithm,
    signatureAlgorithm: signer.signatureAlgorithm.algorithmId,
    messageDigestHex,
    signedAt: signingTime instanceof asn1js.UTCTime ? signingTime.toDate() : null,
    certificateHashHex: getCertificateHash(getAttributeValue(attributes, OID.signingCertificateV2)),
    signedAttributesDer: Buffer.from(signedAttrs.encodedValue),
    signatureValue: Buffer.from(signer.signature.valueBlock.valueHexView),
  };
}
