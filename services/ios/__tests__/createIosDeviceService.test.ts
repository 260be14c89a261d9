import { getLocales } from "expo-localization";
import { parseDecimal } from "@/core/format/parseDecimal";
import { createIosDeviceService } from "../createIosDeviceService";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));

function getLocale(languageCode, regionCode, decimalSeparator) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode, regionCode, decimalSeparator }]);
  return createIosDeviceService().locale;
}

it("combines the language with the region", () => {
  expect(getLocale("fr", "BE", ",")).toBe("fr-BE");
});

it.each([
  ["en", "US", ","],
  ["de", "DE", "."],
  ["ar", "EG", "٫"],
])("parses a number typed in %s-%s with the decimal key %p", (language, region, separator) => {
  expect(parseDecimal(`1${separator}250`, getLocale(language, region, separator))).toBe(1.25);
});
