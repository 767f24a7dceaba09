import type { ComponentProps, ReactElement } from "react";

import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { ScreenBody } from "@/ui/screen-body";

export type MessageProps = ComponentProps<typeof EmptyState>;

export function MessageScreen(props: MessageProps): ReactElement {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState {...props} />
      </ScreenBody>
    </Screen>
  );
}
