import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import type { ReactElement } from "react";

import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useTranslation } from "@/i18n";
import { findHighlightRanges, type SearchTerm } from "@/lib/search-matching";
import type { LocalTask } from "@/sync/views/local-rows";
import { HighlightedText } from "@/ui/highlighted-text";
import { ListRow } from "@/ui/list-row";
import { IconTile } from "@/ui/tiles";

type TaskResultProps = {
  task: LocalTask;
  terms: SearchTerm[];
  isHighlighted: boolean;
  onPress: () => void;
};

export function TaskResult({ task, terms, ...rowProps }: TaskResultProps): ReactElement {
  const { t } = useTranslation();
  const { subject } = task;
  const authorName = useEmployeeNames()(task.authorId);
  const stateLabel = t(`taskRoute.states.${task.state}`);
  return (
    <ListRow
      {...rowProps}
      aria-label={[subject, stateLabel, authorName].join(", ")}
      leading={<IconTile icon={Task01Icon} />}
      title={<HighlightedText text={subject} ranges={findHighlightRanges(subject, terms)} />}
      subtitle={
        <>
          {`${stateLabel} · `}
          <HighlightedText text={authorName} ranges={findHighlightRanges(authorName, terms)} />
        </>
      }
    />
  );
}
