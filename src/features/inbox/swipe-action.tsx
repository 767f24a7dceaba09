import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createThemedStyles } from "@/theme/theme";
import { durationsMs, spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { useStableCallback } from "@/ui/use-stable-callback";

const ACTION_WIDTH = 104;

type SwipeActionProps = {
  rowId: string;
  /** Null disables the gesture. */
  label: string | null;
  onSwipe: () => Promise<void>;
  /** True from the start of a drag until the row is back, so that its release is not a press. */
  isDragging: boolean;
  onDragChange: (isDragging: boolean) => void;
  children: ReactNode;
};

/**
 * Runs `onSwipe` when the row is released after a swipe across the whole action. The library's
 * `Swipeable` would render six animated views and the hidden action for every row of the list.
 */
export function SwipeAction(props: SwipeActionProps): ReactElement {
  const { rowId, label, onSwipe, isDragging, onDragChange, children } = props;
  const styles = useStyles();
  const offset = useSharedValue(0);
  const draggedRowId = useRef<string | null>(null);

  // The list recycles this view, so a gesture that began on another row must not decide this one.
  useEffect(() => {
    if (draggedRowId.current === null) return;
    draggedRowId.current = null;
    offset.set(0);
    onDragChange(false);
  }, [rowId, offset, onDragChange]);

  const startDrag = useStableCallback(() => {
    draggedRowId.current = rowId;
    onDragChange(true);
  });
  const finishDrag = useStableCallback(async (isSwiped: boolean) => {
    if (isSwiped && draggedRowId.current === rowId) await onSwipe();
    offset.set(
      withTiming(0, { duration: durationsMs.fast }, (isFinished) => {
        if (isFinished) scheduleOnRN(onDragChange, false);
      }),
    );
  });

  const pan = Gesture.Pan()
    .enabled(label !== null)
    .activeOffsetX(spacing.xl)
    .onStart(() => scheduleOnRN(startDrag))
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, 0, ACTION_WIDTH)))
    .onEnd(({ translationX }, isReleased) =>
      scheduleOnRN(finishDrag, isReleased && translationX >= ACTION_WIDTH),
    );
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.container}>
        {isDragging && (
          <View aria-hidden style={styles.action}>
            <Icon icon={Tick02Icon} color="success" />
            <Text variant="caption" weight="medium" color="success" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        )}
        <Animated.View style={[styles.row, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: "hidden" },
  row: { backgroundColor: colors.background },
  action: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.successSurface,
  },
}));
