import { randomUUID } from "node:crypto";

import type {
  Assignment,
  Certificate,
  DirectoryRecord,
  Document,
  DocumentType,
  DocumentVersion,
  Employee,
  Notification,
  Task,
} from "@/api/generated";

/** Every sign-in to the fake gateway yields this employee. */
export const FAKE_USER = buildEmployee({ id: "user", name: "Anna Reed" });
export const FAKE_COLLEAGUE = buildEmployee({ id: "colleague", name: "Mark Ellis" });

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const EMPTY_FILE_HASH = "e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855";

export function buildEmployee(overrides: Partial<Employee> = {}): Employee {
  return {
    id: randomUUID(),
    name: "Nina Ford",
    department: "Finance",
    position: "",
    active: true,
    ...overrides,
  };
}

export function buildRecord(overrides: Partial<DirectoryRecord> = {}): DirectoryRecord {
  return {
    id: randomUUID(),
    directoryName: "Counterparties",
    title: "Northwind Ltd",
    fields: {},
    ...overrides,
  };
}

export function buildDocumentType(overrides: Partial<DocumentType> = {}): DocumentType {
  return { id: "memo", name: "Memo", fields: [], ...overrides };
}

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: randomUUID(),
    taskId: randomUUID(),
    performerId: FAKE_USER.id,
    kind: "simple",
    subject: "Check the quarterly report",
    instruction: "",
    deadline: null,
    receivedAt: new Date().toISOString(),
    completedAt: null,
    isRead: false,
    state: "new",
    result: null,
    resultComment: null,
    authorId: FAKE_COLLEAGUE.id,
    authorName: FAKE_COLLEAGUE.name,
    attachmentRefs: [],
    forwardedToId: null,
    ...overrides,
  };
}

export function buildTask({ id = randomUUID(), ...overrides }: Partial<Task> = {}): Task {
  const createdAt = new Date().toISOString();
  return {
    id,
    serverId: id,
    parentTaskId: null,
    subject: "Prepare the budget",
    body: "",
    kind: "simple",
    routing: "parallel",
    authorId: FAKE_USER.id,
    performerIds: [FAKE_COLLEAGUE.id],
    deadline: null,
    attachmentRefs: [],
    state: "inProgress",
    steps: [],
    ancestors: [],
    subtasks: [],
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildVersion({
  id = randomUUID(),
  ...overrides
}: Partial<DocumentVersion> = {}): DocumentVersion {
  return {
    id,
    documentId: randomUUID(),
    number: 1,
    fileName: "memo.txt",
    mime: "text/plain",
    sizeBytes: 0,
    storageKey: id,
    hashSha256: EMPTY_FILE_HASH,
    authorId: FAKE_USER.id,
    createdAt: new Date().toISOString(),
    formalizedView: null,
    ...overrides,
  };
}

export function buildDocument({
  id = randomUUID(),
  ...overrides
}: Partial<Document> = {}): Document {
  const createdAt = new Date().toISOString();
  return {
    id,
    serverId: id,
    typeId: "memo",
    name: "Travel memo",
    regNumber: null,
    authorId: FAKE_USER.id,
    isFormalized: false,
    fields: {},
    status: "active",
    deleted: false,
    createdAt,
    updatedAt: createdAt,
    favourite: false,
    canEdit: true,
    lastOpenedAt: null,
    versions: [buildVersion({ documentId: id })],
    signatures: [],
    ...overrides,
  };
}

export function buildCertificate({
  thumbprint = "ab".repeat(32),
  ...overrides
}: Partial<Certificate> = {}): Certificate {
  return {
    id: thumbprint,
    thumbprint,
    owner: FAKE_USER.name,
    issuer: "Fake organisation CA",
    validFrom: new Date(Date.now() - YEAR_MS).toISOString(),
    validTo: new Date(Date.now() + YEAR_MS).toISOString(),
    location: "server",
    deviceId: null,
    isRevoked: false,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    type: "notice",
    refId: randomUUID(),
    title: "The office closes early on Friday",
    receivedAt: new Date().toISOString(),
    read: false,
    event: "announcement",
    refKind: "none",
    actorId: null,
    body: null,
    ...overrides,
  };
}
