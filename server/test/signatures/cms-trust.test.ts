import "reflect-metadata";
import { X509Certificate } from "@peculiar/x509";

import { createAuthority, issueCredential } from "../../src/certificates/certificate-issuing.js";
import { createDetachedSignature } from "../../src/signatures/cms-signing.js";
import { issueWithOpenSsl, signWithOpenSsl, toPemFiles } from "../certificates/openssl.js";
import {
  authority,
  buildProfile,
  CONTENT,
  getDateInDays,
  HASH,
  signer,
  verifySignature,
} from "./cms-fixture.js";

const SIGNER_EXTENSION = "keyUsage=digitalSignature";
const CA_EXTENSION = "basicConstraints=critical,CA:true";
const UNTRUSTED = { code: "certificate_untrusted" };

function signThroughIntermediate(root: Parameters<typeof signWithOpenSsl>[0], extension: string) {
  const intermediate = issueWithOpenSsl({ name: "Intermediate", extension, issuer: root });
  const leaf = issueWithOpenSsl({
    name: "Leaf",
    extension: SIGNER_EXTENSION,
    issuer: intermediate,
  });
  const files = { ...leaf, chain: intermediate.cert };
  return signWithOpenSsl(files, CONTENT, "-cades -certfile chain");
}

describe("chain", () => {
  const root = issueWithOpenSsl({ name: "Root", extension: CA_EXTENSION, algorithm: "RSA" });
  const trustAnchors = [new X509Certificate(root.cert)];

  it("accepts a chain through an intermediate CA to an RSA root", async () => {
    const result = await verifySignature(signThroughIntermediate(root, CA_EXTENSION), {
      trustAnchors,
    });

    expect(result.valid).toBe(true);
  });

  it("refuses an issuer that is not a CA", async () => {
    const signature = signThroughIntermediate(root, "subjectKeyIdentifier=hash");

    await expect(verifySignature(signature, { trustAnchors })).rejects.toMatchObject(UNTRUSTED);
  });

  it("refuses a chain longer than the root's path length", async () => {
    const signature = signThroughIntermediate(toPemFiles(authority), CA_EXTENSION);

    await expect(verifySignature(signature)).rejects.toMatchObject(UNTRUSTED);
  });

  it("refuses an issuer that only copies the trusted CA's name", async () => {
    const otherAuthority = await createAuthority(buildProfile("Test CA"));
    const credential = await issueCredential(otherAuthority, buildProfile("Anna"));
    const signature = createDetachedSignature(
      { ...credential, chain: [otherAuthority.certificate] },
      HASH,
      new Date(),
    );

    await expect(verifySignature(signature)).rejects.toMatchObject(UNTRUSTED);
  });

  it("refuses a certificate whose key usage excludes signing", async () => {
    const leaf = issueWithOpenSsl({
      name: "Leaf",
      extension: "keyUsage=keyAgreement",
      issuer: root,
    });

    await expect(
      verifySignature(signWithOpenSsl(leaf, CONTENT), { trustAnchors }),
    ).rejects.toMatchObject(UNTRUSTED);
  });

  it("returns valid null for an unknown critical extension", async () => {
    const leaf = issueWithOpenSsl({
      name: "Leaf",
      extension: "1.2.3.4=critical,DER:05:00",
      issuer: root,
    });

    expect(
      (await verifySignature(signWithOpenSsl(leaf, CONTENT), { trustAnchors })).valid,
    ).toBeNull();
  });
});

describe("time", () => {
  it("refuses an expired certificate although the signature is dated inside its validity", async () => {
    const expired = await issueCredential(authority, buildProfile("Anna", -30, -1));
    const signature = createDetachedSignature(expired, HASH, getDateInDays(-10));

    await expect(verifySignature(signature)).rejects.toMatchObject({ code: "certificate_expired" });
  });

  it("returns the time inside a signature that was made offline", async () => {
    const signedAt = new Date(getDateInDays(-10).setMilliseconds(0));

    expect(await verifySignature(createDetachedSignature(signer, HASH, signedAt))).toMatchObject({
      signedAt,
    });
  });

  it.each([-32, 2])("refuses an impossible signing time, %i days from now", async (dayCount) => {
    const signature = createDetachedSignature(signer, HASH, getDateInDays(dayCount));

    await expect(verifySignature(signature)).rejects.toMatchObject({
      code: "signing_time_invalid",
    });
  });
});
