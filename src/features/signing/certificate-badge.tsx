import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import type { SigningCertificate } from "@/platform/cert-store";
import { Badge } from "@/ui/badge";

import { getCertificateStatus, isCertificateUsable } from "./certificate-status";

type CertificateBadgeProps = { certificate: SigningCertificate; now: Date };

/** Says where the key is, or why the certificate cannot sign. */
export function CertificateBadge({ certificate, now }: CertificateBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (isCertificateUsable(certificate, now))
    return <Badge label={t(`signing.location.${certificate.location}`)} />;
  return (
    <Badge tone="danger" label={t(`signing.status.${getCertificateStatus(certificate, now)}`)} />
  );
}
