import type { ReactElement } from "react";
import { ActivityIndicator, View, type ViewProps } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { createThemedStyles, useColors } from "@/theme/theme";
import { radii } from "@/theme/tokens";

type ProgressProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
};

const RING_SIZE = 20;
const RING_RADIUS = 8.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function toPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction)) * 100);
}

function getAccessibilityProps({ label, fraction }: ProgressProps): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": toPercent(fraction),
  };
}

export function ProgressBar(props: ProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...getAccessibilityProps(props)} style={styles.track}>
      <View style={[styles.fill, { width: `${toPercent(props.fraction)}%` }]} />
    </View>
  );
}

export function ProgressRing(props: ProgressProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: 2,
    fill: "none",
  };
  return (
    <View {...getAccessibilityProps(props)} style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors.textPrimary}
          strokeLinecap="round"
          strokeDasharray={[(RING_LENGTH * toPercent(props.fraction)) / 100, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

/** For a wait of unknown length. */
export function Spinner({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      color={colors.textSecondary}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    alignSelf: "stretch",
    borderRadius: radii.full,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: radii.full, backgroundColor: colors.textPrimary },
  ring: { width: RING_SIZE, height: RING_SIZE, transform: [{ rotate: "-90deg" }] },
}));
