import InboxIcon from "@hugeicons/core-free-icons/InboxIcon";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";

import type { SheetWindowProps } from "@/lib/sheet-window";
import { ActionSheet } from "@/ui/action-sheet";
import { SheetWindowContext } from "@/ui/sheet-presenter";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

/** Renders an open sheet whose closing animation lasts until `finishDismissal`. */
function renderOpenSheet() {
  const onPress = jest.fn();
  const SheetWindow = jest.fn(({ children }: SheetWindowProps) => children);
  function Menu() {
    const [isOpen, setIsOpen] = useState(true);
    const actions = [{ label: "Forward", icon: InboxIcon, onPress }];
    return <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} actions={actions} />;
  }
  render(
    <SheetWindowContext value={{ SheetWindow }}>
      <Menu />
    </SheetWindowContext>,
  );
  const getWindowProps = () => SheetWindow.mock.lastCall![0];
  return {
    onPress,
    swipeAway: () => act(() => getWindowProps().onDismissRequest()),
    finishDismissal: () => act(() => getWindowProps().onDismissed()),
  };
}

it("runs the action only once the sheet has left the screen", () => {
  const { onPress, finishDismissal } = renderOpenSheet();
  fireEvent.press(screen.getByRole("button", { name: "Forward" }));
  expect(onPress).not.toHaveBeenCalled();

  finishDismissal();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("ignores a tap while the sheet is closing", () => {
  const { onPress, swipeAway, finishDismissal } = renderOpenSheet();
  swipeAway();

  fireEvent.press(screen.getByRole("button", { name: "Forward" }));
  finishDismissal();

  expect(onPress).not.toHaveBeenCalled();
});

it("unmounts its content after the dismissal", () => {
  const { swipeAway, finishDismissal } = renderOpenSheet();
  swipeAway();

  finishDismissal();

  expect(screen.queryByRole("button", { name: "Forward" })).toBeNull();
});
