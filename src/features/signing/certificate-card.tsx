import CloudServerIcon from "@hugeicons/core-free-icons/CloudServerIcon";
import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import type { ReactElement, ReactNode } from "react";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import type { SigningCertificate } from "@/platform/cert-store";
import { Badge } from "@/ui/badge";
import { Card, CardSection } from "@/ui/card";
import { KeyValueRow } from "@/ui/key-value-row";
import { ListRow } from "@/ui/list-row";
import { IconTile } from "@/ui/tiles";

import { getCertificateStatus, isCertificateUsable } from "./certificate-status";
import { formatThumbprint } from "./thumbprint";

type CertificateCardProps = { certificate: SigningCertificate; now: Date; children?: ReactNode };

export function CertificateCard({
  certificate,
  now,
  children,
}: CertificateCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = getCertificateStatus(certificate, now);
  const usableTone = status === "expiring" ? "warning" : "success";
  const tone = isCertificateUsable(certificate, now) ? usableTone : "danger";
  const period = `${formatDate(certificate.validFrom)} – ${formatDate(certificate.validTo)}`;
  return (
    <Card dividerInset="none">
      <ListRow
        leading={
          <IconTile icon={certificate.location === "device" ? SmartPhone01Icon : CloudServerIcon} />
        }
        title={certificate.owner}
        subtitle={certificate.issuer}
        trailing={<Badge tone={tone} label={t(`signing.status.${status}`)} />}
      />
      <CardSection>
        <KeyValueRow label={t("signing.validityPeriod")} value={period} />
        <KeyValueRow
          label={t("signing.thumbprint")}
          value={formatThumbprint(certificate.thumbprint.slice(0, 16)) + "…"}
        />
      </CardSection>
      {children}
    </Card>
  );
}
