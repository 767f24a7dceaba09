import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import type { ReactElement } from "react";

import { createThemedStyles } from "@/theme/theme";
import { floatingShadow, radii, sizes, spacing } from "@/theme/tokens";

import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { useIsSnackbarVisible } from "./snackbar";
import { Text } from "./text";
import { useIsWide } from "./use-is-wide";

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.mainAction + spacing.xxl;

type FloatingButtonProps = { label: string; onPress: () => void };

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const isSnackbarVisible = useIsSnackbarVisible();
  const isWide = useIsWide();
  return (
    <Pressable
      feedback="opacity"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isSnackbarVisible && !isWide && styles.aboveSnackbar]}
    >
      <Icon icon={Add01Icon} color="background" />
      <Text variant="small" weight="medium" color="background" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: radii.lg,
    backgroundColor: colors.textPrimary,
    boxShadow: floatingShadow,
  },
  aboveSnackbar: { bottom: 96 },
}));
