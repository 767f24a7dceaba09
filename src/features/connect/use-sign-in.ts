import { useState } from "react";

import { GatewayError, hasErrorCode, type GatewayErrorCode } from "@/api/gateway-error";
import { getErrorMessage } from "@/features/sync-status/error-message";
import { useReportError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import type { Credentials } from "@/sync/session/create-session";

export type SignInFailure = { code: GatewayErrorCode | null; message: string };

export type SignInFlow = {
  /** Never rejects: a refusal becomes `failure` or `oneTimeCredentials`. */
  signIn: (credentials: Credentials) => Promise<void>;
  failure: SignInFailure | null;
  clearFailure: () => void;
  /** Set while the gateway asks for a new password in place of a one-time one. */
  oneTimeCredentials: Credentials | null;
  cancelPasswordChange: () => void;
};

export function useSignIn(onSignedIn?: () => void): SignInFlow {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { haptics } = useAdapters();
  const reportError = useReportError();
  const [rejection, setRejection] = useState<{ error: unknown } | null>(null);
  const [oneTimeCredentials, setOneTimeCredentials] = useState<Credentials | null>(null);

  function handleRejection(error: unknown, credentials: Credentials): void {
    if (hasErrorCode(error, "password_change_required") && credentials.newPassword === undefined) {
      return setOneTimeCredentials(credentials);
    }
    reportError(error);
    haptics.playFeedback("error");
    setRejection({ error });
  }

  return {
    signIn(credentials) {
      setRejection(null);
      return client
        .signIn(credentials)
        .then(onSignedIn, (error: unknown) => handleRejection(error, credentials));
    },
    failure: rejection && {
      code: rejection.error instanceof GatewayError ? rejection.error.code : null,
      message: getErrorMessage(rejection.error, t),
    },
    clearFailure: () => setRejection(null),
    oneTimeCredentials,
    cancelPasswordChange() {
      setRejection(null);
      setOneTimeCredentials(null);
    },
  };
}
