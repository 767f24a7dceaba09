import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";

import type { TextTools } from "./view-text";

export function useTextTools(): TextTools {
  const { t } = useTranslation();
  return { ...useFormatters(), t };
}
