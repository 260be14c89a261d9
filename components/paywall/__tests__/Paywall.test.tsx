import { act, fireEvent, screen } from "@testing-library/react-native";
import { MANAGE_SUBSCRIPTION_URL, TERMS_OF_USE_URL } from "@/constants/appStoreUrls";
import type { StoreBehavior } from "@/dev/fakes/createFakeStoreKit";
import { createTestRuntime, type TestRuntime } from "@/dev/testing/createTestRuntime";
import { renderWithRuntime } from "@/dev/testing/renderWithRuntime";
import { purchasePlan } from "@/stores/billing/purchases";
import { Paywall } from "../Paywall";

let runtime: TestRuntime;

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await createTestRuntime();
});

afterEach(() => jest.useRealTimers());

const renderPaywall = () => renderWithRuntime(<Paywall isLimitReached={false} />, runtime);

function setBehavior(behavior: StoreBehavior) {
  return act(async () => runtime.services.storeKit.state.setState({ behavior }));
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

it("shows placeholders until the plans load", async () => {
  await setBehavior("slow");
  await renderPaywall();
  expect(screen.getByLabelText("Loading plans")).toBeOnTheScreen();

  await setBehavior("normal");
  expect(await screen.findAllByRole("radio")).toHaveLength(3);
});

it("loads unavailable plans on Try again", async () => {
  await setBehavior("offline");
  await renderPaywall();
  await screen.findByText("Plans unavailable");
  await setBehavior("normal");
  await pressButton("Try again");

  expect(await screen.findAllByRole("radio")).toHaveLength(3);
});

it("loads unavailable plans when the phone reconnects", async () => {
  runtime.phone.state.setState({ isAirplaneMode: true });
  await renderPaywall();
  await screen.findByText("Plans unavailable");
  await act(async () => runtime.phone.state.setState({ isAirplaneMode: false }));

  expect(await screen.findAllByRole("radio")).toHaveLength(3);
});

it("treats an empty product list as unavailable", async () => {
  jest.spyOn(runtime.services.storeKit, "getProducts").mockResolvedValue([]);
  await renderPaywall();

  expect(await screen.findByText("Plans unavailable")).toBeOnTheScreen();
});

it("offers no trial to a former subscriber", async () => {
  await runtime.services.storeKit.grantSubscription("weekly");
  await runtime.services.storeKit.refundSubscription();
  await renderPaywall();

  expect(await screen.findByText("Subscribe for $1.99 a week")).toBeOnTheScreen();
  expect(screen.queryByText(/trial/i)).toBeNull();
});

it("tells the buyer when the phone has no island", async () => {
  runtime.phone.state.setState({ modelId: "iPhone14,4" });
  await renderPaywall();

  expect(await screen.findByText(/This phone has no island/)).toBeOnTheScreen();
});

it("buys the selected plan", async () => {
  await renderPaywall();
  await fireEvent.press(await screen.findByRole("radio", { name: /^Yearly/ }));
  await pressButton("Subscribe for $29.99 a year");

  expect(await screen.findByText("Yearly plan")).toBeOnTheScreen();
});

it("disables buying and restoring during a purchase", async () => {
  await renderPaywall();
  jest.spyOn(runtime.services.storeKit, "purchaseProduct").mockReturnValue(new Promise(() => {}));
  await pressButton("Start free week");

  expect(screen.getByRole("button", { name: "Waiting for the App Store" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
});

it.each([
  ["pending", /Waiting for approval/],
  ["refused", /couldn't complete/],
  ["offline", /Couldn't reach the App Store/],
  ["unverified", /Couldn't verify/],
  ["restricted", /Purchases are turned off/],
] as const)("explains a purchase that is %s", async (behavior, expectedText) => {
  await renderPaywall();
  await screen.findAllByRole("radio");
  await setBehavior(behavior);
  await pressButton("Start free week");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("shows no error after a cancelled purchase", async () => {
  await setBehavior("cancelled");
  await renderPaywall();
  await pressButton("Start free week");

  expect(await screen.findByRole("button", { name: "Start free week" })).toBeEnabled();
  expect(screen.queryByText(/couldn't/i)).toBeNull();
});

it("says when there is nothing to restore", async () => {
  await renderPaywall();
  await pressButton("Restore purchases");

  expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
});

it("shows a subscriber the plan and date instead of the offer", async () => {
  await purchasePlan(runtime, "weekly");
  await renderPaywall();

  expect(screen.getByText("Free until Jan 20, 2027")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).toBeNull();
});

it.each([
  ["Manage subscription", MANAGE_SUBSCRIPTION_URL],
  ["Terms of Use", TERMS_OF_USE_URL],
])("opens %s", async (name, expectedUrl) => {
  const openUrl = jest.spyOn(runtime.services.device, "openUrl").mockResolvedValue();
  await renderPaywall();
  await fireEvent.press(await screen.findByRole("link", { name }));

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});
