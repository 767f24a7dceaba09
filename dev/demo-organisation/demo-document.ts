import { readFile } from "node:fs/promises";
import path from "node:path";

import mime from "mime";

import type { Document } from "@/api/generated";

import type { UpsertDocumentsData } from "../gateway/generated";
import type { IntegrationClient } from "../gateway/integration-client";

export type DemoDocument = Pick<
  Document,
  "id" | "typeId" | "name" | "regNumber" | "authorId" | "fields"
> & {
  status?: Document["status"];
  isOrganisationWide?: boolean;
  /** Oldest first; `sourceFile` is a name in `files/`. */
  versions: { sourceFile: string; createdAt: string }[];
};

/** Uploads the document's files and returns it as `PUT /integration/documents` takes it. */
export async function uploadDemoDocument(
  integration: IntegrationClient,
  document: DemoDocument,
): Promise<UpsertDocumentsData["body"]["documents"][number]> {
  const versions = await Promise.all(
    document.versions.map(async ({ sourceFile, createdAt }, index) => {
      const id = `${document.id}-v${index + 1}`;
      await integration.putFile(id, await readFile(path.join(__dirname, "files", sourceFile)));
      const fileName = `${document.name}${path.extname(sourceFile)}`;
      return {
        id,
        fileName,
        mime: mime.getType(sourceFile) ?? "application/octet-stream",
        createdAt,
      };
    }),
  );
  return { ...document, createdAt: versions[0]?.createdAt, versions };
}
