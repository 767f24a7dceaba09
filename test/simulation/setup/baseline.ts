import { Client } from "pg";

import { enrolCertificate } from "@/api/generated/sdk.gen";
import { zEnrolledCertificate } from "@/api/generated/zod.gen";
import { createCertificateRequest } from "@/platform/software-cert-store/certificate-request";
import { createPrivateKey } from "@/platform/software-cert-store/ecdsa";

import { startTestGateway, type TestGateway } from "../../support/test-gateway";
import { createTestDevice } from "../../sync/test-device";
import { saveDatabaseSnapshot } from "./database-snapshot";
import {
  EMPLOYEE_ID_BY_DEVICE_NAME,
  loadOrganisation,
  PASSWORD,
  PASSWORD_HASH,
} from "./organisation";

export type Baseline = Awaited<ReturnType<typeof createBaseline>>;
export type DeviceImage = Awaited<ReturnType<typeof createDeviceImage>>;

export async function startSimulationGateway() {
  const gateway = await startTestGateway({ settings: { PGOPTIONS: "-c synchronous_commit=off" } });
  const database = new Client(gateway.settings.DATABASE_URL);
  await database.connect();
  await database.query("SET synchronous_commit = off");
  return { gateway, database };
}

/** Does the slow set-up once. A history starts from copies of the database and the devices. */
export async function createBaseline(gateway: TestGateway, database: Client) {
  await Promise.all([
    loadOrganisation(gateway.integration),
    gateway.runCommand("ca:create", "Simulation CA"),
  ]);
  await gateway.runCommand("certificate:issue", "anna");
  await database.query("UPDATE employees SET password_hash = $1", [PASSWORD_HASH]);
  const deviceImages = [];
  for (const [name, login] of Object.entries(EMPLOYEE_ID_BY_DEVICE_NAME))
    deviceImages.push(await createDeviceImage(gateway, database, name, login));
  return { gateway, database, deviceImages, restoreDatabase: await saveDatabaseSnapshot(database) };
}

/** What a device stores after its sign-in, its key enrolment and its initial sync. */
async function createDeviceImage(
  gateway: TestGateway,
  database: Client,
  name: string,
  login: string,
) {
  const device = await createTestDevice({ serverUrl: gateway.url, login, password: PASSWORD });
  const { adapters, client } = device;
  await database.query("UPDATE devices SET has_provider_licence = true");
  const privateKey = createPrivateKey(adapters.random);
  const csrBase64 = Buffer.from(createCertificateRequest(privateKey)).toString("base64");
  const enrolment = await client.callGateway(zEnrolledCertificate, (options) =>
    enrolCertificate({ ...options, body: { csrBase64, password: PASSWORD } }),
  );
  await device.runSync();
  await client.files.prefetchFiles();
  await client.stopSync();

  // The subpath tells the simulated network which device a request comes from.
  const serverUrl = `${gateway.url}/${name}`;
  return {
    name,
    serverUrl,
    signingKey: { privateKey, ...enrolment },
    storageEntries: [...adapters.storage.values].map(
      ([key, json]) => [key, json.replaceAll(gateway.url, serverUrl)] as const,
    ),
    secureValues: adapters.secureStorage.values,
    filesByPath: adapters.files.filesByPath,
  };
}
