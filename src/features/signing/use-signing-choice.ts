import { useState } from "react";
import { z } from "zod";

import type { SignatureKind } from "@/api/generated/types.gen";
import { zSignatureKind } from "@/api/generated/zod.gen";
import { useReportError } from "@/features/sync-status/use-show-error";
import type { SigningCertificate } from "@/platform/cert-store";
import { useStoredValue } from "@/state/use-stored-value";
import { defineStoredValue } from "@/sync/stored-values/definitions";

const lastChoiceValue = defineStoredValue({
  key: "lastSigningChoice",
  scope: "account",
  schema: z.object({ kind: zSignatureKind, thumbprint: z.string().nullable() }),
  defaultValue: { kind: "approval", thumbprint: null },
});

type SigningChoiceState = {
  kind: SignatureKind;
  /** Undefined when no certificate is usable. */
  certificate: SigningCertificate | undefined;
  setKind: (kind: SignatureKind) => void;
  setThumbprint: (thumbprint: string) => void;
  rememberChoice: () => void;
};

/** Starts from the last choice, or from the first certificate when that one is no longer usable. */
export function useSigningChoice(
  usableCertificates: readonly SigningCertificate[],
): SigningChoiceState {
  const reportError = useReportError();
  const [lastChoice, setLastChoice] = useStoredValue(lastChoiceValue);
  const [kind, setKind] = useState(lastChoice.kind);
  const [thumbprint, setThumbprint] = useState(lastChoice.thumbprint);
  const certificate =
    usableCertificates.find((entry) => entry.thumbprint === thumbprint) ?? usableCertificates[0];
  function rememberChoice(): void {
    setLastChoice({ kind, thumbprint: certificate?.thumbprint ?? null }).catch(reportError);
  }
  return { kind, certificate, setKind, setThumbprint, rememberChoice };
}
