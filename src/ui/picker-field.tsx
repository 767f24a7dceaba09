import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { radii, spacing } from "@/theme/tokens";

import { Field, useFieldBoxStyle, type FieldProps } from "./field";
import { Icon, type IconSource } from "./icon";
import { IconButton } from "./icon-button";
import { Pressable } from "./pressable";
import { Text } from "./text";

type PickerFieldProps = FieldProps & {
  value: string | null;
  placeholder: string;
  onPress: () => void;
  /** Replaces `icon` with a clear button while there is a value. */
  onClear?: () => void;
  icon?: IconSource;
};

/** Looks like a text field and opens a picker. */
export function PickerField({
  value,
  placeholder,
  onPress,
  onClear,
  icon = ArrowDown01Icon,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle(Boolean(fieldProps.error), false);
  const isClearable = value !== null && onClear !== undefined;
  return (
    <Field {...fieldProps}>
      <View style={boxStyle}>
        <Pressable
          aria-label={`${fieldProps.label}, ${value ?? placeholder}`}
          onPress={onPress}
          style={styles.button}
        >
          <Text color={value === null ? "textSecondary" : "textPrimary"} style={styles.value}>
            {value ?? placeholder}
          </Text>
          {!isClearable && <Icon icon={icon} size={20} color="textSecondary" />}
        </Pressable>
        {isClearable && (
          <IconButton
            icon={Cancel01Icon}
            iconSize={20}
            color="textSecondary"
            label={t("common.remove", { name: value })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
  },
  value: { flex: 1 },
});
