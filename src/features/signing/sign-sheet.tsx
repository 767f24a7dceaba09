import { router } from "expo-router";
import { useState } from "react";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import type { TFunction } from "@/i18n";
import type { SigningCertificate } from "@/platform/cert-store";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import type { OutboxItem } from "@/sync/outbox/outbox-item";
import { runAfterDismissal } from "@/ui/run-after-dismissal";
import { SegmentedControl } from "@/ui/segmented-control";
import { Sheet } from "@/ui/sheet";
import { ListSkeleton } from "@/ui/skeleton";

import { CertificateChoices } from "./certificate-choices";
import { isCertificateUsable, sortCertificates } from "./certificate-status";
import { signJobs } from "./sign-jobs";
import { SignSheetFooter } from "./sign-sheet-footer";
import type { SigningJob, SigningTarget } from "./signing-job";
import { SigningNotes } from "./signing-notes";
import { SigningTargetList } from "./signing-target-list";
import { useCertificates, useCertStore } from "./use-certificates";
import { useSigningChoice } from "./use-signing-choice";

const KINDS = ["approval", "endorsement"] as const;

type SignSheetProps = {
  jobs: readonly SigningJob[];
  isOpen: boolean;
  onClose: () => void;
  onSigned: (items: OutboxItem[]) => void;
};

function getHeading(targets: SigningTarget[], t: TFunction): { title: string; subtitle?: string } {
  const [target] = targets;
  if (!target || targets.length > 1)
    return { title: t("signing.signDocuments", { count: targets.length }) };
  const { document, version } = target;
  const subtitle = [document.name, document.regNumber].filter(Boolean).join(" · ");
  return { title: t("signing.signVersion", { number: version.number }), subtitle };
}

export function SignSheet({ jobs, isOpen, onClose, onSigned }: SignSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [controller] = useState(() => new AbortController());
  const services = { client: useSyncClient(), adapters: useAdapters(), certStore: useCertStore() };
  const { data = [], isPending } = useCertificates();
  const certificates = sortCertificates(data, now);
  const choice = useSigningChoice(certificates.filter((entry) => isCertificateUsable(entry, now)));
  const targetsByVersionId = new Map(
    jobs.flatMap((job) => job.targets).map((target) => [target.version.id, target]),
  );
  const targets = [...targetsByVersionId.values()];

  async function signWithChoice(certificate: SigningCertificate, pin: string): Promise<void> {
    const items = await signJobs(services, jobs, {
      kind: choice.kind,
      certificate,
      pin,
      signal: controller.signal,
    });
    choice.rememberChoice();
    onSigned(items);
  }

  function closeSheet(): void {
    controller.abort();
    onClose();
  }

  function openCertificateSettings(): void {
    closeSheet();
    runAfterDismissal(() => router.navigate("/settings/certificates"));
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      {...getHeading(targets, t)}
      footer={<SignSheetFooter certificate={choice.certificate} onSign={signWithChoice} />}
    >
      {targets.length > 1 && <SigningTargetList targets={targets} />}
      <SegmentedControl
        label={t("signing.kindLabel")}
        options={KINDS.map((value) => ({ value, label: t(`signing.kind.${value}`) }))}
        value={choice.kind}
        onChange={choice.setKind}
      />
      {isPending && <ListSkeleton rowCount={2} />}
      {certificates.length > 0 && (
        <CertificateChoices
          certificates={certificates}
          selectedThumbprint={choice.certificate?.thumbprint}
          onSelect={choice.setThumbprint}
          now={now}
        />
      )}
      <SigningNotes now={now} onSetUp={openCertificateSettings} />
    </Sheet>
  );
}
