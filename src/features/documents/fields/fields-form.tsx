import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import { revalidateLogic, useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { z } from "zod";

import { BarError } from "@/features/drafts/bar-error";
import { useLanguage, useTranslation } from "@/i18n";
import type { LocalDocument } from "@/sync/views/local-rows";
import { ActionBar } from "@/ui/action-bar";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { useAppForm } from "@/ui/form/use-app-form";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { FormBody } from "@/ui/screen-body";

import { isEdited } from "./card-entries";
import { DiscardButton } from "./discard-button";
import { createEntriesSchema } from "./entries-schema";
import { EntryInputs } from "./entry-inputs";
import { useFieldEdit } from "./use-field-edit";
import { useSingleSubmit } from "./use-single-submit";

export function FieldsForm({ document }: { document: LocalDocument }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { initialEntries, refusedItem, isRestored, draft, ...edit } = useFieldEdit(document);
  const { submitOnce, reportInvalid } = useSingleSubmit();
  const isNewCard = refusedItem?.op === "create";
  const form = useAppForm({
    defaultValues: { entries: initialEntries },
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: z.object({ entries: createEntriesSchema({ t, language, isNewCard }) }),
    },
    listeners: { onChange: ({ formApi }) => edit.saveDraft(formApi.state.values.entries) },
    onSubmit: ({ value }) => submitOnce(() => edit.saveEdit(value.entries)),
    onSubmitInvalid: reportInvalid,
  });
  const hasEdits = useStore(form.store, ({ values }) =>
    values.entries.some((entry) => isEdited(entry, language)),
  );
  const refusedEntry = initialEntries.find(({ key }) => key === refusedItem?.errorDetails.field);

  return (
    <Screen>
      <ScreenHeader
        title={t("documents.card.editFields")}
        navigation="close"
        actions={hasEdits && <DiscardButton onDiscard={draft.discardDraft} />}
      />
      <FormBody>
        {refusedItem?.lastError && (
          <Banner
            icon={AlertCircleIcon}
            tone="danger"
            title={refusedEntry && `${refusedEntry.label}.`}
            message={t(`errors.${refusedItem.lastError}`)}
          />
        )}
        {isRestored && <Banner icon={Clock01Icon} message={t("documents.fields.draftRestored")} />}
        <EntryInputs form={form} fields={{ entries: "entries" }} />
      </FormBody>
      <ActionBar>
        <BarError message={draft.errorMessage} />
        <Button isExpanded label={t("common.save")} onPress={() => void form.handleSubmit()} />
      </ActionBar>
      {draft.leaveDialog}
    </Screen>
  );
}
