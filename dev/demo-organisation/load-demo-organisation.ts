import type { GatewayAdmin } from "../gateway/gateway-admin";
import { COLLEAGUE_ACCOUNTS, DEMO_ACCOUNTS } from "./accounts";
import { uploadDemoDocument } from "./demo-document";
import { documentTypes } from "./document-types";
import { employees } from "./employees";
import { headOffice } from "./head-office/head-office";
import { notices } from "./notices";
import { records } from "./records";
import { loadDemoSignatures } from "./signatures";
import { uralBranch } from "./ural-branch/ural-branch";

/** Uses only `/integration` and the command line, and may run twice on one database. */
export async function loadDemoOrganisation(gateway: GatewayAdmin): Promise<void> {
  const { integration } = gateway;
  const accounts = [...Object.values(DEMO_ACCOUNTS), ...Object.values(COLLEAGUE_ACCOUNTS)];
  await integration.putEmployees(
    employees.map((employee) => ({
      ...employee,
      initialPassword: accounts.find(({ id }) => id === employee.id)?.password,
    })),
  );
  await integration.putRecords(records);
  await integration.putDocumentTypes(documentTypes);
  for (const { documents, tasks } of [headOffice, uralBranch]) {
    const uploads = documents.map((document) => uploadDemoDocument(integration, document));
    await integration.putDocuments(await Promise.all(uploads));
    await integration.putTasks(tasks);
  }
  await integration.putNotices(notices);
  await loadDemoSignatures(gateway);
}
