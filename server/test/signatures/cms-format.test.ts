import { createHash } from "node:crypto";

import fc from "fast-check";

import { getThumbprint } from "../../src/certificates/x509.js";
import { ProblemError } from "../../src/problems/problem-error.js";
import { createDetachedSignature } from "../../src/signatures/cms-signing.js";
import { signWithOpenSsl, toPemFiles, verifyWithOpenSsl } from "../certificates/openssl.js";
import { authority, CONTENT, HASH, signer, verifySignature } from "./cms-fixture.js";

const signerFiles = toPemFiles(signer);
const signature = createDetachedSignature(signer, HASH, new Date());
const root = authority.certificate.toString("pem");

it("creates a signature that OpenSSL verifies as CAdES", () => {
  expect(verifyWithOpenSsl({ signature, content: CONTENT, root })).toEqual(CONTENT);
});

it("accepts a signature made by OpenSSL", async () => {
  const result = await verifySignature(signWithOpenSsl(signerFiles, CONTENT));

  expect(result).toMatchObject({ valid: true, thumbprint: getThumbprint(signer.certificate) });
});

it("accepts a signer that is named by its key identifier", async () => {
  const result = await verifySignature(signWithOpenSsl(signerFiles, CONTENT, "-cades -keyid"));

  expect(result.valid).toBe(true);
});

it("accepts the signature of an empty file", async () => {
  const hashSha256 = createHash("sha256").digest("hex");

  const result = await verifySignature(signWithOpenSsl(signerFiles, Buffer.of()), { hashSha256 });

  expect(result.valid).toBe(true);
});

it.each([
  ["changed content", Buffer.from("other"), "-cades", /messageDigest/],
  ["embedded content", CONTENT, "-cades -nodetach", /embeds content/],
  ["no signed attributes", CONTENT, "-noattr", /no signed attributes/],
  ["no signing certificate attribute", CONTENT, "-nosmimecap", /signingCertificateV2/],
  ["no certificate", CONTENT, "-cades -nocerts", /omits the signer's certificate/],
])("refuses a signature with %s", async (_case, content, options, reason) => {
  const verification = verifySignature(signWithOpenSsl(signerFiles, content, options));

  await expect(verification).rejects.toMatchObject({
    code: "signature_invalid",
    message: expect.stringMatching(reason),
  });
});

it("refuses a signature made with another key", async () => {
  const forged = createDetachedSignature(
    { ...signer, privateKeyDer: authority.privateKeyDer },
    HASH,
    new Date(),
  );

  await expect(verifySignature(forged)).rejects.toThrow(/signature value does not verify/);
});

it("refuses bytes after the signature", async () => {
  await expect(verifySignature(Buffer.concat([signature, CONTENT]))).rejects.toThrow(/exactly one/);
});

it("returns valid null for a digest algorithm that it does not implement", async () => {
  const result = await verifySignature(signWithOpenSsl(signerFiles, CONTENT, "-cades -md sha512"));

  expect(result.valid).toBeNull();
});

it("answers a mutated signature with a refusal or a result, and never validates other content", async () => {
  const mutation = fc.record({
    index: fc.nat(signature.length - 1),
    deleteCount: fc.nat(2),
    bytes: fc.array(fc.nat(255), { maxLength: 2 }),
    hashSha256: fc.constantFrom(HASH, "0".repeat(64)),
  });
  const property = fc.asyncProperty(mutation, async ({ index, deleteCount, bytes, hashSha256 }) => {
    const mutated = Buffer.from([...signature].toSpliced(index, deleteCount, ...bytes));
    const outcome = await verifySignature(mutated, { hashSha256 }).catch(
      (error: ProblemError) => error,
    );
    if (outcome instanceof Error) expect(outcome).toBeInstanceOf(ProblemError);
    else expect(outcome.valid === null || hashSha256 === HASH).toBe(true);
  });

  await fc.assert(property, { numRuns: 1000 });
}, 60_000);
