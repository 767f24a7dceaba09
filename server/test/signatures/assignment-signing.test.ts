import { signWithOpenSsl } from "../certificates/openssl.js";
import {
  createDocument,
  getDocument,
  sendChanges,
  sendVersion,
} from "../documents/document-fixture.js";
import { assignDocument, buildReviewedDocuments, sendApproval } from "../documents/task-fixture.js";
import { CONTENT } from "./cms-fixture.js";
import { createSigner, sendSignature, useSignatureGateway } from "./signature-fixture.js";

const gateway = useSignatureGateway();

async function createSignAssignment() {
  const [author, signer] = [await gateway.createUser(), await createSigner(gateway)];
  const { id } = await createDocument(author, CONTENT.toString());
  const assignmentId = await assignDocument(author, signer.user, id, "sign");
  const document = await getDocument(signer.user, id);
  const sign = (options = "-cades", signedDocument = document) =>
    sendSignature(
      { ...signer, document: signedDocument },
      {
        cms: signWithOpenSsl(signer.files, CONTENT, options),
        assignmentId,
        reviewedDocuments: buildReviewedDocuments([document]),
      },
    );
  const complete = () => sendApproval(signer.user, assignmentId, [document]);
  return { author, signer, document, sign, complete };
}

it("completes the assignment after its signature", async () => {
  const { signer, sign, complete } = await createSignAssignment();

  await sign().expect(200);
  await complete().expect(200);

  expect((await signer.user.pullAll()).changes.assignments).toMatchObject([{ result: "approved" }]);
});

it("does not complete the assignment on a signature that it could not check", async () => {
  const { sign, complete } = await createSignAssignment();
  await sign("-cades -md sha512").expect(200);

  expect((await complete()).body.code).toBe("signature_required");
});

it("refuses the signature when a version was added after the review", async () => {
  const { author, document, sign } = await createSignAssignment();
  await sendVersion(author, document);

  expect((await sign()).body).toMatchObject({
    code: "document_changed",
    details: { documentId: document.id },
  });
});

it("refuses the signature when a field changed after the review", async () => {
  const { author, document, sign } = await createSignAssignment();
  await sendChanges(author, document.id, ["amount", "", "100"]).expect(200);

  expect((await sign()).body.code).toBe("document_changed");
});

it("refuses the signature when the assignment is already completed", async () => {
  const { sign, complete } = await createSignAssignment();
  await sign().expect(200);
  await complete().expect(200);

  expect((await sign()).body.code).toBe("already_completed");
});

it("refuses a document that is not attached to the assignment", async () => {
  const { signer, sign } = await createSignAssignment();

  expect((await sign("-cades", signer.document)).body.code).toBe("invalid_request");
});
