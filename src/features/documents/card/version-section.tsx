import { type ReactElement, useState } from "react";

import { FileStateButton } from "@/features/files/file-state-button";
import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useNow } from "@/state/use-now";
import type { LocalDocument } from "@/sync/views/local-rows";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { Section } from "@/ui/section";
import { FileTile } from "@/ui/tiles";

const COLLAPSED_VERSION_COUNT = 4;

type VersionSectionProps = { document: LocalDocument; onOpen: (versionId: string) => void };

export function VersionSection({ document, onOpen }: VersionSectionProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatDate, formatFileSize } = useFormatters();
  const getEmployeeName = useEmployeeNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const { versions } = document;
  const shownVersions = versions.slice(isExpanded ? 0 : -COLLAPSED_VERSION_COUNT).reverse();

  return (
    <Section title={t("documents.card.versions")} count={versions.length}>
      <Card dividerInset="text">
        {shownVersions.map((version) => {
          const title = t("documents.card.version", { number: version.number });
          const details = [
            getEmployeeName(version.authorId),
            formatDate(version.createdAt, now),
            formatFileSize(version.sizeBytes),
          ];
          return (
            <ListRow
              key={version.id}
              aria-label={[title, ...details].join(", ")}
              leading={<FileTile fileName={version.fileName} />}
              title={title}
              subtitle={details.join(" · ")}
              action={<FileStateButton document={document} version={version} />}
              onPress={() => onOpen(version.id)}
            />
          );
        })}
      </Card>
      {shownVersions.length < versions.length && (
        <Button
          variant="text"
          size="small"
          label={t("documents.card.showAllVersions")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
