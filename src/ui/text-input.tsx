import type { ReactElement, Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { createThemedStyles, useAppColorScheme, useColors } from "@/theme/theme";
import { fontFamilies, textVariants } from "@/theme/tokens";

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A bare themed input. Its container draws the border and the focus state. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={2}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.textPrimary}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
