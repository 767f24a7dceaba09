import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReplicaGate } from "@/features/drafts/replica-gate";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { EmptyState } from "@/ui/empty-state";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { ScreenBody } from "@/ui/screen-body";

import { selectFieldsRestriction } from "../document-rules";
import { MissingDocument } from "../missing-document";
import { useDocument } from "../use-document";
import { FieldsForm } from "./fields-form";
import { UnsavedFields } from "./unsaved-fields";

export function FieldsScreen(): ReactElement {
  return (
    <ReplicaGate>
      <FieldsEditor />
    </ReplicaGate>
  );
}

function FieldsEditor(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useDocument(id);
  const restriction = useAppSelector((state) =>
    lookup.status === "found" ? selectFieldsRestriction(state, lookup.document) : null,
  );
  if (lookup.status === "found" && restriction === null)
    return <FieldsForm key={id} document={lookup.document} />;
  return (
    <Screen>
      <ScreenHeader title={t("documents.card.editFields")} navigation="close" />
      <ScreenBody>
        {lookup.status !== "found" && <MissingDocument lookup={lookup} />}
        {restriction !== null && (
          <EmptyState
            icon={SquareLock02Icon}
            tone="neutral"
            title={t("editor.readOnly.title")}
            message={t(`documents.restrictions.${restriction}`)}
          />
        )}
        {lookup.status !== "loading" && <UnsavedFields documentId={id} />}
      </ScreenBody>
    </Screen>
  );
}
