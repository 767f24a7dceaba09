import "reflect-metadata";
import { createPrivateKey, X509Certificate as NodeCertificate } from "node:crypto";
import type { KeyObject } from "node:crypto";

import { X509Certificate, X509ChainBuilder } from "@peculiar/x509";
import { CertBag, Certificate, PFX, PKCS8ShroudedKeyBag, PrivateKeyInfo } from "pkijs";
import type { SafeBag, SafeContents } from "pkijs";

import { CertificateFileError, type CertificateFileReason } from "./certificate-file-error.js";
import type { Credential, PublicCredential } from "./x509.js";

const MIN_RSA_BITS = 2048;
const SUPPORTED_CURVES = ["prime256v1", "secp384r1", "secp521r1"];

const DETAILS = {
  notPkcs12: "it is not DER PKCS #12",
  wrongPassword: "the password is wrong",
  legacyEncryption: "it uses RC2 or 3DES encryption; export it again with AES-256",
  noKeyPair: "it must hold one private key and that key's certificate",
  unsupportedKey: `its key is neither RSA of at least ${MIN_RSA_BITS} bits nor ECDSA on a NIST curve`,
} satisfies Partial<Record<CertificateFileReason, string>>;

function createRefusal(reason: keyof typeof DETAILS, cause: string): CertificateFileError {
  return new CertificateFileError(
    reason,
    `PKCS #12 file is refused: ${DETAILS[reason]} (${cause})`,
  );
}

/** Reports a library failure inside `step` as a refusal with `reason`. */
async function runStep<Result>(
  reason: keyof typeof DETAILS,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    throw createRefusal(reason, String(error));
  }
}

async function decryptBags(pfx: PFX, password: ArrayBuffer): Promise<SafeBag["bagValue"][]> {
  const safe = pfx.parsedValue?.authenticatedSafe;
  if (!safe) return [];
  await safe.parseInternalValues({ safeContents: safe.safeContents.map(() => ({ password })) });
  const contents: { value: SafeContents }[] = safe.parsedValue.safeContents;
  return contents.flatMap(({ value }) => value.safeBags.map((bag) => bag.bagValue));
}

function readPrivateKey(bag: PKCS8ShroudedKeyBag | PrivateKeyInfo, passphrase: string): KeyObject {
  const key = Buffer.from(bag.toSchema().toBER());
  return createPrivateKey({ key, type: "pkcs8", format: "der", passphrase });
}

function isSupportedKey({ asymmetricKeyType, asymmetricKeyDetails }: KeyObject): boolean {
  return asymmetricKeyType === "rsa"
    ? (asymmetricKeyDetails?.modulusLength ?? 0) >= MIN_RSA_BITS
    : SUPPORTED_CURVES.includes(asymmetricKeyDetails?.namedCurve ?? "");
}

async function readChain(bags: SafeBag["bagValue"][], key: KeyObject): Promise<PublicCredential> {
  const certificates = bags
    .filter((bag) => bag instanceof CertBag)
    .filter((bag) => bag.parsedValue instanceof Certificate)
    .map((bag) => new X509Certificate(bag.parsedValue.toSchema().toBER()));
  const certificate = certificates.find((entry) =>
    new NodeCertificate(Buffer.from(entry.rawData)).checkPrivateKey(key),
  );
  if (!certificate) throw new Error("no certificate matches the private key");
  const [, ...chain] = await new X509ChainBuilder({ certificates }).build(certificate);
  return { certificate, chain };
}

/** Reads the one private key of a PKCS #12 file, its certificate and that certificate's chain. */
export async function readPkcs12(file: Buffer, passphrase: string): Promise<Credential> {
  const password = new TextEncoder().encode(passphrase).buffer;
  const pfx = await runStep("notPkcs12", () => PFX.fromBER(new Uint8Array(file)));
  await runStep("wrongPassword", () => pfx.parseInternalValues({ password }));
  const bags = await runStep("legacyEncryption", () => decryptBags(pfx, password));

  const keyBags = bags.filter(
    (bag) => bag instanceof PKCS8ShroudedKeyBag || bag instanceof PrivateKeyInfo,
  );
  if (keyBags.length !== 1) throw createRefusal("noKeyPair", `${keyBags.length} private keys`);
  const key = await runStep("unsupportedKey", () => readPrivateKey(keyBags[0], passphrase));
  if (!isSupportedKey(key)) throw createRefusal("unsupportedKey", `type ${key.asymmetricKeyType}`);

  const credential = await runStep("noKeyPair", () => readChain(bags, key));
  return { ...credential, privateKeyDer: key.export({ type: "pkcs8", format: "der" }) };
}
