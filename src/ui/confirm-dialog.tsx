import type { ReactElement, ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";

import { useTranslation } from "@/i18n";
import { createThemedStyles } from "@/theme/theme";
import { floatingShadow, radii, spacing } from "@/theme/tokens";

import { Button } from "./button";
import { Text } from "./text";
import { useIsPresented } from "./use-is-presented";

type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the dialog. */
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isLoading = false,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const isPresented = useIsPresented(isOpen);
  const styles = useStyles();
  return (
    <Modal
      visible={isPresented}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && (
              <Text variant="small" color="textSecondary">
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              variant="tonal"
              isExpanded
              label={cancelLabel ?? t("common.cancel")}
              isDisabled={isLoading}
              onPress={onCancel}
            />
            <Button
              isExpanded
              label={confirmLabel}
              isDestructive={isDestructive}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
    pointerEvents: "auto",
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "90%",
    gap: spacing.xl,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
    backgroundColor: colors.background,
    boxShadow: floatingShadow,
  },
  content: { gap: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
