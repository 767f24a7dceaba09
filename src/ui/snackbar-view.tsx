import type { ReactElement } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/theme/theme";
import { durationsMs, floatingShadow, radii, sizes, spacing } from "@/theme/tokens";

import { ACTION_BAR_HEIGHT } from "./action-bar";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export type SnackbarOptions = {
  message: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
};

export function SnackbarView({
  message,
  action,
  onDismiss,
}: SnackbarOptions & { onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  useAnnouncement(message);
  const bottom = Math.max(insets.bottom, keyboardHeight) + ACTION_BAR_HEIGHT + spacing.xs;
  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View
        role="status"
        entering={FadeIn.duration(durationsMs.fast)}
        style={styles.snackbar}
      >
        <Text variant="small" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            feedback="opacity"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="small" weight="medium" color="background">
              {action.label}
            </Text>
          </Pressable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  snackbar: {
    width: "100%",
    maxWidth: 480,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.md,
    backgroundColor: colors.textPrimary,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  action: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.lg },
}));
