import type { ReactElement } from "react";
import { View } from "react-native";

import { DocumentPreview } from "@/features/viewer/document-preview";
import { useAppSelector } from "@/state/app-state-provider";
import { selectDocuments } from "@/sync/views/row-selectors";
import { createThemedStyles } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";
import { Text } from "@/ui/text";

export function AttachmentPane({ documentId }: { documentId: string }): ReactElement | null {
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
