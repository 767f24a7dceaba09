import {
  Children,
  createContext,
  Fragment,
  isValidElement,
  use,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";

import { Divider, type DividerInset } from "./divider";

const RowPaddingContext = createContext<number>(spacing.lg);

/** Side padding of a row: the screen margin, or less inside a `Card`. */
export function useRowPadding(): number {
  return use(RowPaddingContext);
}

type CardProps = { children: ReactNode; dividerInset?: DividerInset; tone?: "neutral" | "danger" };

/** An outlined group of rows, with a divider between its direct children. */
export function Card({
  children,
  dividerInset = "margin",
  tone = "neutral",
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, tone === "danger" && styles.danger]}>
      <RowPaddingContext value={spacing.md}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Divider inset={dividerInset} />}
            {child}
          </Fragment>
        ))}
      </RowPaddingContext>
    </View>
  );
}

/** Free-form content of a `Card`, padded like a row. */
export function CardSection({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.section}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.lg, overflow: "hidden" },
  danger: { borderColor: colors.danger },
  section: { gap: 2, padding: spacing.md },
}));
