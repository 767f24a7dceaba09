import {
  createLicensedUser,
  createRequestDer,
  enrolDevice,
  sendEnrolment,
  useSigningGateway,
} from "./certificate-fixture.js";
import { createKeyWithOpenSsl, runOpenSsl } from "./openssl.js";

const gateway = useSigningGateway();

it("delivers the certificate to its owner by sync", async () => {
  const user = await createLicensedUser(gateway);

  const { thumbprint } = await enrolDevice(user);

  expect((await user.pullAll()).changes.certificates).toMatchObject([
    {
      thumbprint,
      owner: "Анна Белова",
      issuer: "Test CA",
      location: "device",
      deviceId: user.deviceId,
    },
  ]);
});

it("ignores the subject and extensions of the request", async () => {
  const { files } = await enrolDevice(await createLicensedUser(gateway));

  const text = runOpenSsl("x509 -in cert -noout -text -nameopt utf8", files).toString();

  expect(text).toContain("Subject: CN=Анна Белова");
  expect(text).toContain("CA:FALSE");
});

it.each(['#1, O=Other "Ltd" + CN=Director', "Back\\slash"])(
  "keeps the name %s as text",
  async (name) => {
    const { body } = await sendEnrolment(await createLicensedUser(gateway, name));

    expect(body.certificate.owner).toBe(name);
  },
);

it("refuses a device without a provider licence", async () => {
  const { body } = await sendEnrolment(await gateway.createUser()).expect(403);

  expect(body.code).toBe("provider_licence_required");
});

it("refuses a wrong password", async () => {
  const { body } = await sendEnrolment(
    await createLicensedUser(gateway),
    createRequestDer(),
    "wrong password",
  );

  expect(body.code).toBe("wrong_password");
});

it.each([
  ["no ASN.1 structure", () => Buffer.from("not a request")],
  ["an RSA key", () => createRequestDer(createKeyWithOpenSsl("RSA"))],
  [
    "a wrong self-signature",
    () =>
      Buffer.from(createRequestDer().toString("latin1").replace("Director", "Attorney"), "latin1"),
  ],
])("refuses a request with %s", async (_case, createDer) => {
  const { body } = await sendEnrolment(await createLicensedUser(gateway), createDer()).expect(400);

  expect(body.details.field).toBe("csrBase64");
});
