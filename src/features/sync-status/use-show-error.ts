import { GatewayError } from "@/api/gateway-error";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { useShowSnackbar } from "@/ui/snackbar";

import { getErrorMessage } from "./error-message";

/** Sends a crash report unless the error is the gateway's answer, which is expected. */
export function useReportError(): (error: unknown) => void {
  const { crashReporter } = useAdapters();
  return (error) => {
    if (!(error instanceof GatewayError)) crashReporter.reportError(error);
  };
}

/** Returns a rejection handler that tells the user in a snackbar. */
export function useShowError(): (error: unknown) => void {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const reportError = useReportError();
  return (error) => {
    reportError(error);
    showSnackbar({ message: getErrorMessage(error, t) });
  };
}
