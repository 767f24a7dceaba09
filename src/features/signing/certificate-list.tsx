import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import type { SigningCertificate } from "@/platform/cert-store";
import { Banner } from "@/ui/banner";
import { ScreenBody } from "@/ui/screen-body";
import { Section } from "@/ui/section";

import { CertificateCard } from "./certificate-card";
import {
  findExpiringCertificate,
  isCertificateUsable,
  sortCertificates,
} from "./certificate-status";
import { DeviceCertificateActions } from "./device-certificate-actions";

type CertificateListProps = {
  certificates: readonly SigningCertificate[];
  hasProviderLicence: boolean;
  now: Date;
};

export function CertificateList({
  certificates,
  hasProviderLicence,
  now,
}: CertificateListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sorted = sortCertificates(certificates, now);
  const deviceCertificates = sorted.filter(({ location }) => location === "device");
  const serverCertificates = sorted.filter(({ location }) => location === "server");
  const expiring = findExpiringCertificate(sorted, now);
  return (
    <ScreenBody>
      {expiring && (
        <Banner
          icon={Clock01Icon}
          tone="warning"
          message={t(`signing.expiryWarning.${expiring.location}`, {
            date: formatDate(expiring.validTo, now),
          })}
        />
      )}
      <Section title={t("signing.onDevice")}>
        {deviceCertificates.map((certificate) => (
          <CertificateCard key={certificate.thumbprint} certificate={certificate} now={now}>
            <DeviceCertificateActions
              thumbprint={certificate.thumbprint}
              isUsable={isCertificateUsable(certificate, now)}
            />
          </CertificateCard>
        ))}
        {deviceCertificates.length === 0 && (
          <Banner
            icon={InformationCircleIcon}
            message={t(hasProviderLicence ? "signing.noDeviceCertificate" : "signing.licenceNote")}
          />
        )}
      </Section>
      <Section title={t("signing.onServer")}>
        {serverCertificates.map((certificate) => (
          <CertificateCard key={certificate.thumbprint} certificate={certificate} now={now} />
        ))}
        {serverCertificates.length === 0 && (
          <Banner icon={InformationCircleIcon} message={t("signing.noServerCertificate")} />
        )}
      </Section>
    </ScreenBody>
  );
}
