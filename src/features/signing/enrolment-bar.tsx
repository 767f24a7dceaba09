import { useState } from "react";
import type { ReactElement } from "react";

import { enrolCertificate } from "@/api/generated/sdk.gen";
import { zEnrolledCertificate } from "@/api/generated/zod.gen";
import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { FullScreenModal } from "@/ui/full-screen-modal";
import { useShowSnackbar } from "@/ui/snackbar";

import { NewPinForm } from "./new-pin-form";
import type { NewPinValues } from "./new-pin-schema";
import { useCertStore } from "./use-certificates";

/** `isRenewal`: the new certificate replaces the one on this device. */
export function EnrolmentBar({ isRenewal }: { isRenewal: boolean }): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const certStore = useCertStore();
  const showSnackbar = useShowSnackbar();
  const [isOpen, setIsOpen] = useState(false);

  async function enrolKey({ secret: password, pin }: NewPinValues): Promise<void> {
    await certStore.enrolKey(pin, (csrBase64) =>
      client.callGateway(zEnrolledCertificate, (options) =>
        enrolCertificate({ ...options, body: { csrBase64, password } }),
      ),
    );
    setIsOpen(false);
    showSnackbar({ message: t("signing.enrol.done") });
  }

  return (
    <>
      <ActionBar>
        <Button
          isExpanded
          label={t(isRenewal ? "signing.enrol.renew" : "signing.enrol.action")}
          onPress={() => setIsOpen(true)}
        />
      </ActionBar>
      <FullScreenModal
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("signing.enrol.title")}
      >
        <NewPinForm purpose="enrol" onSubmit={enrolKey} />
      </FullScreenModal>
    </>
  );
}
