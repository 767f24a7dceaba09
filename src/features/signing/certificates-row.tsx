import Certificate01Icon from "@hugeicons/core-free-icons/Certificate01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useNow } from "@/state/use-now";
import { SettingsRow } from "@/ui/settings-row";

import { findExpiringCertificate, isCertificateUsable } from "./certificate-status";
import { useCertificates } from "./use-certificates";

/** The Profile row. It counts the usable certificates, or warns of the one that ends soon. */
export function CertificatesRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const { data } = useCertificates();
  const expiring = data && findExpiringCertificate(data, now);
  const usableCount = data?.filter((certificate) => isCertificateUsable(certificate, now)).length;
  return (
    <SettingsRow
      icon={Certificate01Icon}
      label={t("signing.certificates")}
      value={
        expiring
          ? t("signing.expiresOn", { date: formatDate(expiring.validTo, now) })
          : usableCount?.toString()
      }
      onPress={() => router.navigate("/settings/certificates")}
    />
  );
}
