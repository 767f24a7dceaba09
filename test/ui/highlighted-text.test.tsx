import { render, screen } from "@testing-library/react-native";

import { HighlightedText } from "@/ui/highlighted-text";
import { Text } from "@/ui/text";

it("shows each character once when ranges overlap and are out of order", () => {
  const ranges = [
    { start: 9, end: 15 },
    { start: 7, end: 11 },
    { start: 8, end: 10 },
  ];

  render(
    <Text>
      <HighlightedText text="Supply contract 14" ranges={ranges} />
    </Text>,
  );

  expect(screen.getByText("Supply contract 14")).toBeOnTheScreen();
  expect(screen.getByText("cont")).toHaveStyle({ backgroundColor: "#FFE14D" });
});
