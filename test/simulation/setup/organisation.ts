import type { IntegrationClient } from "../../../dev/gateway/integration-client";

export const EMPLOYEE_IDS = ["anna", "boris", "clara"];
export const EMPLOYEE_ID_BY_DEVICE_NAME = {
  "anna-phone": "anna",
  "anna-tablet": "anna",
  "boris-phone": "boris",
  "clara-phone": "clara",
};

export const PASSWORD = "simulation-password";
/** Argon2id of `PASSWORD` at a low cost. The gateway reads the cost from the stored hash. */
export const PASSWORD_HASH =
  "$argon2id$v=19$m=1024,t=2,p=1$JvGi6YEwUjE3y2hZ2CQzuQ$jOKu1HUaGSOO05R8i+HmDND2PfzymbjaRIjGNGooaaw";

export const DOCUMENT_TYPE_ID = "memo";
export const FIELD_KEYS = ["summary", "remark"];

const DOCUMENTS = [
  { id: "contract", authorId: "anna" },
  { id: "order", authorId: "boris" },
  { id: "draft", authorId: "anna", status: "draft" as const },
  { id: "policy", authorId: "clara", isOrganisationWide: true },
];

export function buildEmployee(id: string, active: boolean) {
  return { id, login: id, name: id, department: "Finance", active };
}

/** The state in which every history starts: open work of each kind, with shared documents. */
export async function loadOrganisation(integration: IntegrationClient) {
  await integration.putEmployees(EMPLOYEE_IDS.map((id) => buildEmployee(id, true)));
  const fields = FIELD_KEYS.map((key) => {
    return { key, label: key, kind: "text" as const, directoryName: null, isRequired: false };
  });
  await integration.putDocumentTypes([{ id: DOCUMENT_TYPE_ID, name: "Memo", fields }]);
  for (const { id } of DOCUMENTS) await integration.putFile(`${id}-1`, Buffer.from(id));
  await integration.putDocuments(
    DOCUMENTS.map((document) => ({
      ...document,
      typeId: DOCUMENT_TYPE_ID,
      name: document.id,
      versions: [{ id: `${document.id}-1`, fileName: "memo.txt", mime: "text/plain" }],
    })),
  );
  await integration.putTasks([
    {
      id: "approve-contract",
      subject: "Approve the contract",
      authorId: "anna",
      kind: "approval",
      performerIds: ["boris", "clara"],
      attachmentRefs: [{ kind: "document", refId: "contract" }],
    },
    {
      id: "sign-order",
      subject: "Sign the order",
      authorId: "boris",
      kind: "sign",
      routing: "sequential",
      performerIds: ["anna", "clara"],
      attachmentRefs: [{ kind: "document", refId: "order" }],
    },
    { id: "report", subject: "Write a report", authorId: "clara", performerIds: ["anna", "boris"] },
  ]);
}
