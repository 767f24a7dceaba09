import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { Button } from "@/ui/button";
import { SnackbarHost, useShowSnackbar } from "@/ui/snackbar";

function ApproveButton({ onUndo }) {
  const showSnackbar = useShowSnackbar();
  return (
    <Button
      label="Approve"
      onPress={() =>
        showSnackbar({ message: "Approved", action: { label: "Undo", onPress: onUndo } })
      }
    />
  );
}

function showSnackbar() {
  const onUndo = jest.fn();
  render(<ApproveButton onUndo={onUndo} />, { wrapper: SnackbarHost });
  fireEvent.press(screen.getByRole("button", { name: "Approve" }));
  return onUndo;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("runs its action and closes", () => {
  const onUndo = showSnackbar();

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Approved")).toBeNull();
});

it("gives a replacing snackbar its full five seconds", () => {
  showSnackbar();
  act(() => jest.advanceTimersByTime(4000));

  fireEvent.press(screen.getByRole("button", { name: "Approve" }));

  act(() => jest.advanceTimersByTime(4999));
  expect(screen.getByText("Approved")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText("Approved")).toBeNull();
});
