import ViewIcon from "@hugeicons/core-free-icons/ViewIcon";
import ViewOffIcon from "@hugeicons/core-free-icons/ViewOffIcon";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { spacing, textVariants } from "@/theme/tokens";

import { Field, useFieldBoxStyle, type FieldProps } from "./field";
import { IconButton } from "./icon-button";
import { TextInput, type TextInputProps } from "./text-input";

export type TextFieldProps = FieldProps &
  TextInputProps & {
    /** Hides the text and adds the button that reveals it. */
    isPassword?: boolean;
  };

export function TextField({
  label,
  hint,
  error,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isFocused);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[boxStyle, isPassword && styles.passwordBox]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? undefined}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? "none" : "sentences"}
          autoCorrect={!isPassword}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? ViewOffIcon : ViewIcon}
            iconSize={20}
            label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  passwordBox: { paddingRight: spacing.xs },
  input: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multiline: {
    minHeight: 104,
    maxHeight: 240,
    paddingTop: 15,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: "top",
  },
});
