import { CLI_ACTOR } from "../../src/audit/actor.js";
import { AuthoritiesService } from "../../src/certificates/authorities.service.js";
import { readCertificateFile } from "../../src/certificates/certificate-file.js";
import { issueCredential } from "../../src/certificates/certificate-issuing.js";
import { IssuanceService } from "../../src/certificates/issuance.service.js";
import { RevocationService } from "../../src/certificates/revocation.service.js";
import { getThumbprint } from "../../src/certificates/x509.js";
import { createDetachedSignature } from "../../src/signatures/cms-signing.js";
import { setProviderLicence } from "../certificates/certificate-fixture.js";
import { issueWithOpenSsl, signWithOpenSsl } from "../certificates/openssl.js";
import { getDocument } from "../documents/document-fixture.js";
import { authority, buildProfile, CONTENT, getDateInDays, HASH } from "./cms-fixture.js";
import { createSigner, sendSignature, useSignatureGateway } from "./signature-fixture.js";

const gateway = useSignatureGateway();
let signer: Awaited<ReturnType<typeof createSigner>>;

beforeEach(async () => {
  signer = await createSigner(gateway);
});

async function expectRefusal(code: string, cms: Buffer, thumbprint = signer.thumbprint) {
  const { body } = await sendSignature({ ...signer, thumbprint }, { cms });
  expect(body.code).toBe(code);
  expect(await getDocument(signer.user, signer.document.id)).toMatchObject({
    status: "draft",
    signatures: [],
  });
}

it("accepts a signature made by OpenSSL and activates the draft", async () => {
  await sendSignature(signer, { cms: signWithOpenSsl(signer.files, CONTENT) }).expect(200);

  expect(await getDocument(signer.user, signer.document.id)).toMatchObject({
    status: "active",
    signatures: [
      { valid: true, signerId: signer.user.id, certOwner: "Анна Белова", certIssuer: "Test CA" },
    ],
  });
});

async function importVendorCertificate() {
  const root = issueWithOpenSsl({ name: "Vendor", extension: "basicConstraints=CA:true" });
  const files = issueWithOpenSsl({
    name: "Anna",
    extension: "keyUsage=nonRepudiation",
    issuer: root,
  });
  const rootThumbprint = await gateway
    .get(AuthoritiesService)
    .addAuthority(CLI_ACTOR, readCertificateFile(Buffer.from(root.cert)));
  const credential = readCertificateFile(Buffer.from(files.cert));
  const { thumbprint } = await gateway
    .get(IssuanceService)
    .importCertificate(CLI_ACTOR, signer.user.id, credential);
  const sendVendorSignature = () =>
    sendSignature({ ...signer, thumbprint }, { cms: signWithOpenSsl(files, CONTENT) });
  return { rootThumbprint, sendVendorSignature };
}

it("refuses a vendor's certificate once its root is removed", async () => {
  const { rootThumbprint, sendVendorSignature } = await importVendorCertificate();

  await gateway.get(AuthoritiesService).removeAuthority(CLI_ACTOR, rootThumbprint);

  expect((await sendVendorSignature()).body.code).toBe("certificate_untrusted");
});

it("does not remove the issuing CA", async () => {
  const authorities = gateway.get(AuthoritiesService);
  const { thumbprint } = (await authorities.listAuthorities()).find(({ hasKey }) => hasKey)!;

  await expect(authorities.removeAuthority(CLI_ACTOR, thumbprint)).rejects.toThrow("ca:create");
});

it("accepts a vendor's certificate under an added root", async () => {
  const { sendVendorSignature } = await importVendorCertificate();

  await sendVendorSignature().expect(200);

  expect((await getDocument(signer.user, signer.document.id)).signatures).toMatchObject([
    { valid: true },
  ]);
});

it("stores valid null for an algorithm that it cannot check", async () => {
  await sendSignature(signer, {
    cms: signWithOpenSsl(signer.files, CONTENT, "-cades -md sha512"),
  }).expect(200);

  expect((await getDocument(signer.user, signer.document.id)).signatures).toMatchObject([
    { valid: null },
  ]);
});

it("refuses changed content", async () => {
  await expectRefusal("signature_invalid", signWithOpenSsl(signer.files, Buffer.from("other")));
});

it("refuses embedded content", async () => {
  await expectRefusal(
    "signature_invalid",
    signWithOpenSsl(signer.files, CONTENT, "-cades -nodetach"),
  );
});

it("refuses another person's certificate", async () => {
  const other = await createSigner(gateway);

  await expectRefusal(
    "certificate_not_owned",
    signWithOpenSsl(other.files, CONTENT),
    other.thumbprint,
  );
});

it("refuses a certificate other than the one that the request names", async () => {
  await expectRefusal(
    "signature_invalid",
    signWithOpenSsl((await createSigner(gateway)).files, CONTENT),
  );
});

it("refuses an untrusted certificate", async () => {
  const files = issueWithOpenSsl({ name: "Anna", extension: "keyUsage=digitalSignature" });

  await expectRefusal("certificate_untrusted", signWithOpenSsl(files, CONTENT));
});

it("refuses an expired certificate, whatever the signing time", async () => {
  const expired = await issueCredential(authority, buildProfile("Anna", -30, -1));
  const cms = createDetachedSignature(expired, HASH, getDateInDays(-10));

  await expectRefusal("certificate_expired", cms, getThumbprint(expired.certificate));
});

it("refuses a revoked certificate, although it signed before the revocation", async () => {
  const cms = signWithOpenSsl(signer.files, CONTENT);
  await gateway.get(RevocationService).revokeCertificate(CLI_ACTOR, signer.thumbprint);

  await expectRefusal("certificate_revoked", cms);
});

it("refuses a device without a provider licence", async () => {
  await setProviderLicence(gateway, signer.user, false);

  await expectRefusal("provider_licence_required", signWithOpenSsl(signer.files, CONTENT));
});

it("refuses the certificate of the signer's other device", async () => {
  signer.user = await gateway.signIn(signer.user);
  await setProviderLicence(gateway, signer.user, true);

  await expectRefusal("certificate_not_owned", signWithOpenSsl(signer.files, CONTENT));
});
