import SignatureIcon from "@hugeicons/core-free-icons/SignatureIcon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import type { LocalDocument } from "@/sync/views/local-rows";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";

import { canSignDocument } from "./signing-job";
import { useSignSheet } from "./use-sign-sheet";

type SignBarProps = { document: LocalDocument; versionId: string };

/** The viewer's footer. It signs the version on the screen, which may not be the latest. */
export function SignBar({ document, versionId }: SignBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { signDocument, signSheet } = useSignSheet();
  if (!canSignDocument(document)) return null;
  return (
    <>
      <ActionBar>
        <Button
          isExpanded
          icon={SignatureIcon}
          label={t("signing.sign")}
          onPress={() => signDocument(document, versionId)}
        />
      </ActionBar>
      {signSheet}
    </>
  );
}
