import type { ReactElement, ReactNode } from "react";
import { Text as NativeText } from "react-native";

import { createThemedStyles } from "@/theme/theme";

/** UTF-16 offsets into the text; `end` is exclusive. */
export type TextRange = { start: number; end: number };

type HighlightedTextProps = { text: string; ranges: readonly TextRange[] };

/** Goes inside a `Text`, whose style it inherits. `ranges` may overlap and come in any order. */
export function HighlightedText({ text, ranges }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const segments: ReactNode[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const start = Math.max(range.start, offset);
    if (range.end <= start) continue;
    segments.push(
      text.slice(offset, start),
      <NativeText key={start} style={styles.match}>
        {text.slice(start, range.end)}
      </NativeText>,
    );
    offset = range.end;
  }
  return (
    <>
      {segments}
      {text.slice(offset)}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { backgroundColor: colors.accent, color: colors.onAccent, borderRadius: 2 },
}));
