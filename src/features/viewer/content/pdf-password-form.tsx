import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { useTranslation } from "@/i18n";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { FormBody } from "@/ui/screen-body";
import { Text } from "@/ui/text";
import { TextField } from "@/ui/text-field";
import { IconTile } from "@/ui/tiles";

type PdfPasswordFormProps = { wasRejected: boolean; onSubmit: (password: string) => void };

export function PdfPasswordForm({ wasRejected, onSubmit }: PdfPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState("");
  return (
    <FormBody contentContainerStyle={styles.form}>
      <IconTile icon={SquareLock02Icon} tone="warning" />
      <Text role="heading" variant="heading">
        {t("viewer.password.title")}
      </Text>
      <TextField
        label={t("viewer.password.label")}
        isPassword
        autoComplete="off"
        returnKeyType="go"
        value={password}
        error={wasRejected && password === "" ? t("viewer.password.wrong") : undefined}
        onChangeText={setPassword}
        onSubmitEditing={() => onSubmit(password)}
      />
      <Button
        label={t("viewer.password.open")}
        isDisabled={password === ""}
        onPress={() => onSubmit(password)}
      />
    </FormBody>
  );
}

const styles = StyleSheet.create({ form: { maxWidth: 440, paddingTop: spacing.xl } });
