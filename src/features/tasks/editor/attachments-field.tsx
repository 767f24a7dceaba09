import Attachment02Icon from "@hugeicons/core-free-icons/Attachment02Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { AttachmentRef } from "@/api/generated/types.gen";
import { AttachmentPicker } from "@/features/attachments/attachment-picker";
import { excludeAttachments } from "@/features/attachments/attachment-refs";
import { AttachmentRow } from "@/features/attachments/attachment-row";
import { selectAttachmentTitle } from "@/features/attachments/attachment-title";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectTasks } from "@/sync/views/row-selectors";
import { spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { ErrorText, Field } from "@/ui/field";
import { IconButton } from "@/ui/icon-button";

import { useTaskField, useTaskValue } from "./use-task-field";

export function AttachmentsField(): ReactElement {
  const { t } = useTranslation();
  const { value: attachments, error, setValue } = useTaskField<"attachmentRefs">();
  const parentTaskId = useTaskValue("parentTaskId");
  const parent = useAppSelector((state) => selectTasks(state).get(parentTaskId ?? ""));
  const offeredAttachments = excludeAttachments(parent?.attachmentRefs ?? [], attachments);
  const [isPicking, setIsPicking] = useState(false);
  const buttonProps = { variant: "text", size: "small", style: styles.button } as const;

  return (
    <View>
      {attachments.length > 0 && (
        <Field label={t("attachments.title")}>
          <Card dividerInset="text" tone={error ? "danger" : "neutral"}>
            {attachments.map((attachment) => (
              <RemovableAttachment
                key={`${attachment.kind}/${attachment.refId}`}
                attachment={attachment}
                onRemove={() => setValue(excludeAttachments(attachments, [attachment]))}
              />
            ))}
          </Card>
        </Field>
      )}
      <Button
        {...buttonProps}
        icon={Attachment02Icon}
        label={t("tasks.editor.attach")}
        onPress={() => setIsPicking(true)}
      />
      {offeredAttachments.length > 0 && (
        <Button
          {...buttonProps}
          icon={Copy01Icon}
          label={t("tasks.editor.attachFromParent", { count: offeredAttachments.length })}
          onPress={() => setValue([...attachments, ...offeredAttachments])}
        />
      )}
      {error !== undefined && <ErrorText message={error} />}
      <AttachmentPicker
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        attachments={attachments}
        onChange={setValue}
      />
    </View>
  );
}

type RemovableAttachmentProps = { attachment: AttachmentRef; onRemove: () => void };

function RemovableAttachment({ attachment, onRemove }: RemovableAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const title = useAppSelector((state) => selectAttachmentTitle(state, attachment));
  const label = t("common.remove", { name: title ?? t(`attachments.kinds.${attachment.kind}`) });
  return (
    <AttachmentRow
      attachment={attachment}
      action={
        <IconButton
          icon={Cancel01Icon}
          iconSize={20}
          color="textSecondary"
          label={label}
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-start", marginLeft: -spacing.md } });
