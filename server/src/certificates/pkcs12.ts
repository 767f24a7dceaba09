import "reflect-metadata";
import { createPrivateKey, X509Certificate as NodeCertificate } from "node:crypto";
import type { KeyObject } from "node:crypto";

import { X509Certificate, X509ChainBuilder } from "@peculiar/x509";
import { CertBag, Certificate, PFX, PKCS8ShroudedKeyBag, PrivateKeyInfo } from "pkijs";
import type { SafeBag, SafeContents } from "pkijs";

import { ProblemError } from "../problems/problem-error.js";
import type { Credential } from "./x509.js";

const MIN_RSA_BITS = 2048;
const SUPPORTED_CURVES = ["prime256v1", "secp384r1", "secp521r1"];

function createRefusal(reason: string): ProblemError {
  return new ProblemError("invalid_request", `PKCS #12 file is refused: ${reason}`);
}

/** Reports a library failure inside `step` as a refusal with `reason`. */
async function runStep<Result>(
  reason: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    throw createRefusal(`${reason} (${String(error)})`);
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

/** Reads the one private key of a PKCS #12 file, its certificate and that certificate's chain. */
export async function readPkcs12(file: Buffer, passphrase: string): Promise<Credential> {
  const password = new TextEncoder().encode(passphrase).buffer;
  const pfx = await runStep("it is not DER PKCS #12", () => PFX.fromBER(new Uint8Array(file)));
  await runStep("the password is wrong", () => pfx.parseInternalValues({ password }));
  const bags = await runStep("it uses RC2 or 3DES encryption; export it again with AES-256", () =>
    decryptBags(pfx, password),
  );

  const keyBags = bags.filter(
    (bag) => bag instanceof PKCS8ShroudedKeyBag || bag instanceof PrivateKeyInfo,
  );
  const [keyBag] = keyBags;
  if (!keyBag || keyBags.length > 1)
    throw createRefusal(`it holds ${keyBags.length} private keys, expected 1`);
  const key = await runStep("its key is unreadable", () => readPrivateKey(keyBag, passphrase));
  if (!isSupportedKey(key)) {
    throw createRefusal(
      `its key is neither RSA of at least ${MIN_RSA_BITS} bits nor ECDSA on a NIST curve`,
    );
  }

  const certificates = bags
    .filter((bag) => bag instanceof CertBag)
    .filter((bag) => bag.parsedValue instanceof Certificate)
    .map((bag) => new X509Certificate(bag.parsedValue.toSchema().toBER()));
  const certificate = certificates.find((entry) =>
    new NodeCertificate(Buffer.from(entry.rawData)).checkPrivateKey(key),
  );
  if (!certificate) throw createRefusal("no certificate in it matches its private key");
  const [, ...chain] = await new X509ChainBuilder({ certificates }).build(certificate);
  return { certificate, chain, privateKeyDer: key.export({ type: "pkcs8", format: "der" }) };
}
