import Building03Icon from "@hugeicons/core-free-icons/Building03Icon";
import type { ReactElement } from "react";

import type { DirectoryRecord } from "@/api/generated/types.gen";
import { findHighlightRanges, normalizeSearchText, type SearchTerm } from "@/lib/search-matching";
import { CheckboxRow } from "@/ui/choice-rows";
import { HighlightedText } from "@/ui/highlighted-text";
import { ListRow } from "@/ui/list-row";
import { IconTile } from "@/ui/tiles";

const MAX_SUMMARY_LENGTH = 120;

type RecordRowProps = {
  record: DirectoryRecord;
  terms: SearchTerm[];
  hasDirectoryName: boolean;
  isHighlighted?: boolean;
  /** Omitted where the row is a button. */
  isChecked?: boolean;
  onPress: () => void;
};

/** The field values that match, so that the row shows why it was found, or else the first two. */
function listSummaryValues({ fields }: DirectoryRecord, terms: SearchTerm[]): string[] {
  const values = Object.values(fields).filter(Boolean);
  const matches = values.filter((value) =>
    terms.some(({ text }) => normalizeSearchText(value).includes(text)),
  );
  return (matches.length > 0 ? matches : values).slice(0, 2);
}

export function RecordRow(props: RecordRowProps): ReactElement {
  const { record, terms, hasDirectoryName, isHighlighted, isChecked, onPress } = props;
  const { title, directoryName } = record;
  const summary = [
    ...(hasDirectoryName ? [directoryName] : []),
    ...listSummaryValues(record, terms),
  ]
    .join(" · ")
    .slice(0, MAX_SUMMARY_LENGTH);
  const rowProps = {
    "aria-label": [title, summary].filter(Boolean).join(", "),
    leading: <IconTile icon={Building03Icon} />,
    title: <HighlightedText text={title} ranges={findHighlightRanges(title, terms)} />,
    subtitle: summary && (
      <HighlightedText text={summary} ranges={findHighlightRanges(summary, terms)} />
    ),
    onPress,
  };
  if (isChecked === undefined) return <ListRow {...rowProps} isHighlighted={isHighlighted} />;
  return <CheckboxRow {...rowProps} isChecked={isChecked} />;
}
