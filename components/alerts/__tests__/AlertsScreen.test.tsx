import { fireEvent, screen } from "@testing-library/react-native";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { renderWithRuntime } from "@/dev/testing/renderWithRuntime";
import type { NotificationPermission } from "@/services/pushService";
import { AlertsScreen } from "../AlertsScreen";

const RULE_TITLE = "BTC ±3% in 15 min";

async function renderScreenWithRule(permission: NotificationPermission = "granted") {
  const runtime = await createTestRuntime();
  const { watchlist, alertRules, notifications } = runtime.stores;
  watchlist.addTicker(getSampleTicker("crypto:BTC"), 0);
  watchlist.addTicker(getSampleTicker("crypto:ETH"), 0);
  alertRules.saveRule("first", { tickerId: "crypto:BTC", thresholdPct: 3, windowMin: 15 });
  notifications.setPermission(permission);
  await renderWithRuntime(<AlertsScreen />, runtime);
  return runtime;
}

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole("button", { name }));

async function createEthRule() {
  await pressButton("New alert");
  await fireEvent.press(screen.getByRole("checkbox", { name: "ETH" }));
  await pressButton("Save alert");
}

describe("AlertsScreen", () => {
  it("leads to Search while the watchlist is empty", async () => {
    await renderWithRuntime(<AlertsScreen />, await createTestRuntime());

    expect(screen.getByRole("button", { name: "Find a ticker" })).toBeOnTheScreen();
  });

  it("turns a rule off", async () => {
    const { stores } = await renderScreenWithRule();

    await fireEvent.press(screen.getByRole("switch", { name: RULE_TITLE }));

    expect(stores.alertRules.getState().rules).toMatchObject([{ enabled: false }]);
  });

  it("edits a rule", async () => {
    await renderScreenWithRule();

    await fireEvent.press(screen.getByText(RULE_TITLE));
    await fireEvent.changeText(screen.getByLabelText("Within"), "60");
    await pressButton("Save alert");

    expect(screen.getByRole("switch")).toHaveAccessibleName("BTC ±3% in 60 min");
  });

  it("deletes a rule after a confirmation", async () => {
    await renderScreenWithRule();

    await fireEvent.press(screen.getByText(RULE_TITLE));
    await pressButton("Delete");
    await pressButton("Delete alert");

    expect(screen.getByText("No alerts yet")).toBeOnTheScreen();
  });

  it("shows an error and saves nothing when the threshold is out of range", async () => {
    const { stores } = await renderScreenWithRule();

    await pressButton("New alert");
    await fireEvent.changeText(screen.getByLabelText("Moves by"), "75");
    await pressButton("Save alert");

    expect(screen.getByText("Choose between 0.5 and 50 percent")).toBeOnTheScreen();
    expect(stores.alertRules.getState().rules).toHaveLength(1);
  });

  it("keeps the form open on a duplicate", async () => {
    await renderScreenWithRule();

    await pressButton("New alert");
    await pressButton("Save alert");

    expect(screen.getByText("You already have this alert.")).toBeOnTheScreen();
  });

  it("asks before discarding typed text", async () => {
    await renderScreenWithRule();

    await pressButton("New alert");
    await fireEvent.changeText(screen.getByLabelText("Moves by"), "7");
    await pressButton("Close");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  it("saves and marks rules while permission is denied", async () => {
    await renderScreenWithRule("denied");

    await createEthRule();

    expect(screen.getAllByText("Notifications off")).toHaveLength(2);
  });

  it("opens system settings from the banner while permission is denied", async () => {
    const { services } = await renderScreenWithRule("denied");

    await pressButton(/Notifications are off/);

    expect(services.device.handoff.getState().description).toBe("Opened Settings");
  });

  it("asks for permission on saving if the prompt has not been answered", async () => {
    const { services } = await renderScreenWithRule("undetermined");
    const requestPermission = jest.spyOn(services.push, "requestPermission");

    await createEthRule();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
