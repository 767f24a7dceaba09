import { z } from "zod";

import { CertificateFileError } from "../../certificates/certificate-file-error.js";
import { readCertificateFile } from "../../certificates/certificate-file.js";
import { readPkcs12 } from "../../certificates/pkcs12.js";
import type { Credential, PublicCredential } from "../../certificates/x509.js";
import type { ConsolePage } from "../http/console-page.js";
import { FieldError, type FormProblems, getUploadedFile } from "../http/form-submission.js";
import { fileRefusals } from "./certificate-files.messages.js";

export const CONTENTS = ["withKey", "withoutKey"] as const;

export const credentialFormSchema = z.object({ content: z.enum(CONTENTS), password: z.string() });

export const CREDENTIAL_PROBLEMS: FormProblems = {
  certificate_untrusted: ["file", fileRefusals.untrusted],
  certificate_expired: ["file", fileRefusals.notValidNow],
  id_conflict: ["file", fileRefusals.alreadyKnown],
};

/** Passes the uploaded file to `addCredential`, and reports a refused file beside its field. */
export async function importUploadedCredential(
  page: ConsolePage,
  { content, password }: z.infer<typeof credentialFormSchema>,
  addCredential: (credential: Credential | PublicCredential) => Promise<unknown>,
): Promise<string> {
  const { file } = getUploadedFile(page);
  try {
    await addCredential(
      content === "withKey" ? await readPkcs12(file, password) : readCertificateFile(file),
    );
  } catch (error) {
    if (!(error instanceof CertificateFileError)) throw error;
    const field = error.reason === "wrongPassword" ? "password" : "file";
    throw new FieldError(field, fileRefusals[error.reason]);
  }
  return page.redirect("certificates", { notice: "certificateAdded" });
}
