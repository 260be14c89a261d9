import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { defineTask } from "expo-task-manager";
import { COINBASE_URL, YAHOO_URL } from "@/core/prices/providerUrls";
import { createDevServices } from "@/dev/createDevServices";
import { createTestPhone } from "@/dev/testing/createTestRuntime";
import { createIosServices } from "@/services/ios/createIosServices";
import { startEffects } from "@/stores/startEffects";

// The effects would contact the real providers and feeds.
jest.mock("@/stores/startEffects");

// Each of these mocks replaces a package's native side.
jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-webview", () => ({ WebView: () => null }));
jest.mock("expo-widgets", () => ({ createLiveActivity: jest.fn(), createWidget: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => {} }));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants").default,
  expoConfig: { version: "1.0.0", extra: { relayUrl: "http://127.0.0.1:1" } },
}));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  requireNativeModule: (name) =>
    name === "SkerryStoreKit" ? {} : jest.requireActual("expo").requireNativeModule(name),
}));

async function getRequestedUrl(sendRequest) {
  const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("no network"));
  await sendRequest(createIosServices()).catch(() => {});
  const [url] = fetchSpy.mock.calls[0];
  fetchSpy.mockRestore();
  return String(url);
}

describe("index.ts", () => {
  beforeAll(() => {
    require("../index");
  });

  it("registers the root component", () => {
    expect(registerRootComponent).toHaveBeenCalledTimes(1);
  });

  it("defines the background task with no UI mounted", () => {
    expect(defineTask).toHaveBeenCalledTimes(1);
  });

  it("starts the effects with no UI mounted", async () => {
    await waitFor(() => expect(startEffects).toHaveBeenCalledTimes(1));
  });
});

it("has a real service for every stand-in", () => {
  const { storeKit, ...standIns } = createDevServices(createTestPhone());

  expect(Object.keys(createIosServices()).sort()).toEqual(Object.keys(standIns).sort());
});

it("stores data in AsyncStorage", () => {
  expect(createIosServices().storage).toBe(AsyncStorage);
});

it("sends a crypto search to Coinbase", async () => {
  const url = await getRequestedUrl(({ priceSources }) => priceSources.crypto.searchTickers("btc"));
  expect(url).toContain(COINBASE_URL);
});

it("sends a stock search to Yahoo", async () => {
  const url = await getRequestedUrl(({ priceSources }) => priceSources.market.searchTickers("ibm"));
  expect(url).toContain(YAHOO_URL);
});

it("sends a deletion to the configured relay", async () => {
  const url = await getRequestedUrl(({ relay }) => relay.deleteRegistration("device"));
  expect(url).toBe("http://127.0.0.1:1/registration/device");
});
