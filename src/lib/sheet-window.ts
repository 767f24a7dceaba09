import type { ReactElement } from "react";

/** The contract between the `Sheet` component and the `SheetWindow` adapter that presents it. */
export type SheetWindowProps = {
  isPresented: boolean;
  backgroundColor: string;
  /** The user swiped the sheet away, tapped outside it or pressed Back. */
  onDismissRequest: () => void;
  /** The sheet has left the screen, so the system accepts another sheet, dialog or picker. */
  onDismissed: () => void;
  /** One view, whose height becomes the height of the sheet. */
  children: ReactElement;
};
