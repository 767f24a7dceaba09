import { HugeiconsIcon, type IconSvgElement } from "@hugeicons/react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme";

export type IconSource = IconSvgElement;

type IconProps = {
  icon: IconSource;
  size?: number;
  color?: ColorName;
  /** Without a label, the icon is decoration and screen readers skip it. */
  label?: string;
  isFilled?: boolean;
};

export function Icon({
  icon,
  size = 24,
  color = "textPrimary",
  label,
  isFilled = false,
}: IconProps): ReactElement {
  const colors = useColors();
  const glyph = (
    <HugeiconsIcon
      icon={icon}
      size={size}
      color={colors[color]}
      strokeWidth={1.5}
      fill={isFilled ? colors.accent : "none"}
    />
  );
  if (label === undefined) return <View aria-hidden>{glyph}</View>;
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
