import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import { Image } from "expo-image";
import { type ReactElement, useRef } from "react";
import { ScrollView, View } from "react-native";

import { useTranslation } from "@/i18n";
import type { Photo } from "@/platform/camera";
import { createThemedStyles } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { Pressable } from "@/ui/pressable";
import { Text } from "@/ui/text";

const THUMBNAIL_SIZE = { width: 56, height: 72 };

type PhotoStripProps = { photos: readonly Photo[]; onRemove: (photo: Photo) => void };

export function PhotoStrip({ photos, onRemove }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  if (photos.length === 0) {
    return (
      <View style={styles.hint}>
        <Text variant="small" color="textSecondary" isCentered>
          {t("documents.camera.hint")}
        </Text>
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      onContentSizeChange={() => scrollView.current?.scrollToEnd()}
      style={styles.strip}
      contentContainerStyle={styles.thumbnails}
    >
      {photos.map((photo, index) => (
        <Pressable
          key={photo.uri}
          feedback="opacity"
          aria-label={t("documents.camera.removePage", { number: index + 1 })}
          onPress={() => onRemove(photo)}
        >
          <Image source={{ uri: photo.uri }} cachePolicy="none" style={styles.thumbnail} />
          <View style={styles.removeMark}>
            <Icon icon={Cancel01Icon} size={14} color="background" />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: { minHeight: THUMBNAIL_SIZE.height, justifyContent: "center" },
  strip: { flexGrow: 0 },
  thumbnails: { gap: spacing.sm },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.sm },
  removeMark: {
    position: "absolute",
    top: 2,
    right: 2,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
}));
