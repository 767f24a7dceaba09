import { type ReactElement, type Ref, useState } from "react";
import type { View, ViewProps } from "react-native";
import Animated from "react-native-reanimated";

import { durationsMs } from "@/theme/tokens";

import { useIsMotionReduced } from "./use-is-motion-reduced";

/** A row and its group's header. A cell that is recycled during a scroll moves further. */
const MAX_SLIDE_INDEX_DISTANCE = 2;

type SlidingCellProps = ViewProps & { index: number; ref?: Ref<View> };

/** A FlashList cell that slides to its new position when a row above it is removed or inserted. */
export function SlidingCell({ index, style, ...viewProps }: SlidingCellProps): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const [lastMove, setLastMove] = useState({ index, isSlide: false });
  if (lastMove.index !== index) {
    setLastMove({ index, isSlide: Math.abs(index - lastMove.index) <= MAX_SLIDE_INDEX_DISTANCE });
  }
  const transitionDuration = lastMove.isSlide && !isMotionReduced ? durationsMs.standard : 0;
  return (
    <Animated.View
      {...viewProps}
      style={[style, { transitionProperty: "top", transitionDuration }]}
    />
  );
}
