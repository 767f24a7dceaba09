import { issueCredential } from "../../src/certificates/certificate-issuing.js";
import { authority, buildProfile } from "../signatures/cms-fixture.js";

it("ends a certificate no later than its CA", async () => {
  const { certificate } = await issueCredential(authority, buildProfile("Anna", 0, 20_000));

  expect(certificate.notAfter).toEqual(authority.certificate.notAfter);
});

it("refuses a certificate that would start after its CA expires", async () => {
  await expect(issueCredential(authority, buildProfile("Anna", 20_000, 20_001))).rejects.toThrow(
    /after the CA expires/,
  );
});
