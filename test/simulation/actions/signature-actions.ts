import { buildJobActions } from "@/features/signing/signing-actions";
import {
  createAssignmentJob,
  createDocumentJob,
  type SigningJob,
} from "@/features/signing/signing-job";
import { createDetachedSignature } from "@/platform/software-cert-store/detached-signature";
import { selectDocuments } from "@/sync/views/row-selectors";

import type { ShownDocument } from "../oracle/action-log";
import {
  type ActionContext,
  listDocuments,
  type PrepareAction,
  submitActions,
} from "./action-context";
import { captureAttachments, listOpenAssignments } from "./assignment-actions";

/** Signs with the enrolled key directly, because unlocking it with a PIN is slow by design. */
function signWithDeviceKey({ device }: ActionContext, hashSha256: string) {
  const { privateKey, certificateBase64, chainBase64 } = device.image.signingKey;
  const der = createDetachedSignature({
    hashSha256,
    privateKey,
    signedAt: new Date(device.clock.getTimeMs()),
    certificateDer: new Uint8Array(Buffer.from(certificateBase64, "base64")),
    chainDer: chainBase64.map((base64) => new Uint8Array(Buffer.from(base64, "base64"))),
  });
  return Buffer.from(der).toString("base64");
}

function submitJob(context: ActionContext, job: SigningJob, shownDocuments: ShownDocument[]) {
  const { history, device, state, chooseOne } = context;
  const certificates = [...state.replica.certificates.values()];
  const serverCertificate = chooseOne([
    undefined,
    ...certificates.filter(({ location }) => location === "server"),
  ]);
  const hashes = job.targets.map(({ version }) => version.hashSha256);
  const actions = buildJobActions(job, {
    kind: "approval",
    certThumbprint: (serverCertificate ?? device.image.signingKey.certificate).thumbprint,
    signedAt: new Date(device.clock.getTimeMs()).toISOString(),
    cmsByHash: serverCertificate
      ? null
      : new Map(hashes.map((hash) => [hash, signWithDeviceKey(context, hash)])),
    createUuid: () => history.createId(),
  });
  return submitActions(context, actions, { hasUndo: true, shownDocuments });
}

export const signDocument: PrepareAction = (context) => {
  const document = context.chooseOne(listDocuments(context.state));
  return document && (() => submitJob(context, createDocumentJob(document)!, []));
};

export const signAssignment: PrepareAction = (context) => {
  const { history, state, chooseOne } = context;
  const assignment = chooseOne(listOpenAssignments(state).filter(({ kind }) => kind === "sign"));
  const snapshots = assignment && captureAttachments(state, assignment);
  if (!snapshots) return undefined;
  const comment = history.createLabel("comment");
  const job = createAssignmentJob({ assignment, snapshots, comment }, selectDocuments(state))!;
  return () => submitJob(context, job, snapshots);
};
