import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useTranslation } from "@/i18n";
import { sizes, spacing } from "@/theme/tokens";

import { IconButton } from "./icon-button";
import { SheetPresenter, type SheetPresenterProps } from "./sheet-presenter";
import { Text } from "./text";

const MAX_HEIGHT_FRACTION = 0.8;
/** In a lower window, iOS shows a sheet full screen, where a swipe does not dismiss it. */
const MIN_SWIPEABLE_WINDOW_HEIGHT = 480;

type SheetProps = SheetPresenterProps & {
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
  title,
  subtitle,
  children,
  footer,
  isFullWidth = false,
  ...presenterProps
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <SheetPresenter {...presenterProps}>
      <View style={[styles.sheet, { maxHeight: (height - keyboardHeight) * MAX_HEIGHT_FRACTION }]}>
        <ScrollView keyboardShouldPersistTaps="handled" nestedScrollEnabled style={styles.scroll}>
          {height < MIN_SWIPEABLE_WINDOW_HEIGHT && (
            <View style={styles.closeButton}>
              <IconButton
                icon={Cancel01Icon}
                label={t("common.close")}
                onPress={presenterProps.onClose}
              />
            </View>
          )}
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
    </SheetPresenter>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    paddingVertical: spacing.lg,
  },
  closeButton: { alignSelf: "flex-end", marginRight: spacing.xs },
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
