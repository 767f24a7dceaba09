import type { ReactElement } from "react";

import { useFieldDescriber } from "@/features/card-fields/use-field-describer";
import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useStoredCollection } from "@/state/use-stored-value";
import { Card, CardSection } from "@/ui/card";
import { KeyValueRow } from "@/ui/key-value-row";
import { Section } from "@/ui/section";

import { DiscardButton } from "./discard-button";
import { fieldDraftCollection } from "./field-drafts";

/** What the user typed into a card that can no longer be edited, so that they can copy it. */
export function UnsavedFields({ documentId }: { documentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const describeField = useFieldDescriber();
  const showError = useShowError();
  const { entries, removeEntry } = useStoredCollection(fieldDraftCollection);
  const inputs = entries.get(documentId);
  if (inputs === undefined) return null;

  return (
    <Section
      title={t("documents.fields.unsaved")}
      action={<DiscardButton onDiscard={() => void removeEntry(documentId).catch(showError)} />}
    >
      <Card>
        <CardSection>
          {inputs.map(({ key, text: value }) => {
            const { label, text } = describeField({ documentId, key, value });
            return <KeyValueRow key={key ?? ""} label={label} value={text} />;
          })}
        </CardSection>
      </Card>
    </Section>
  );
}
