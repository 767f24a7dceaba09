import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { FileTile } from "@/ui/tiles";

import type { SigningTarget } from "./signing-job";

/** Names every version that one confirmation signs. */
export function SigningTargetList({
  targets,
}: {
  targets: readonly SigningTarget[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card dividerInset="text">
      {targets.map(({ document, version }) => (
        <ListRow
          key={version.id}
          leading={<FileTile fileName={version.fileName} />}
          title={document.name}
          subtitle={[t("signing.version", { number: version.number }), document.regNumber]
            .filter(Boolean)
            .join(" · ")}
        />
      ))}
    </Card>
  );
}
