import type { ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/theme/colors";
import { createThemedStyles } from "@/theme/theme";
import { fontFamilies, textVariants } from "@/theme/tokens";

export type TextProps = NativeTextProps & {
  variant?: keyof typeof textVariants;
  /** Defaults to medium for `heading` and `title`, and to regular for the rest. */
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  isTabular?: boolean;
  isCentered?: boolean;
};

export function Text({
  variant = "body",
  weight,
  color = "textPrimary",
  isTabular = false,
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const defaultWeight = variant === "heading" || variant === "title" ? "medium" : "regular";
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "title" ? 1.5 : 2}
      {...textProps}
      style={[
        styles[variant],
        styles[weight ?? defaultWeight],
        colorStyles[color],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...textVariants,
  regular: { fontFamily: fontFamilies.regular },
  medium: { fontFamily: fontFamilies.medium },
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
