import type { ReactElement } from "react";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { LANGUAGE_NAMES, LANGUAGES } from "@/i18n/language";
import { useStoredValue } from "@/state/use-stored-value";
import { SegmentedControl } from "@/ui/segmented-control";

import { languageSetting } from "./language-setting";

const OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: value.toUpperCase(),
  accessibilityLabel: LANGUAGE_NAMES[value],
}));

export function LanguageToggle(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useStoredValue(languageSetting);
  const showError = useShowError();
  return (
    <SegmentedControl
      label={t("connect.language")}
      options={OPTIONS}
      value={language}
      onChange={(value) => void setLanguage(value).catch(showError)}
    />
  );
}
