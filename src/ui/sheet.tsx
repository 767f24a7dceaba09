import { BottomSheet, RNHostView } from "@expo/ui";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useColors } from "@/theme/theme";
import { sizes, spacing } from "@/theme/tokens";

import { Text } from "./text";
import { useIsPresented } from "./use-is-presented";

const MAX_HEIGHT_FRACTION = 0.8;

type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  children: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** For rows, which bring their own side padding. */
  isFullWidth?: boolean;
};

/** The system lifts the sheet above the keyboard; its content scrolls in the height that is left. */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  children,
  footer,
  isFullWidth = false,
}: SheetProps): ReactElement {
  const isPresented = useIsPresented(isOpen);
  const colors = useColors();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <BottomSheet
      isPresented={isPresented}
      onDismiss={onClose}
      contentPadding={0}
      containerColor={colors.background}
    >
      <RNHostView matchContents={{ vertical: true }}>
        <View
          style={[styles.sheet, { maxHeight: (height - keyboardHeight) * MAX_HEIGHT_FRACTION }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" nestedScrollEnabled style={styles.scroll}>
            {title !== undefined && (
              <View style={styles.header}>
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="small" color="textSecondary" numberOfLines={3}>
                    {subtitle}
                  </Text>
                )}
              </View>
            )}
            <View style={!isFullWidth && styles.content}>{children}</View>
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      </RNHostView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    paddingVertical: spacing.lg,
  },
  scroll: { flexGrow: 0 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
