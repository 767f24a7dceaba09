import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import Certificate01Icon from "@hugeicons/core-free-icons/Certificate01Icon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { EmptyState } from "@/ui/empty-state";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { ScreenBody } from "@/ui/screen-body";
import { ListSkeleton } from "@/ui/skeleton";

import { CertificateList } from "./certificate-list";
import { getCertificateStatus } from "./certificate-status";
import { EnrolmentBar } from "./enrolment-bar";
import { selectHasProviderLicence, useCertificates } from "./use-certificates";

export function CertificatesScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const hasProviderLicence = useAppSelector(selectHasProviderLicence);
  const { data, isError, refetch } = useCertificates();
  const deviceCertificate = data?.find(({ location }) => location === "device");
  const needsCertificate =
    !deviceCertificate || getCertificateStatus(deviceCertificate, now) !== "valid";

  function renderContent(): ReactElement {
    if (isError) {
      const action = { label: t("common.retry"), onPress: () => void refetch() };
      return (
        <EmptyState
          icon={AlertCircleIcon}
          tone="danger"
          title={t("signing.listFailed")}
          action={action}
        />
      );
    }
    if (data === undefined) return <ListSkeleton rowCount={2} />;
    if (data.length > 0)
      return (
        <CertificateList certificates={data} hasProviderLicence={hasProviderLicence} now={now} />
      );
    const message = t(
      hasProviderLicence ? "signing.noDeviceCertificate" : "signing.noCertificateOrLicence",
    );
    return (
      <ScreenBody>
        <EmptyState
          icon={Certificate01Icon}
          title={t("signing.noCertificates")}
          message={message}
        />
      </ScreenBody>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("signing.certificates")} />
      {renderContent()}
      {data && hasProviderLicence && needsCertificate && (
        <EnrolmentBar isRenewal={deviceCertificate !== undefined} />
      )}
    </Screen>
  );
}
