import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { useAppSelector } from "@/state/app-state-provider";
import { selectDocuments } from "@/sync/views/row-selectors";
import { createThemedStyles } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";
import { Text } from "@/ui/text";

import { DocumentPreview } from "./document-preview";

const MIN_PANE_WINDOW_WIDTH = 1024;

/** True on a landscape tablet, where a list, its detail and a page fit side by side. */
export function useHasPreviewRoom(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_PANE_WINDOW_WIDTH && width > height;
}

export function PreviewPane({ documentId }: { documentId: string }): ReactElement | null {
  const styles = useStyles();
  const document = useAppSelector((state) => selectDocuments(state).get(documentId));
  if (document === undefined) return null;
  return (
    <View style={styles.pane}>
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.title}>
        {document.name}
      </Text>
      <DocumentPreview key={documentId} document={document} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    flex: 1,
    marginRight: spacing.lg,
    marginBottom: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
}));
