import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { Divider } from "@/ui/divider";
import { ListRow } from "@/ui/list-row";
import { IconTile } from "@/ui/tiles";

import type { DocumentDraft } from "../new/document-draft";

/** The new document that the user began and has not saved. */
export function DraftRow({ draft }: { draft: DocumentDraft }): ReactElement {
  const { t } = useTranslation();
  const name = draft.inputs.find(({ key }) => key === null)?.text.trim();
  return (
    <>
      <ListRow
        leading={<IconTile icon={PencilEdit02Icon} tone="warning" />}
        title={name || t("documents.list.untitled")}
        subtitle={t("documents.list.unfinished")}
        onPress={() => router.navigate("/document/new")}
      />
      <Divider inset="text" />
    </>
  );
}
