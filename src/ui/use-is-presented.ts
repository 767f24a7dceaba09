import { createContext, use, useState } from "react";

/** True while a `WindowOverlay` hides the app. */
export const IsCoveredContext = createContext(false);

/** A modal that opens under a `WindowOverlay` would appear above it, so its opening is deferred. */
export function useIsPresented(isOpen: boolean): boolean {
  const isCovered = use(IsCoveredContext);
  const [wasPresented, setWasPresented] = useState(false);
  const isPresented = isOpen && (wasPresented || !isCovered);
  if (isPresented !== wasPresented) setWasPresented(isPresented);
  return isPresented;
}
