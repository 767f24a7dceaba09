import "reflect-metadata";
import { randomBytes } from "node:crypto";

import { X509Certificate } from "@peculiar/x509";
import { eq } from "drizzle-orm";

import { CLI_ACTOR } from "../../src/audit/actor.js";
import { AuthoritiesService } from "../../src/certificates/authorities.service.js";
import { IssuanceService } from "../../src/certificates/issuance.service.js";
import { devices } from "../../src/devices/devices.tables.js";
import { authority } from "../signatures/cms-fixture.js";
import { useGateway } from "../support/gateway.js";
import type { TestGateway } from "../support/gateway.js";
import type { TestUser } from "../support/test-user.js";
import { createKeyWithOpenSsl, runOpenSsl } from "./openssl.js";

/** A gateway whose CA is `authority`. */
export function useSigningGateway() {
  const gateway = useGateway({ SIGNING_KEY_ENCRYPTION_KEY: randomBytes(32).toString("base64") });
  beforeAll(() => gateway.get(AuthoritiesService).addAuthority(CLI_ACTOR, authority));
  return gateway;
}

export async function setProviderLicence(
  gateway: TestGateway,
  user: TestUser,
  hasProviderLicence: boolean,
) {
  await gateway.database
    .update(devices)
    .set({ hasProviderLicence })
    .where(eq(devices.id, user.deviceId));
}

export async function createLicensedUser(gateway: TestGateway, name = "Анна Белова") {
  const user = await gateway.createUser({ name });
  await setProviderLicence(gateway, user, true);
  return user;
}

export function createRequestDer(key: Buffer = createKeyWithOpenSsl()) {
  return runOpenSsl(
    "req -new -key key -subj /CN=Director -addext basicConstraints=CA:true -outform DER",
    { key },
  );
}

export function sendEnrolment(
  user: TestUser,
  csrDer = createRequestDer(),
  password = user.password,
) {
  return user
    .request("post", "/certificates")
    .send({ csrBase64: csrDer.toString("base64"), password });
}

/** OpenSSL plays the device. */
export async function enrolDevice(user: TestUser) {
  const key = createKeyWithOpenSsl();
  const { body } = await sendEnrolment(user, createRequestDer(key)).expect(200);
  const thumbprint: string = body.certificate.thumbprint;
  return {
    thumbprint,
    files: { key, cert: new X509Certificate(body.certificateBase64).toString("pem") },
  };
}

export async function issueServerThumbprint(gateway: TestGateway, user: TestUser, period = {}) {
  const certificate = await gateway
    .get(IssuanceService)
    .issueServerCertificate(CLI_ACTOR, user.id, period);
  return certificate.thumbprint;
}
