import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { useColors } from "@/theme/theme";

export function Logo(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={64} height={64} viewBox="0 0 64 64" fill="none">
        <Rect width={64} height={64} rx={16} fill={colors.accent} />
        <Path
          d="M18 25c6-10 27-13 28-2 1 8-12 14-20 12M30 18c-1 9-4 21-8 28-2 4-7 3-6-1 1-3 7-2 13 0 7 3 14 3 20-1"
          stroke={colors.onAccent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
