import type { ReactElement } from "react";
import { View } from "react-native";

import { useTranslation } from "@/i18n";
import { ErrorText } from "@/ui/field";
import { Text } from "@/ui/text";

import type { SignInFailure } from "./use-sign-in";

/** A sign-in failure, with what to do about it when retyping cannot help. */
export function FailureMessage({
  failure: { code, message },
}: {
  failure: SignInFailure;
}): ReactElement {
  const { t } = useTranslation();
  const hasAdvice =
    code === "gateway_unreachable" ||
    code === "unsupported_version" ||
    code === "licence_exhausted";
  return (
    <View>
      <ErrorText message={message} />
      {hasAdvice && (
        <Text variant="small" color="textSecondary">
          {t(`connect.advice.${code}`)}
        </Text>
      )}
    </View>
  );
}
