import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/theme/colors";
import { createThemedStyles } from "@/theme/theme";
import { sizes, spacing } from "@/theme/tokens";

import { useRowPadding } from "./card";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

export type ListRowProps = Omit<PressableProps, "children" | "style" | "feedback"> & {
  title: ReactNode;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  titleLineCount?: number;
  leading?: ReactNode;
  /** Icons, a badge or text at the end of the row. */
  trailing?: ReactNode;
  /** A control at the end of the row. It sits outside the row's own touch target. */
  action?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** The row whose detail is open beside the list. */
  isHighlighted?: boolean;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleColor = "textSecondary",
  titleLineCount = 2,
  leading,
  trailing,
  action,
  children,
  isHighlighted = false,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const paddingHorizontal = useRowPadding();
  const contentStyle = [
    styles.content,
    { paddingHorizontal },
    Boolean(action) && styles.beforeAction,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor} numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {pressableProps.onPress ? (
        <Pressable
          accessibilityState={{ selected: isHighlighted }}
          {...pressableProps}
          style={contentStyle}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center" },
  highlighted: { backgroundColor: colors.surface },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  beforeAction: { paddingRight: 0 },
  texts: { flex: 1 },
}));
