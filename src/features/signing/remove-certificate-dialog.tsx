import type { ReactElement } from "react";
import { z } from "zod";

import { hasErrorCode } from "@/api/gateway-error";
import { revokeCertificate } from "@/api/generated/sdk.gen";
import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectUnsyncedItems } from "@/sync/outbox/outbox-selectors";
import type { RootState } from "@/sync/store";
import type { SyncClient } from "@/sync/sync-client";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { ErrorText } from "@/ui/field";

import { SigningError } from "./signing-error";
import { getSigningErrorMessage } from "./signing-error-message";
import { useCertStore } from "./use-certificates";
import { useKeyOperation } from "./use-key-operation";

type RemoveCertificateDialogProps = {
  thumbprint: string;
  onRemoved: () => void;
  onCancel: () => void;
};

function selectHasUnsentSignature(state: RootState, thumbprint: string): boolean {
  return selectUnsyncedItems(state).some(
    (item) =>
      item.entity === "signature" &&
      item.status !== "refused" &&
      item.payload.certThumbprint === thumbprint,
  );
}

/** A gateway that was restored from an older backup does not know the certificate. */
async function revokeOnGateway(client: SyncClient, thumbprint: string): Promise<void> {
  try {
    await client.callGateway(z.unknown(), (options) =>
      revokeCertificate({ ...options, path: { thumbprint } }),
    );
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
  }
}

export function RemoveCertificateDialog({
  thumbprint,
  onRemoved,
  onCancel,
}: RemoveCertificateDialogProps): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const certStore = useCertStore();
  const hasUnsentSignature = useAppSelector((state) => selectHasUnsentSignature(state, thumbprint));
  const removal = useKeyOperation(async () => {
    // The gateway refuses every signature that arrives after the revocation.
    if (hasUnsentSignature) throw new SigningError("unsentSignatures");
    await revokeOnGateway(client, thumbprint);
    await certStore.removeKey(thumbprint);
    onRemoved();
  });
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("signing.remove.title")}
      message={t("signing.remove.description")}
      confirmLabel={t("signing.remove.submit")}
      isLoading={removal.isPending}
      onConfirm={() => removal.mutate()}
      onCancel={onCancel}
    >
      {removal.error && <ErrorText message={getSigningErrorMessage(removal.error, t)} />}
    </ConfirmDialog>
  );
}
