import SignatureIcon from "@hugeicons/core-free-icons/SignatureIcon";
import { useState } from "react";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import type { SigningCertificate } from "@/platform/cert-store";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { ErrorText } from "@/ui/field";
import { TextField } from "@/ui/text-field";

import { createPinSchema, PIN_INPUT_PROPS } from "./pin-field";
import { getSigningErrorMessage, isWrongPinError } from "./signing-error-message";
import { useKeyOperation } from "./use-key-operation";

type SignSheetFooterProps = {
  certificate: SigningCertificate | undefined;
  onSign: (certificate: SigningCertificate, pin: string) => Promise<void>;
};

/** The PIN sits in the footer with its button, so the keyboard hides neither. */
export function SignSheetFooter({ certificate, onSign }: SignSheetFooterProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState("");
  const [formatError, setFormatError] = useState<string>();
  const signing = useKeyOperation((selected: SigningCertificate) => onSign(selected, pin));
  const needsPin = certificate?.location === "device";
  const error = signing.error ? getSigningErrorMessage(signing.error, t) : undefined;
  const isPinError = needsPin && isWrongPinError(signing.error);

  function submitPin(): void {
    if (!certificate || signing.isPending || signing.isSuccess) return;
    const issue = needsPin ? createPinSchema(t).safeParse(pin).error?.issues[0] : undefined;
    setFormatError(issue?.message);
    if (issue) return;
    signing.mutate(certificate, { onSettled: (_result, failure) => clearUsedPin(failure) });
  }

  function clearUsedPin(failure: Error | null): void {
    if (failure === null || isWrongPinError(failure)) setPin("");
  }

  return (
    <View style={styles.footer}>
      {needsPin && (
        <TextField
          {...PIN_INPUT_PROPS}
          autoFocus
          label={t("signing.pin")}
          value={pin}
          error={formatError ?? (isPinError ? error : undefined)}
          onChangeText={setPin}
          onSubmitEditing={submitPin}
        />
      )}
      {error !== undefined && !isPinError && <ErrorText message={error} />}
      <Button
        icon={SignatureIcon}
        label={t("signing.sign")}
        isDisabled={!certificate}
        isLoading={signing.isPending}
        onPress={submitPin}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: spacing.md } });
