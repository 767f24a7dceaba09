import { CLI_ACTOR } from "../../src/audit/actor.js";
import { CertificatesService } from "../../src/certificates/certificates.service.js";
import { DevicesService } from "../../src/devices/devices.service.js";
import type { TestUser } from "../support/test-user.js";
import {
  createLicensedUser,
  enrolDevice,
  issueServerThumbprint,
  useSigningGateway,
} from "./certificate-fixture.js";

const gateway = useSigningGateway();

async function listRevokedThumbprints(user: TestUser) {
  const certificates = await gateway.get(CertificatesService).listCertificates(user.id);
  return certificates.filter(({ isRevoked }) => isRevoked).map(({ thumbprint }) => thumbprint);
}

it("revokes the user's device certificate, repeatably, and says so by sync", async () => {
  const user = await createLicensedUser(gateway);
  const { thumbprint } = await enrolDevice(user);
  const { cursor } = await user.pullAll();

  await user.request("delete", `/certificates/${thumbprint}`).expect(204);
  await user.request("delete", `/certificates/${thumbprint}`).expect(204);

  expect((await user.pullAll(cursor)).changes.certificates).toMatchObject([{ isRevoked: true }]);
});

it("does not let a user revoke another person's certificate", async () => {
  const owner = await createLicensedUser(gateway);
  const { thumbprint } = await enrolDevice(owner);

  await (await gateway.createUser()).request("delete", `/certificates/${thumbprint}`).expect(404);

  expect(await listRevokedThumbprints(owner)).toEqual([]);
});

it("does not let a user revoke a server certificate", async () => {
  const user = await gateway.createUser();

  await user
    .request("delete", `/certificates/${await issueServerThumbprint(gateway, user)}`)
    .expect(404);

  expect(await listRevokedThumbprints(user)).toEqual([]);
});

it("revokes only the device's certificate at sign-out", async () => {
  const user = await createLicensedUser(gateway);
  const { thumbprint } = await enrolDevice(user);
  await issueServerThumbprint(gateway, user);

  await user.request("post", "/auth/logout").expect(204);

  expect(await listRevokedThumbprints(user)).toEqual([thumbprint]);
});

it("revokes the certificate of a wiped device", async () => {
  const user = await createLicensedUser(gateway);
  const { thumbprint } = await enrolDevice(user);

  await gateway.get(DevicesService).wipeDevice(user.deviceId, CLI_ACTOR);

  expect(await listRevokedThumbprints(user)).toEqual([thumbprint]);
});
