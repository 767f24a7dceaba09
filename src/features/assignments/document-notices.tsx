import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import FileSyncIcon from "@hugeicons/core-free-icons/FileSyncIcon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";
import { useAnnouncement } from "@/ui/use-announcement";

import type { ShownDocuments } from "./use-shown-documents";

type DocumentNoticesProps = {
  shownDocuments: ShownDocuments;
  onOpenDocument: (documentId: string) => void;
};

/** Says why an approval is not possible yet. It stands right above the disabled button. */
export function DocumentNotices({
  shownDocuments: { changedDocuments, isReady, acceptChange },
  onOpenDocument,
}: DocumentNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const [document] = changedDocuments;
  const changeMessage = document && t("assignments.documentChanged", { name: document.name });
  useAnnouncement(changeMessage);
  if (isReady) return null;
  return (
    <View style={styles.notices}>
      {document && changeMessage ? (
        <Banner
          icon={Alert02Icon}
          tone="warning"
          message={changeMessage}
          action={{
            label: t("assignments.actions.review"),
            onPress() {
              acceptChange(document.id);
              onOpenDocument(document.id);
            },
          }}
        />
      ) : (
        <Banner icon={FileSyncIcon} message={t("assignments.waitingForDocuments")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { width: "100%", paddingBottom: spacing.xs } });
