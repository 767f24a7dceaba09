import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton, typeText } from "../../support/screen-actions";

export async function toggleCheckbox(name: string) {
  const options = { name: new RegExp(`^${name}`) };
  fireEvent.press(await screen.findByRole("checkbox", options));
  await screen.findByRole("checkbox", { ...options, checked: true });
}

export async function choosePerformers(...names: string[]) {
  await pressButton(/Choose colleagues|Add colleagues/);
  for (const name of names) await toggleCheckbox(name);
  await pressButton(/^Done/);
}

export async function fillTask(subject: string, performerName: string) {
  await typeText("Subject", subject);
  await choosePerformers(performerName);
}

export async function submitEditor(buttonName = "Start") {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByLabelText("Subject")).not.toBeOnTheScreen());
}
