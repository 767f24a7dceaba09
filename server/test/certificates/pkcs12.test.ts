import { issueCredential } from "../../src/certificates/certificate-issuing.js";
import { readPkcs12 } from "../../src/certificates/pkcs12.js";
import { createDetachedSignature } from "../../src/signatures/cms-signing.js";
import { buildProfile, CONTENT, HASH } from "../signatures/cms-fixture.js";
import { exportPkcs12, issueWithOpenSsl, verifyWithOpenSsl } from "./openssl.js";

const CA_EXTENSION = "basicConstraints=critical,CA:true";
const root = issueWithOpenSsl({ name: "Root", extension: CA_EXTENSION });
const leaf = issueWithOpenSsl({
  name: "Anna",
  extension: "keyUsage=digitalSignature",
  issuer: root,
  algorithm: "RSA",
});

it.each(["secret", "пароль", ""])(
  "reads a usable RSA key under the password %j",
  async (password) => {
    const file = exportPkcs12(
      { ...leaf, root: root.cert },
      `-certfile root -passout pass:${password}`,
    );

    const signature = createDetachedSignature(await readPkcs12(file, password), HASH, new Date());

    expect(verifyWithOpenSsl({ signature, content: CONTENT, root: root.cert })).toEqual(CONTENT);
  },
);

it("reads an intermediate RSA CA whose certificates chain to its root", async () => {
  const intermediate = issueWithOpenSsl({
    name: "Issuing",
    extension: CA_EXTENSION,
    issuer: root,
    algorithm: "RSA",
  });
  const authority = await readPkcs12(exportPkcs12(intermediate, "-passout pass:secret"), "secret");

  const credential = await issueCredential(authority, buildProfile("Anna", -1, 1));

  const signature = createDetachedSignature(credential, HASH, new Date());
  expect(verifyWithOpenSsl({ signature, content: CONTENT, root: root.cert })).toEqual(CONTENT);
});

it.each([
  ["a wrong password", "-passout pass:other", /password is wrong/],
  [
    "3DES encryption",
    "-certpbe PBE-SHA1-3DES -passout pass:secret",
    /export it again with AES-256/,
  ],
  ["a missing key", "-nokeys -passout pass:secret", /0 private keys/],
  ["a missing certificate", "-nocerts -passout pass:secret", /no certificate/],
])("names %s as the cause of a refusal", async (_case, options, reason) => {
  await expect(readPkcs12(exportPkcs12(leaf, options), "secret")).rejects.toThrow(reason);
});

it("refuses a PEM file", async () => {
  await expect(readPkcs12(Buffer.from(leaf.cert), "secret")).rejects.toThrow(/not DER PKCS #12/);
});
