import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { createThemedStyles } from "@/theme/theme";
import { spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";

const ACTION_WIDTH = 104;

type SwipeActionProps = {
  rowId: string;
  /** Null disables the gesture. */
  label: string | null;
  onSwipe: () => Promise<void>;
  /** True from the start of a drag until the row is back, so that its release is not a press. */
  onDragChange: (isDragging: boolean) => void;
  children: ReactNode;
};

/** Runs `onSwipe` when the row is released after a swipe across the whole action. */
export function SwipeAction({
  rowId,
  label,
  onSwipe,
  onDragChange,
  children,
}: SwipeActionProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const draggedRowId = useRef<string | null>(null);

  // The list recycles this view, so a gesture that began on another row must not decide this one.
  useEffect(() => {
    if (draggedRowId.current === null) return;
    draggedRowId.current = null;
    swipeable.current?.reset();
    onDragChange(false);
  }, [rowId, onDragChange]);

  async function finishSwipe(): Promise<void> {
    if (draggedRowId.current === rowId) await onSwipe();
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={label !== null}
      leftThreshold={ACTION_WIDTH}
      overshootLeft={false}
      dragOffsetFromLeftEdge={spacing.xl}
      dragOffsetFromRightEdge={spacing.xl}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => {
        draggedRowId.current = rowId;
        onDragChange(true);
      }}
      onSwipeableClose={() => onDragChange(false)}
      onSwipeableWillOpen={finishSwipe}
      renderLeftActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon icon={Tick02Icon} color="success" />
          <Text variant="caption" weight="medium" color="success" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.background },
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.successSurface,
  },
}));
