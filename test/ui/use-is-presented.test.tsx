import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { IsCoveredContext, useIsPresented } from "@/ui/use-is-presented";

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
