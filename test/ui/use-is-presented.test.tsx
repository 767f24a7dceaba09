import { render, screen } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import { Text } from "react-native";

import { IsCoveredContext, useIsPresented } from "@/ui/use-is-presented";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));

beforeEach(() => jest.mocked(useIsFocused).mockReturnValue(true));

function Dialog({ isOpen }: { isOpen: boolean }) {
  return useIsPresented(isOpen) && <Text>Content</Text>;
}

function buildTree({ isOpen, isCovered }: { isOpen: boolean; isCovered: boolean }) {
  return (
    <IsCoveredContext value={isCovered}>
      <Dialog isOpen={isOpen} />
    </IsCoveredContext>
  );
}

it("defers a dialog that opens under the cover", () => {
  render(buildTree({ isOpen: true, isCovered: true }));
  expect(screen.queryByText("Content")).toBeNull();

  screen.rerender(buildTree({ isOpen: true, isCovered: false }));

  expect(screen.getByText("Content")).toBeOnTheScreen();
});

it("keeps a dialog mounted that was open before the cover", () => {
  render(buildTree({ isOpen: true, isCovered: false }));

  screen.rerender(buildTree({ isOpen: true, isCovered: true }));

  expect(screen.getByText("Content")).toBeOnTheScreen();
});

it("hides a dialog while another screen is focused", () => {
  jest.mocked(useIsFocused).mockReturnValue(false);

  render(buildTree({ isOpen: true, isCovered: false }));

  expect(screen.queryByText("Content")).toBeNull();
});
