import { randomBytes } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { CertificatesService } from "../../src/certificates/certificates.service.js";
import { runCli } from "../support/cli.js";
import { useGateway } from "../support/gateway.js";
import { exportPkcs12, issueWithOpenSsl } from "./openssl.js";

const gateway = useGateway({ SIGNING_KEY_ENCRYPTION_KEY: randomBytes(32).toString("base64") });
vi.setConfig({ testTimeout: 120_000 });

const CA_EXTENSION = "basicConstraints=CA:true";
const SIGNER_EXTENSION = "keyUsage=digitalSignature";

async function runWithFiles(command: string[], files: Record<string, Buffer | string> = {}) {
  const cwd = await mkdtemp(join(tmpdir(), "paraph-cli-"));
  onTestFinished(() => rm(cwd, { recursive: true }));
  for (const [name, data] of Object.entries(files)) await writeFile(join(cwd, name), data);
  return runCli(command, { cwd, environment: gateway.environment });
}

it("issues from an imported CA, whose password file was saved on Windows", async () => {
  const root = issueWithOpenSsl({ name: "Imported", extension: CA_EXTENSION });
  const files = {
    "ca.p12": exportPkcs12(root, "-passout pass:пароль"),
    password: "\uFEFFпароль\r\n",
  };
  const { login } = await gateway.createEmployee();

  await runWithFiles(["ca:import", "ca.p12", "--password-file", "password"], files);
  const { stdout } = await runWithFiles(["certificate:issue", login.toUpperCase()]);

  expect(JSON.parse(stdout)).toMatchObject({ issuer: "Imported", location: "server" });
});

it("imports a certificate only after its root is trusted", async () => {
  const root = issueWithOpenSsl({ name: "Outside", extension: CA_EXTENSION });
  const leaf = issueWithOpenSsl({ name: "Anna", extension: SIGNER_EXTENSION, issuer: root });
  const files = { "root.pem": root.cert, "anna.p12": exportPkcs12(leaf, "-passout pass:") };
  const command = ["certificate:import", (await gateway.createEmployee()).login, "anna.p12"];

  const refusal = await runWithFiles(command, files);
  await runWithFiles(["trusted-root:add", "root.pem"], files);
  const { stdout } = await runWithFiles(command, files);

  expect(refusal).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("not trusted") });
  expect(JSON.parse(stdout)).toMatchObject({ issuer: "Outside", location: "server" });
});

it("revokes by a thumbprint as the app shows it", async () => {
  const { id, login } = await gateway.createEmployee();
  await runWithFiles(["ca:create", "Northgate CA"]);
  const { thumbprint } = JSON.parse((await runWithFiles(["certificate:issue", login])).stdout);

  await runWithFiles(["certificate:revoke", thumbprint.toUpperCase().replaceAll(/.{8}/g, "$& ")]);

  expect(await gateway.get(CertificatesService).listCertificates(id)).toMatchObject([
    { isRevoked: true },
  ]);
});

it("names the missing setting when a CA is created without an encryption key", async () => {
  const environment = { DATABASE_URL: gateway.environment.DATABASE_URL };

  const result = await runCli(["ca:create", "Northgate CA"], { environment });

  expect(result).toMatchObject({ exitCode: 1, stderr: "SIGNING_KEY_ENCRYPTION_KEY is not set\n" });
});
