import { useIsFocused } from "expo-router";
import { createContext, use, useState } from "react";

/** True while a `WindowOverlay` hides the app. */
export const IsCoveredContext = createContext(false);

/**
 * A modal has its own window. It would stay above a screen that a notification opens, so it hides
 * while its own screen is not focused, and above a `WindowOverlay`, so its opening is deferred.
 */
export function useIsPresented(isOpen: boolean): boolean {
  const isCovered = use(IsCoveredContext);
  const isFocused = useIsFocused();
  const [wasPresented, setWasPresented] = useState(false);
  const isPresented = isOpen && isFocused && (wasPresented || !isCovered);
  if (isPresented !== wasPresented) setWasPresented(isPresented);
  return isPresented;
}
