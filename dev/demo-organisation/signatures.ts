import { randomUUID } from "node:crypto";

import axios from "axios";

import type { Session, SignRequest } from "@/api/generated";
import { zCertificate } from "@/api/generated/zod.gen";

import type { GatewayAdmin } from "../gateway/gateway-admin";
import { COLLEAGUE_ACCOUNTS, DEMO_ACCOUNTS, DEMO_ORGANISATION_NAME } from "./accounts";

const SIGNED_DOCUMENT_IDS = { en: "supply-contract", ru: "freight-contract" };

async function issueCertificate(
  gateway: GatewayAdmin,
  login: string,
  ...options: string[]
): Promise<string> {
  const output = await gateway.runCommand("certificate:issue", login, ...options);
  return zCertificate.parse(JSON.parse(output)).thumbprint;
}

/** Signs in as the colleague, who endorses every version with a server certificate. */
async function endorseDocument(gateway: GatewayAdmin, language: "en" | "ru"): Promise<void> {
  const { login, password } = COLLEAGUE_ACCOUNTS[language];
  const certThumbprint = await issueCertificate(gateway, login);
  const http = axios.create({ baseURL: gateway.url, proxy: false });
  const device = { id: `demo-${login}`, platform: "ios", model: "iPad Air", appVersion: "0.1.0" };
  const session = await http.post<Session>("/auth/login", {
    login,
    password,
    newPassword: null,
    device,
  });
  http.defaults.headers.common.Authorization = `Bearer ${session.data.token}`;

  const { versions } = await gateway.integration.getDocument(SIGNED_DOCUMENT_IDS[language]);
  for (const { id: versionId, documentId, hashSha256 } of versions) {
    const signedAt = new Date().toISOString();
    await http.post("/sign", {
      id: randomUUID(),
      entityId: randomUUID(),
      createdAt: signedAt,
      entity: "signature",
      op: "sign",
      payload: {
        documentId,
        versionId,
        hashSha256,
        kind: "endorsement",
        certThumbprint,
        signedAt,
        assignmentId: null,
        reviewedDocuments: [],
      },
    } satisfies SignRequest);
  }
  await http.post("/auth/logout");
}

/** Gives each test login a valid and an expired server certificate, and a signed document. */
export async function loadDemoSignatures(gateway: GatewayAdmin): Promise<void> {
  const { signatures } = await gateway.integration.getDocument(SIGNED_DOCUMENT_IDS.en);
  if (signatures.length > 0) return;

  await gateway.runCommand("ca:create", `${DEMO_ORGANISATION_NAME} CA`);
  const year = new Date().getFullYear();
  const expiredPeriod = [`--valid-from=${year - 2}-09-01`, `--valid-to=${year - 1}-09-01`];
  await Promise.all(
    (["en", "ru"] as const).flatMap((language) => [
      issueCertificate(gateway, DEMO_ACCOUNTS[language].login),
      issueCertificate(gateway, DEMO_ACCOUNTS[language].login, ...expiredPeriod),
      endorseDocument(gateway, language),
    ]),
  );
}
