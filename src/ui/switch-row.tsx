import type { ReactElement } from "react";
import { Switch, View } from "react-native";

import { useColors } from "@/theme/theme";

import { useRowPadding } from "./card";
import { Icon, type IconSource } from "./icon";
import { ListRow } from "./list-row";

type SwitchRowProps = {
  icon?: IconSource;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({
  icon,
  title,
  subtitle,
  isOn,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const paddingHorizontal = useRowPadding();
  return (
    <ListRow
      leading={icon && <Icon icon={icon} size={22} />}
      title={title}
      subtitle={subtitle}
      action={
        <View style={{ paddingHorizontal }}>
          <Switch
            aria-label={title}
            value={isOn}
            disabled={isDisabled}
            onValueChange={onChange}
            hitSlop={12}
            trackColor={{ false: colors.textSecondaryInverse, true: colors.success }}
            thumbColor="#FFFFFF"
          />
        </View>
      }
    />
  );
}
