import { fireEvent, screen } from "@testing-library/react-native";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { renderWithRuntime } from "@/dev/testing/renderWithRuntime";
import { BreakingNewsSection } from "../BreakingNewsSection";
import { IslandCard } from "../IslandCard";

test("Start without an island ticker says what is missing", async () => {
  const runtime = await createTestRuntime();
  await renderWithRuntime(<IslandCard />, runtime);
  await fireEvent.press(screen.getByRole("button", { name: "Start Island" }));
  expect(runtime.stores.toast.getState().message?.text).toBe("Put a ticker on the island first");
});

test("the card links to the system settings while Live Activities are disabled", async () => {
  const runtime = await createTestRuntime();
  const openSystemSettings = jest.spyOn(runtime.services.device, "openSystemSettings");
  runtime.stores.islandStatus.setState({ areActivitiesEnabled: false });
  await renderWithRuntime(<IslandCard />, runtime);
  await fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test("turning news notifications on asks for permission", async () => {
  const runtime = await createTestRuntime();
  const requestPermission = jest
    .spyOn(runtime.services.push, "requestPermission")
    .mockResolvedValue("denied");
  await renderWithRuntime(<BreakingNewsSection />, runtime);
  await fireEvent.press(screen.getByRole("switch", { name: /Send a notification/ }));
  expect(await screen.findByText("Notifications are off")).toBeTruthy();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});
