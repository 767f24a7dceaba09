import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTranslation } from "@/i18n";
import { createThemedStyles } from "@/theme/theme";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { TextInput, type TextInputProps } from "./text-input";

type SearchFieldProps = TextInputProps & {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon icon={Search01Icon} size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon={Cancel01Icon}
          iconSize={20}
          label={t("common.clear")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
}));
