import type { ReactElement } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { createThemedStyles } from "@/theme/theme";

export type PressableProps = Omit<NativePressableProps, "style"> & {
  /** `highlight` suits rows and icons, `opacity` suits controls with a background of their own. */
  feedback?: "highlight" | "opacity";
  style?: StyleProp<ViewStyle>;
};

export function Pressable({
  feedback = "highlight",
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const styles = useStyles();
  return (
    <NativePressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { backgroundColor: colors.border },
  opacity: { opacity: 0.6 },
}));
