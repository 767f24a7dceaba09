import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";

import { useTranslation } from "@/i18n";
import { useColors } from "@/theme/theme";
import { radii, sizes, spacing } from "@/theme/tokens";

type BlockProps = { width: DimensionValue; height: number; borderRadius?: number };

function Block({ width, height, borderRadius = radii.sm }: BlockProps): ReactElement {
  const colors = useColors();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surface }} />;
}

function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      {children}
    </View>
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Block width={sizes.rowLeading} height={sizes.rowLeading} borderRadius={radii.md} />
          <View style={styles.lines}>
            <Block width={index % 2 === 0 ? "80%" : "60%"} height={16} />
            <Block width="40%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Block width={96} height={20} />
      <Block width="85%" height={28} />
      <Block width="100%" height={16} />
      <Block width="70%" height={16} />
      <Block width="100%" height={128} borderRadius={radii.lg} />
    </Skeleton>
  );
}

const PAGE_LINE_WIDTHS = ["100%", "100%", "70%", "100%", "90%", "100%", "45%"] as const;

export function PageSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Block width="55%" height={20} />
      {PAGE_LINE_WIDTHS.map((width, index) => (
        <Block key={index} width={width} height={12} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
  lines: { flex: 1, gap: spacing.sm },
});
