import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { Signature } from "@/api/generated/types.gen";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import type { LocalDocument } from "@/sync/views/local-rows";
import { Banner } from "@/ui/banner";
import { KeyValueRow } from "@/ui/key-value-row";
import { Sheet } from "@/ui/sheet";

import { ShareButtons } from "./share-buttons";
import { getSignatureStatus, hasNewerVersion, SIGNATURE_MARKS } from "./signature-status";
import { formatThumbprint } from "./thumbprint";

type SignatureDetailsSheetProps = {
  title: string;
  document: LocalDocument;
  signature: Signature;
  isOpen: boolean;
  onClose: () => void;
};

export function SignatureDetailsSheet({
  document,
  signature,
  ...sheetProps
}: SignatureDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const status = getSignatureStatus(signature);
  const version = document.versions.find(({ id }) => id === signature.versionId);
  return (
    <Sheet
      {...sheetProps}
      subtitle={version && `${document.name} · ${t("signing.version", { number: version.number })}`}
      footer={version && <ShareButtons version={version} signature={signature} />}
    >
      <Banner
        {...SIGNATURE_MARKS[status]}
        title={`${t(`signing.validity.${status}`)}.`}
        message={t(`signing.validityDetail.${status}`)}
      />
      {hasNewerVersion(document, signature) && (
        <Banner
          icon={InformationCircleIcon}
          tone="warning"
          message={t("signing.newerVersionDetail")}
        />
      )}
      <View>
        <KeyValueRow label={t("signing.signedAt")} value={formatDateTime(signature.signedAt)} />
        <KeyValueRow label={t("signing.receivedAt")} value={formatDateTime(signature.receivedAt)} />
        <KeyValueRow label={t("signing.owner")} value={signature.certOwner} />
        <KeyValueRow label={t("signing.issuer")} value={signature.certIssuer} />
        <KeyValueRow label={t("signing.validTo")} value={formatDate(signature.certValidTo)} />
        <KeyValueRow
          label={t("signing.thumbprint")}
          value={formatThumbprint(signature.certThumbprint)}
        />
      </View>
    </Sheet>
  );
}
