import { putDocumentFile } from "../../test/support/gateway-documents";
import { createEmployee } from "../../test/support/test-gateway";
import type { Fixtures } from "./fixtures";

type FileToOpen = {
  fileName: string;
  content: Buffer | string;
  name?: string;
  route?: "view" | "edit";
};

/** Signs in as a new employee who wrote the file, and opens it. Returns the document's id. */
export async function openFile(
  { gateway, signIn }: Pick<Fixtures, "gateway" | "signIn">,
  { content, route = "view", ...file }: FileToOpen,
) {
  const user = await createEmployee(gateway);
  const documentId = await putDocumentFile(gateway, {
    ...file,
    authorId: user.id,
    content: Buffer.from(content),
  });
  await signIn(user, `/document/${documentId}/${route}`);
  return documentId;
}
