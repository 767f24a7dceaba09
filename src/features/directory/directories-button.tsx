import BookOpen01Icon from "@hugeicons/core-free-icons/BookOpen01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { Button } from "@/ui/button";

export function DirectoriesButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      size="small"
      icon={BookOpen01Icon}
      label={t("directory.title")}
      onPress={() => router.navigate("/directories")}
    />
  );
}
