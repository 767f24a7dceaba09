import type { ReactElement } from "react";
import { View } from "react-native";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import type { SigningCertificate } from "@/platform/cert-store";
import { Card } from "@/ui/card";
import { RadioRow } from "@/ui/choice-rows";

import { CertificateBadge } from "./certificate-badge";
import { isCertificateUsable } from "./certificate-status";

type CertificateChoicesProps = {
  certificates: readonly SigningCertificate[];
  selectedThumbprint: string | undefined;
  onSelect: (thumbprint: string) => void;
  now: Date;
};

export function CertificateChoices({
  certificates,
  selectedThumbprint,
  onSelect,
  now,
}: CertificateChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <View role="radiogroup" aria-label={t("signing.certificate")}>
      <Card>
        {certificates.map((certificate) => (
          <RadioRow
            key={certificate.thumbprint}
            title={certificate.owner}
            subtitle={t("signing.issuerUntil", {
              issuer: certificate.issuer,
              date: formatDate(certificate.validTo),
            })}
            trailing={<CertificateBadge certificate={certificate} now={now} />}
            isChecked={certificate.thumbprint === selectedThumbprint}
            isDisabled={!isCertificateUsable(certificate, now)}
            onPress={() => onSelect(certificate.thumbprint)}
          />
        ))}
      </Card>
    </View>
  );
}
