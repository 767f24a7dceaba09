import { useState } from "react";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectAccount } from "@/sync/session/account-slice";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectEmployees } from "@/sync/views/row-selectors";
import { Section } from "@/ui/section";
import { Timeline } from "@/ui/timeline";
import type { TimelineEntry } from "@/ui/timeline";

import { SignatureDetailsSheet } from "./signature-details-sheet";
import { getSignatureStatus, hasNewerVersion, SIGNATURE_MARKS } from "./signature-status";
import type { LocalSignature } from "./signature-status";

export function SignatureSection({ document }: { document: LocalDocument }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const userId = useAppSelector((state) => selectAccount(state)?.id);
  const employees = useAppSelector(selectEmployees);
  const [selection, setSelection] = useState({ id: "", isOpen: false });
  const selected = document.signatures.find(({ id }) => id === selection.id);
  if (document.signatures.length === 0) return null;

  function getTitle(signature: LocalSignature): string {
    const signerName =
      signature.file === null || signature.signerId === userId
        ? t("signing.you")
        : (employees.get(signature.signerId)?.name ?? signature.certOwner);
    return `${signerName} · ${t(`signing.kind.${signature.kind}`)}`;
  }

  function buildEntry(signature: LocalSignature): TimelineEntry {
    const { id, versionId, signedAt } = signature;
    const status = getSignatureStatus(signature);
    const entry = { id, title: getTitle(signature), ...SIGNATURE_MARKS[status] };
    const statusText = t(`signing.validity.${status}`);
    if (status === "pending") return { ...entry, subtitle: statusText };
    const summary = t("signing.summary", {
      status: statusText,
      number: document.versions.find((version) => version.id === versionId)?.number ?? "?",
      time: formatDateTime(signedAt, now),
    });
    const subtitle = hasNewerVersion(document, signature)
      ? `${summary}\n${t("signing.newerVersion")}`
      : summary;
    return { ...entry, subtitle, onPress: () => setSelection({ id, isOpen: true }) };
  }

  return (
    <Section title={t("signing.signatures")} count={document.signatures.length}>
      <Timeline entries={document.signatures.map(buildEntry)} />
      {selected?.file && (
        <SignatureDetailsSheet
          key={selected.id}
          title={getTitle(selected)}
          document={document}
          signature={selected}
          isOpen={selection.isOpen}
          onClose={() => setSelection({ id: selected.id, isOpen: false })}
        />
      )}
    </Section>
  );
}
