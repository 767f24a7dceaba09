import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import type { AttachmentRef } from "@/api/generated/types.gen";
import { LIMITS } from "@/api/limits";
import { selectDirectories } from "@/features/directory/directory-search";
import { RecordList } from "@/features/directory/record-list";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { FilterChips } from "@/ui/filter-chips";
import { FullScreenModal } from "@/ui/full-screen-modal";
import { SearchBar } from "@/ui/search-bar";

import { excludeAttachments } from "./attachment-refs";
import { DocumentChoices } from "./document-choices";

/** The other sources are directory names, which are never empty. */
const DOCUMENTS_SOURCE = "";

type ChoicesProps = {
  attachments: readonly AttachmentRef[];
  /** Receives the whole list on every tick. */
  onChange: (attachments: AttachmentRef[]) => void;
};

export function AttachmentPicker({
  isOpen,
  onClose,
  ...choicesProps
}: ChoicesProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const count = choicesProps.attachments.length;
  const doneLabel = count > 0 ? `${t("common.done")} · ${count}` : t("common.done");
  return (
    <FullScreenModal
      isOpen={isOpen}
      onClose={onClose}
      title={t("attachments.title")}
      actions={<Button variant="text" label={doneLabel} onPress={onClose} />}
    >
      <AttachmentChoices {...choicesProps} />
    </FullScreenModal>
  );
}

function AttachmentChoices({ attachments, onChange }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const directories = useAppSelector(selectDirectories);
  const [source, setSource] = useState(DOCUMENTS_SOURCE);
  const [query, setQuery] = useState("");
  const kind = source === DOCUMENTS_SOURCE ? "document" : "record";
  const isFull = attachments.length >= LIMITS.attachmentCount;
  const checkedIds = new Set(
    attachments.filter((attachment) => attachment.kind === kind).map(({ refId }) => refId),
  );

  function toggleAttachment(refId: string): void {
    if (checkedIds.has(refId)) onChange(excludeAttachments(attachments, [{ kind, refId }]));
    else if (!isFull) onChange([...attachments, { kind, refId }]);
  }

  const listProps = { query, checkedIds, onPress: toggleAttachment };
  return (
    <>
      <SearchBar
        label={t("attachments.picker.search")}
        value={query}
        maxLength={LIMITS.documentNameLength}
        onChangeText={setQuery}
      />
      <FilterChips
        label={t("attachments.picker.source")}
        options={[
          { value: DOCUMENTS_SOURCE, label: t("attachments.picker.documents") },
          ...directories.map(({ name }) => ({ value: name, label: name })),
        ]}
        value={source}
        onChange={setSource}
      />
      {isFull && (
        <Banner
          icon={AlertCircleIcon}
          tone="warning"
          message={t("attachments.picker.limit", { limit: LIMITS.attachmentCount })}
          style={styles.banner}
        />
      )}
      {kind === "document" ? (
        <DocumentChoices {...listProps} />
      ) : (
        <RecordList {...listProps} directoryName={source} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
