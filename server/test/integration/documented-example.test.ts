import { readFile } from "node:fs/promises";

import { useGateway } from "../support/gateway.js";
import { reviewDocuments } from "../tasks/document-review.js";
import { decideTask } from "../tasks/task-actions.js";

const gateway = useGateway();

async function readCodeBlocks(language: string) {
  const page = await readFile(new URL("../../../docs/integration.md", import.meta.url), "utf8");
  return [...page.matchAll(new RegExp(`\`\`\`${language}\n(.*?)\n\`\`\``, "gs"))].map(
    ([, code]) => code,
  );
}

function sendDocumentedRequest(code: string) {
  const [head, body] = code.split("\n\n");
  const [requestLine, ...headerLines] = head.split("\n");
  return gateway
    .requestIntegration("put", requestLine.replace("PUT ", ""))
    .type("json")
    .set(Object.fromEntries(headerLines.map((line) => line.split(": "))))
    .send(body);
}

it("gives the documented results for the documented requests", async () => {
  for (const code of await readCodeBlocks("http")) await sendDocumentedRequest(code).expect(200);
  const approver = await gateway.createUser({ id: "e2", login: "a.belova" });

  await decideTask(approver, "t1", {
    comment: "Agreed",
    reviewedDocuments: await reviewDocuments(approver),
  });

  const [expectedPage] = await readCodeBlocks("json");
  const { body } = await gateway.requestIntegration("get", "/integration/results").expect(200);
  expect(body).toMatchObject(JSON.parse(expectedPage));
});
