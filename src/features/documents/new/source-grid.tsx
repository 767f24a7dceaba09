import Camera01Icon from "@hugeicons/core-free-icons/Camera01Icon";
import Folder01Icon from "@hugeicons/core-free-icons/Folder01Icon";
import TextAlignLeftIcon from "@hugeicons/core-free-icons/TextAlignLeftIcon";
import TextFontIcon from "@hugeicons/core-free-icons/TextFontIcon";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTranslation } from "@/i18n";
import { createThemedStyles } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Pressable } from "@/ui/pressable";
import { Spinner } from "@/ui/progress";
import { Text } from "@/ui/text";

const SOURCES = [
  { source: "camera", icon: Camera01Icon },
  { source: "files", icon: Folder01Icon },
  { source: "plainText", icon: TextAlignLeftIcon },
  { source: "richText", icon: TextFontIcon },
] as const;

type SourceGridProps = {
  isBusy: boolean;
  onChoose: (source: (typeof SOURCES)[number]["source"]) => void;
};

export function SourceGrid({ isBusy, onChoose }: SourceGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {SOURCES.map(({ source, icon }) => (
        <Pressable
          key={source}
          feedback="opacity"
          aria-label={t(`documents.new.sources.${source}`)}
          disabled={isBusy}
          onPress={() => onChoose(source)}
          style={styles.tile}
        >
          {isBusy && source === "files" ? (
            <Spinner label={t("documents.new.importing")} />
          ) : (
            <Icon icon={icon} />
          )}
          <Text variant="small" weight="medium">
            {t(`documents.new.sources.${source}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: "48%",
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
