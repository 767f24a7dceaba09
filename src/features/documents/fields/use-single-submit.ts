import { useRef } from "react";
import { Keyboard } from "react-native";

import { useFileErrorMessage } from "@/features/files/use-file-error-message";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { useShowSnackbar } from "@/ui/snackbar";

type SingleSubmit = {
  /** Runs `save` once, however often the user taps. Only a failure allows another attempt. */
  submitOnce: (save: () => Promise<void>) => Promise<void>;
  /** The invalid field may be off the screen. */
  reportInvalid: () => void;
};

export function useSingleSubmit(): SingleSubmit {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const getErrorMessage = useFileErrorMessage();
  const isSubmitted = useRef(false);

  function showFailure(message: string): void {
    Keyboard.dismiss();
    haptics.playFeedback("error");
    showSnackbar({ message });
  }

  async function submitOnce(save: () => Promise<void>): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    await save().catch((error: unknown) => {
      isSubmitted.current = false;
      showFailure(getErrorMessage(error));
    });
  }

  return { submitOnce, reportInvalid: () => showFailure(t("documents.fields.invalid")) };
}
