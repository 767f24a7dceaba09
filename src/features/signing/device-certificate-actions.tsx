import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import LockPasswordIcon from "@hugeicons/core-free-icons/LockPasswordIcon";
import { useState } from "react";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { FullScreenModal } from "@/ui/full-screen-modal";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { useShowSnackbar } from "@/ui/snackbar";

import { NewPinForm } from "./new-pin-form";
import type { NewPinValues } from "./new-pin-schema";
import { RemoveCertificateDialog } from "./remove-certificate-dialog";
import { useCertStore } from "./use-certificates";

type DeviceCertificateActionsProps = { thumbprint: string; isUsable: boolean };

export function DeviceCertificateActions({
  thumbprint,
  isUsable,
}: DeviceCertificateActionsProps): ReactElement {
  const { t } = useTranslation();
  const certStore = useCertStore();
  const showSnackbar = useShowSnackbar();
  const [action, setAction] = useState<"changePin" | "remove" | null>(null);
  const closeAction = (): void => setAction(null);

  async function changePin({ secret, pin }: NewPinValues): Promise<void> {
    await certStore.changePin(thumbprint, secret, pin);
    closeAction();
    showSnackbar({ message: t("signing.changePin.done") });
  }

  function reportRemoved(): void {
    closeAction();
    showSnackbar({ message: t("signing.remove.done") });
  }

  return (
    <>
      {isUsable && (
        <ListRow
          leading={<Icon icon={LockPasswordIcon} size={22} />}
          title={t("signing.changePin.title")}
          onPress={() => setAction("changePin")}
        />
      )}
      <ListRow
        leading={<Icon icon={Delete02Icon} size={22} color="danger" />}
        title={t("signing.remove.action")}
        titleColor="danger"
        onPress={() => setAction("remove")}
      />
      <FullScreenModal
        isOpen={action === "changePin"}
        onClose={closeAction}
        title={t("signing.changePin.title")}
      >
        <NewPinForm purpose="changePin" onSubmit={changePin} />
      </FullScreenModal>
      {action === "remove" && (
        <RemoveCertificateDialog
          thumbprint={thumbprint}
          onRemoved={reportRemoved}
          onCancel={closeAction}
        />
      )}
    </>
  );
}
