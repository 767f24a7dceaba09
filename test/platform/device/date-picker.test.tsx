import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { deviceDatePicker } from "@/platform/device/date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date(2027, 0, 11, 18);
const day = new Date(2027, 2, 5, 18, 0, 42);

/** Answers the dialogs in order; null dismisses one. */
function answerDialogs(...answers: (Date | null)[]) {
  jest.mocked(DateTimePickerAndroid.open).mockImplementation(({ onValueChange, onDismiss }) => {
    const answer = answers.shift();
    if (answer) onValueChange?.({ nativeEvent: { timestamp: +answer, utcOffset: 0 } }, answer);
    else onDismiss?.();
  });
}

it("uses dialogs on Android and an inline view on iOS", () => {
  expect(deviceDatePicker.presentation).toBe(Platform.OS === "android" ? "dialog" : "inline");
});

if (deviceDatePicker.presentation === "dialog") {
  const { pickDate } = deviceDatePicker;

  it("joins the day of the first dialog with the time of the second", async () => {
    answerDialogs(day, new Date(2027, 0, 11, 9, 30));

    expect(await pickDate({ mode: "dateTime", value })).toEqual(new Date(2027, 2, 5, 9, 30));
  });

  it("picks nothing when the time dialog is dismissed", async () => {
    answerDialogs(day, null);

    expect(await pickDate({ mode: "dateTime", value })).toBeNull();
  });

  it("asks for no time in date mode", async () => {
    answerDialogs(day);

    expect(await pickDate({ mode: "date", value })).toEqual(day);
  });
} else {
  const { InlinePicker } = deviceDatePicker;

  it("reports the value chosen in the inline view", () => {
    const onChange = jest.fn();
    render(
      <InlinePicker
        mode="dateTime"
        value={value}
        label="Deadline"
        locale="en-GB"
        colorScheme="light"
        onChange={onChange}
      />,
    );

    fireEvent(screen.getByLabelText("Deadline"), "valueChange", {}, day);

    expect(onChange).toHaveBeenCalledWith(day);
  });
}
