import { type Href, router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import { useIsWide } from "./use-is-wide";

type DetailPane<Target> = {
  /** Null in a narrow window, which has no pane. */
  target: Target | null;
  openDetail: (target: Target) => void;
  closeDetail: () => void;
};

/** Opens a detail beside the list in a wide window, and as the screen at `getHref` otherwise. */
export function useDetailPane<Target>(getHref: (target: Target) => Href): DetailPane<Target> {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [target, setTarget] = useState<Target | null>(null);

  // When a rotation removes the pane, its detail continues as a screen.
  const openTargetAsScreen = useEffectEvent(() => {
    // An iPad resizes an app in the background to take its app switcher pictures.
    if (AppState.currentState === "background") return;
    if (target !== null && isFocused) router.navigate(getHref(target));
  });
  useEffect(() => {
    if (!isWide) openTargetAsScreen();
  }, [isWide]);

  return {
    target: isWide ? target : null,
    openDetail(newTarget) {
      setTarget(newTarget);
      if (!isWide) router.navigate(getHref(newTarget));
    },
    closeDetail: () => setTarget(null),
  };
}
