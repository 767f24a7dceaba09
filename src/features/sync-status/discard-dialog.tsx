import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { hasErrorCode } from "@/api/gateway-error";
import { useFieldDescriber } from "@/features/card-fields/use-field-describer";
import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { findDependants } from "@/sync/outbox/item-links";
import { isMarkItem, type OutboxItem } from "@/sync/outbox/outbox-item";
import { selectOutboxItems } from "@/sync/outbox/outbox-slice";
import { ConfirmDialog } from "@/ui/confirm-dialog";
import { ErrorText } from "@/ui/field";
import { useShowSnackbar } from "@/ui/snackbar";
import { Text } from "@/ui/text";

import { getErrorMessage } from "./error-message";
import { listItemContent } from "./item-content";
import { getItemTitle } from "./item-title";
import { useReportError } from "./use-show-error";

type DiscardDialogProps = { item: OutboxItem; onClose: () => void };

/** Names everything that Discard removes. It is open while mounted. */
export function DiscardDialog({ item, onClose }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSyncClient();
  const showSnackbar = useShowSnackbar();
  const reportError = useReportError();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const items = useAppSelector(selectOutboxItems);
  const dependants = findDependants(items, item).filter((dependant) => !isMarkItem(dependant));
  const describeField = useFieldDescriber();
  const lostContent = [item, ...dependants].flatMap((action) =>
    listItemContent(action, (field) => describeField(field).text),
  );

  async function discardItem(): Promise<void> {
    setIsDiscarding(true);
    try {
      const outcome = await outbox.discardItem(item.id);
      showSnackbar({ message: t(`sync.discardDialog.${outcome}`) });
      onClose();
    } catch (error) {
      reportError(error);
      setErrorMessage(
        hasErrorCode(error, "no_response")
          ? t("sync.discardDialog.needsConnection")
          : getErrorMessage(error, t),
      );
      setIsDiscarding(false);
    }
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      isLoading={isDiscarding}
      title={t("sync.discardDialog.title")}
      message={t("sync.discardDialog.message", { title: getItemTitle(item, t) })}
      confirmLabel={t("sync.discard")}
      onConfirm={() => void discardItem()}
      onCancel={onClose}
    >
      {errorMessage !== null && <ErrorText message={errorMessage} />}
      <BulletList
        title={t("sync.discardDialog.dependants")}
        lines={dependants.map((dependant) => getItemTitle(dependant, t))}
      />
      <BulletList
        title={t("sync.discardDialog.losses")}
        lines={lostContent.map(({ kind, text }) => t(`sync.discardDialog.${kind}`, { text }))}
      />
    </ConfirmDialog>
  );
}

function BulletList({ title, lines }: { title: string; lines: string[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <View>
      <Text variant="small" weight="medium">
        {title}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} variant="small" color="textSecondary" numberOfLines={3}>
          {`• ${line}`}
        </Text>
      ))}
    </View>
  );
}
