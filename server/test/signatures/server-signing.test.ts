import { randomBytes } from "node:crypto";

import { eq } from "drizzle-orm";

import { auditEvents } from "../../src/audit/audit.tables.js";
import { certificateAuthorities } from "../../src/certificates/certificates.tables.js";
import { issueServerThumbprint } from "../certificates/certificate-fixture.js";
import { verifyWithOpenSsl } from "../certificates/openssl.js";
import { createDocument, getDocument } from "../documents/document-fixture.js";
import { TestGateway } from "../support/gateway.js";
import { authority, buildProfile, CONTENT } from "./cms-fixture.js";
import { sendSignature, useSignatureGateway } from "./signature-fixture.js";

const gateway = useSignatureGateway();

async function createServerSigner(period = {}) {
  const user = await gateway.createUser();
  const thumbprint = await issueServerThumbprint(gateway, user, period);
  return { user, thumbprint, document: await createDocument(user, CONTENT.toString()) };
}

async function getIntegrationFile(storageKey: string): Promise<Buffer> {
  const request = gateway.requestIntegration("get", `/integration/files/${storageKey}`);
  return (await request.responseType("blob").expect(200)).body;
}

it("serves a document and .sig through /integration that OpenSSL verifies", async () => {
  const signer = await createServerSigner();
  await sendSignature(signer).expect(200);

  const { body } = await gateway.requestIntegration(
    "get",
    `/integration/documents/${signer.document.id}`,
  );
  const content = await getIntegrationFile(body.versions[0].storageKey);
  const signature = await getIntegrationFile(body.signatures[0].file.storageKey);

  expect(
    verifyWithOpenSsl({ signature, content, root: authority.certificate.toString("pem") }),
  ).toEqual(CONTENT);
});

it("serves the .sig only to the document's readers", async () => {
  const signer = await createServerSigner();
  await sendSignature(signer).expect(200);
  const [{ file }] = (await getDocument(signer.user, signer.document.id)).signatures;

  const readerResponse = await signer.user.request("get", `/files/${file.storageKey}`);
  const otherResponse = await (
    await gateway.createUser()
  ).request("get", `/files/${file.storageKey}`);

  expect([readerResponse.status, otherResponse.status]).toEqual([200, 404]);
});

it("signs and audits once when the request is repeated", async () => {
  const signer = await createServerSigner();

  await sendSignature(signer, { itemId: signer.document.id }).expect(200);
  await sendSignature(signer, { itemId: signer.document.id }).expect(200);

  const events = await gateway.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.targetId, signer.document.id));
  expect((await getDocument(signer.user, signer.document.id)).signatures).toHaveLength(1);
  expect(events.filter(({ action }) => action === "document.sign")).toHaveLength(1);
});

it("refuses another person's certificate", async () => {
  const { thumbprint } = await createServerSigner();

  const { body } = await sendSignature({ ...(await createServerSigner()), thumbprint });

  expect(body.code).toBe("certificate_not_owned");
});

it("refuses an expired certificate", async () => {
  const { body } = await sendSignature(await createServerSigner(buildProfile("", -30, -1)));

  expect(body.code).toBe("certificate_expired");
});

it("refuses a hash other than the version's", async () => {
  const { body } = await sendSignature(await createServerSigner(), { hashSha256: "0".repeat(64) });

  expect(body.code).toBe("hash_mismatch");
});

it("refuses a document that the signer may not read", async () => {
  const { document } = await createServerSigner();

  const { body } = await sendSignature({ ...(await createServerSigner()), document });

  expect(body.code).toBe("not_found");
});

it("does not store a private key in the clear", async () => {
  const [{ encryptedKeyBase64 }] = await gateway.database.select().from(certificateAuthorities);

  expect(Buffer.from(encryptedKeyBase64 ?? "", "base64").length).toBeGreaterThan(
    authority.privateKeyDer.length,
  );
  expect(Buffer.from(encryptedKeyBase64 ?? "", "base64").includes(authority.privateKeyDer)).toBe(
    false,
  );
});

it("names the setting when the encryption key was changed", async () => {
  const SIGNING_KEY_ENCRYPTION_KEY = randomBytes(32).toString("base64");
  const otherGateway = new TestGateway({ ...gateway.environment, SIGNING_KEY_ENCRYPTION_KEY });
  await otherGateway.start();
  onTestFinished(() => otherGateway.stop());
  const signer = await createServerSigner();

  const { body } = await sendSignature({ ...signer, user: await otherGateway.signIn(signer.user) });

  expect(body).toMatchObject({
    code: "signing_unavailable",
    detail: expect.stringContaining("SIGNING_KEY_ENCRYPTION_KEY"),
  });
});
