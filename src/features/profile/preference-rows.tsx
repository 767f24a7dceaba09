import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon";
import TranslateIcon from "@hugeicons/core-free-icons/TranslateIcon";
import { useState, type ReactElement } from "react";

import { languageSetting } from "@/features/connect/language-setting";
import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { LANGUAGE_NAMES, LANGUAGES } from "@/i18n/language";
import { useStoredValue } from "@/state/use-stored-value";
import type { StoredValue } from "@/sync/stored-values/definitions";
import type { IconSource } from "@/ui/icon";
import { OptionSheet } from "@/ui/option-sheet";
import { SettingsRow } from "@/ui/settings-row";

import { THEMES, themeSetting } from "./theme-setting";

type PreferenceRowProps<Value> = {
  icon: IconSource;
  label: string;
  setting: StoredValue<Value>;
  options: readonly { value: Value; label: string }[];
};

function PreferenceRow<Value extends string>({
  icon,
  label,
  setting,
  options,
}: PreferenceRowProps<Value>): ReactElement {
  const [value, setValue] = useStoredValue(setting);
  const [isOpen, setIsOpen] = useState(false);
  const showError = useShowError();
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={(newValue) => void setValue(newValue).catch(showError)}
      />
    </>
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const options = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return (
    <PreferenceRow
      icon={TranslateIcon}
      label={t("profile.language")}
      setting={languageSetting}
      options={options}
    />
  );
}

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const options = THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }));
  return (
    <PreferenceRow
      icon={Moon02Icon}
      label={t("profile.theme")}
      setting={themeSetting}
      options={options}
    />
  );
}
