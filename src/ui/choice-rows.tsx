import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { radii } from "@/theme/tokens";

import { Icon } from "./icon";
import { ListRow, type ListRowProps } from "./list-row";

type ChoiceRowProps = Pick<ListRowProps, "title" | "subtitle" | "aria-label"> & {
  isChecked: boolean;
  onPress: () => void;
  isDisabled?: boolean;
};

export function RadioRow({
  isChecked,
  isDisabled = false,
  ...rowProps
}: ChoiceRowProps & Pick<ListRowProps, "trailing">): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      disabled={isDisabled}
      titleColor={isDisabled ? "textSecondary" : "textPrimary"}
      leading={<View style={[styles.mark, styles.radio, isChecked && styles.checkedRadio]} />}
    />
  );
}

export function CheckboxRow({
  isChecked,
  isDisabled = false,
  ...rowProps
}: ChoiceRowProps & Pick<ListRowProps, "leading">): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      titleColor={isDisabled ? "textSecondary" : "textPrimary"}
      trailing={<CheckboxMark isChecked={isChecked} />}
    />
  );
}

/** The box alone, for a row that has the checkbox role itself. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles.checkbox, isChecked && styles.checkedCheckbox]}>
      {isChecked && <Icon icon={Tick02Icon} size={18} color="background" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  radio: { borderRadius: radii.full },
  checkedRadio: { borderWidth: 7, borderColor: colors.textPrimary },
  checkbox: { borderRadius: 6 },
  checkedCheckbox: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
