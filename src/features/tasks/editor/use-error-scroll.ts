import { type Ref, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

type ErrorScroll = {
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  recordFieldLayout: (name: string, event: LayoutChangeEvent) => void;
  /** Scrolls to the topmost of the named fields. */
  scrollToFields: (names: readonly string[]) => void;
};

export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<string, number>());
  return {
    scrollRef,
    recordFieldLayout: (name, event) =>
      void offsetsRef.current.set(name, event.nativeEvent.layout.y),
    scrollToFields(names) {
      const offsets = names.flatMap((name) => offsetsRef.current.get(name) ?? []);
      if (offsets.length > 0) scrollRef.current?.scrollTo({ y: Math.min(...offsets) });
    },
  };
}
