import { fireEvent, screen } from "@testing-library/react-native";

/** The sheet's button is rendered after the screen's, which has the same label. */
export function pressSign() {
  fireEvent.press(screen.getAllByRole("button", { name: "Sign" }).at(-1)!);
}

export async function openSignSheet() {
  fireEvent.press((await screen.findAllByRole("button", { name: /^Sign( \d+)?$/ }))[0]!);
  await screen.findByLabelText("Certificate");
}

export function signWithPin(pin: string) {
  fireEvent.changeText(screen.getByLabelText("Certificate PIN"), pin);
  pressSign();
}

export function submitNewPin(secretLabel: string, secret: string, pin: string, repeatedPin = pin) {
  fireEvent.changeText(screen.getByLabelText(secretLabel), secret);
  fireEvent.changeText(screen.getByLabelText("New PIN"), pin);
  fireEvent.changeText(screen.getByLabelText("Repeat the PIN"), repeatedPin);
  fireEvent.press(screen.getByRole("button", { name: /^(Save PIN|Create certificate)$/ }));
}
