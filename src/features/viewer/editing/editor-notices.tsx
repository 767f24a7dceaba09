import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { useTranslation } from "@/i18n";
import { spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { useAnnouncement } from "@/ui/use-announcement";

export function ErrorNotice({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <Banner icon={AlertCircleIcon} tone="danger" message={message} style={styles.banner} />;
}

type UnsavedChangesNoticeProps = { message: string; onDiscard: () => void };

export function UnsavedChangesNotice({
  message,
  onDiscard,
}: UnsavedChangesNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        icon={PencilEdit02Icon}
        tone="warning"
        message={message}
        action={{ label: t("editor.discard"), onPress: () => setIsConfirming(true) }}
        style={styles.banner}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("editor.discardTitle")}
        message={t("editor.discardMessage")}
        confirmLabel={t("editor.discard")}
        onConfirm={onDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
