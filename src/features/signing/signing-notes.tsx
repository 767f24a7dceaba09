import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { Banner } from "@/ui/banner";

import { isCertificateUsable } from "./certificate-status";
import { selectHasProviderLicence, useCertificates } from "./use-certificates";

type SigningNotesProps = { now: Date; onSetUp: () => void };

/** Explains why a certificate is missing from the sign sheet, and what to do about it. */
export function SigningNotes({ now, onSetUp }: SigningNotesProps): ReactElement | null {
  const { t } = useTranslation();
  const { data, isError, refetch } = useCertificates();
  const hasProviderLicence = useAppSelector(selectHasProviderLicence);
  if (isError) {
    const action = { label: t("common.retry"), onPress: () => void refetch() };
    return (
      <Banner
        icon={AlertCircleIcon}
        tone="danger"
        message={t("signing.listFailed")}
        action={action}
      />
    );
  }
  if (data === undefined) return null;

  const usableCertificates = data.filter((certificate) => isCertificateUsable(certificate, now));
  if (!hasProviderLicence) {
    const message = t(
      usableCertificates.length > 0 ? "signing.licenceNote" : "signing.noCertificateOrLicence",
    );
    return <Banner icon={InformationCircleIcon} message={message} />;
  }
  if (usableCertificates.some(({ location }) => location === "device")) return null;
  const action = { label: t("signing.setUp"), onPress: onSetUp };
  return (
    <Banner
      icon={InformationCircleIcon}
      message={t("signing.noDeviceCertificate")}
      action={action}
    />
  );
}
