import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import { revalidateLogic, useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { z } from "zod";

import { BarError } from "@/features/drafts/bar-error";
import { useLanguage, useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { ActionBar } from "@/ui/action-bar";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { useAppForm } from "@/ui/form/use-app-form";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { FormBody } from "@/ui/screen-body";

import { DiscardButton } from "../fields/discard-button";
import { createEntriesSchema } from "../fields/entries-schema";
import { EntryInputs } from "../fields/entry-inputs";
import { useSingleSubmit } from "../fields/use-single-submit";
import { draftFileSchema, selectDocumentDraft } from "./document-draft";
import { FileInput } from "./file-input";
import { TypeInput } from "./type-input";
import { useNewDocument } from "./use-new-document";

export function NewDocumentForm(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { initialValues, isRestored, draft, ...newDocument } = useNewDocument();
  const { submitOnce, reportInvalid } = useSingleSubmit();
  const hasDraft = useAppSelector((state) => selectDocumentDraft(state) !== null);
  const form = useAppForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: z.object({
        file: draftFileSchema.nullable().refine(Boolean, t("documents.new.fileRequired")),
        typeId: z.string().min(1, t("documents.new.typeRequired")),
        entries: createEntriesSchema({ t, language, isNewCard: true }),
      }),
    },
    listeners: { onChange: ({ formApi }) => newDocument.saveDraft(formApi.state.values) },
    onSubmit: ({ value }) => submitOnce(() => newDocument.saveDocument(value)),
    onSubmitInvalid: reportInvalid,
  });
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  function changeType(typeId: string): void {
    form.setFieldValue("entries", (entries) => newDocument.changeEntriesType(entries, typeId));
  }

  function suggestName(fileName: string): void {
    if (form.getFieldValue("entries[0].text") !== "") return;
    form.setFieldValue("entries[0].text", fileName.replace(/\.[a-z\d]{1,5}$/i, ""));
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("documents.new.title")}
        navigation="close"
        actions={hasDraft && <DiscardButton onDiscard={newDocument.discardDraft} />}
      />
      <FormBody>
        {isRestored && <Banner icon={Clock01Icon} message={t("documents.fields.draftRestored")} />}
        <form.AppField name="file">{() => <FileInput onFileName={suggestName} />}</form.AppField>
        <form.AppField name="typeId">{() => <TypeInput onChange={changeType} />}</form.AppField>
        <EntryInputs form={form} fields={{ entries: "entries" }} />
      </FormBody>
      <ActionBar>
        <BarError message={draft.errorMessage} />
        <Button
          isExpanded
          label={t("documents.new.create")}
          isLoading={isSubmitting}
          onPress={() => void form.handleSubmit()}
        />
      </ActionBar>
      {draft.leaveDialog}
    </Screen>
  );
}
