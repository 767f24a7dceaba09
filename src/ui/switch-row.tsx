import type { ReactElement } from "react";
import { Switch, View } from "react-native";

import { useColors } from "@/theme/theme";

import { useRowPadding } from "./card";
import { ListRow } from "./list-row";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({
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
