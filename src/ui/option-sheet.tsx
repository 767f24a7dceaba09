import type { ReactElement } from "react";
import { View } from "react-native";

import { RadioRow } from "./choice-rows";
import { Sheet } from "./sheet";

type OptionSheetProps<Value> = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A single choice from a short list. It closes once the user has chosen. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps} isFullWidth>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
