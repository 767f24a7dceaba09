import { createHash } from "node:crypto";

import axios, { type AxiosRequestConfig } from "axios";

import type {
  Document,
  ImportTasksData,
  PostNoticesData,
  StoredFile,
  Task,
  UpsertDocumentsData,
  UpsertDocumentTypesData,
  UpsertEmployeesData,
  UpsertRecordsData,
} from "./generated";

export type IntegrationClient = {
  putBackendVersion(version: string): Promise<void>;
  putEmployees(employees: UpsertEmployeesData["body"]["employees"]): Promise<void>;
  putRecords(records: UpsertRecordsData["body"]["records"]): Promise<void>;
  putDocumentTypes(documentTypes: UpsertDocumentTypesData["body"]["documentTypes"]): Promise<void>;
  putDocuments(documents: UpsertDocumentsData["body"]["documents"]): Promise<void>;
  putTasks(tasks: ImportTasksData["body"]["tasks"]): Promise<void>;
  putNotices(notices: PostNoticesData["body"]["notices"]): Promise<void>;
  putFile(versionId: string, content: Buffer): Promise<StoredFile>;
  getTask(id: string): Promise<Task>;
  getDocument(id: string): Promise<Document>;
  getFile(storageKey: string): Promise<Buffer>;
};

export function createIntegrationClient(gatewayUrl: string, apiKey: string): IntegrationClient {
  const http = axios.create({
    baseURL: `${gatewayUrl}/integration/`,
    headers: { Authorization: `Bearer ${apiKey}` },
    proxy: false,
    validateStatus: null,
  });

  async function sendRequest<Body>(
    method: string,
    url: string,
    config: AxiosRequestConfig = {},
  ): Promise<Body> {
    const { status, data } = await http.request<Body>({ method, url, ...config });
    if (status < 300) return data;
    throw new Error(`${method} /integration/${url} answered ${status}: ${JSON.stringify(data)}`);
  }

  async function putJson(url: string, data: object): Promise<void> {
    await sendRequest("PUT", url, { data });
  }

  return {
    putBackendVersion: (version) => putJson("backend", { version }),
    putEmployees: (employees) => putJson("employees", { employees }),
    putRecords: (records) => putJson("records", { records }),
    putDocumentTypes: (documentTypes) => putJson("document-types", { documentTypes }),
    putDocuments: (documents) => putJson("documents", { documents }),
    putTasks: (tasks) => putJson("tasks", { tasks }),
    putNotices: (notices) => putJson("notices", { notices }),
    putFile: (versionId, content) =>
      sendRequest("PUT", `files/${versionId}`, {
        data: content,
        headers: {
          "Content-Type": "application/octet-stream",
          "X-Content-SHA256": createHash("sha256").update(content).digest("hex"),
        },
      }),
    getTask: (id) => sendRequest("GET", `tasks/${id}`),
    getDocument: (id) => sendRequest("GET", `documents/${id}`),
    getFile: (storageKey) =>
      sendRequest("GET", `files/${storageKey}`, { responseType: "arraybuffer" }),
  };
}
