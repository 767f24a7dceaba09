import { fireEvent, screen } from "@testing-library/react-native";

export async function submitConnectForm(
  address: string,
  user = { login: "anna", password: "test-password" },
) {
  fireEvent.changeText(await screen.findByLabelText("Gateway address"), address);
  fireEvent.changeText(screen.getByLabelText("Login"), user.login);
  fireEvent.changeText(screen.getByLabelText("Password"), user.password);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
}
