import type { ReactElement } from "react";

import type { Employee } from "@/api/generated/types.gen";
import { findHighlightRanges, type SearchTerm } from "@/lib/search-matching";
import { Avatar } from "@/ui/avatar";
import { CheckboxRow } from "@/ui/choice-rows";
import { HighlightedText } from "@/ui/highlighted-text";
import { ListRow } from "@/ui/list-row";

type EmployeeRowProps = {
  employee: Employee;
  terms: SearchTerm[];
  /** Omitted in a single choice, where the row is a button. */
  isChecked?: boolean;
  onPress: () => void;
};

export function EmployeeRow({
  employee: { name, position, department },
  terms,
  isChecked,
  onPress,
}: EmployeeRowProps): ReactElement {
  const details = [position, department].filter(Boolean).join(" · ");
  const rowProps = {
    "aria-label": [name, position, department].filter(Boolean).join(", "),
    leading: <Avatar name={name} />,
    title: <HighlightedText text={name} ranges={findHighlightRanges(name, terms)} />,
    subtitle: details && (
      <HighlightedText text={details} ranges={findHighlightRanges(details, terms)} />
    ),
    onPress,
  };
  if (isChecked === undefined) return <ListRow {...rowProps} />;
  return <CheckboxRow {...rowProps} isChecked={isChecked} />;
}
