import DateTimePicker from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { IosDatePicker } from "../IosDatePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

async function renderPicker(onChange = jest.fn()) {
  await render(<IosDatePicker date="2024-08-15" maxDate="2025-01-01" onChange={onChange} />);
  return DateTimePicker.mock.lastCall[0];
}

test("selects the stored day in the phone's zone", async () => {
  expect((await renderPicker()).value).toEqual(new Date(2024, 7, 15));
});

test("reports the local day of a pick that falls on the next day in UTC", async () => {
  const onChange = jest.fn();
  (await renderPicker(onChange)).onValueChange({}, new Date(2024, 7, 15, 23, 30));
  expect(onChange).toHaveBeenCalledWith("2024-08-15");
});
