import { fireEvent, screen } from "@testing-library/react-native";
import { StartupGate } from "@/components/shell/StartupGate";
import { WriteErrorBanner } from "@/components/shell/WriteErrorBanner";
import { AppText } from "@/components/ui/AppText";
import { createTestPhone, createTestRuntime } from "@/dev/testing/createTestRuntime";
import { renderWithRuntime } from "@/dev/testing/renderWithRuntime";
import { startApp } from "@/stores/startApp";

let subscription;

afterEach(() => subscription?.unsubscribe());

async function launchWithWatchlistEntry(text) {
  const phone = createTestPhone();
  await phone.appStorage.setItem("watchlist", text);
  const files = { shareFile: jest.fn(async () => {}) };
  const runtime = await createTestRuntime({ files }, phone);
  subscription = startApp(runtime);
  await renderWithRuntime(
    <StartupGate>
      <AppText>Started</AppText>
    </StartupGate>,
    runtime,
  );
  return files;
}

it("asks for an update when a newer version saved the data", async () => {
  await launchWithWatchlistEntry('{"version":99,"state":{}}');

  expect(await screen.findByText("Skerry needs an update")).toBeOnTheScreen();
});

it("exports unreadable data unchanged", async () => {
  const files = await launchWithWatchlistEntry('{"vers');
  await fireEvent.press(await screen.findByText("Export a copy"));

  expect(JSON.parse(files.shareFile.mock.calls[0][0].text)).toEqual({ watchlist: '{"vers' });
});

it("starts after the user confirms the deletion of unreadable data", async () => {
  await launchWithWatchlistEntry('{"vers');
  await fireEvent.press(await screen.findByText("Start again"));
  await fireEvent.press(await screen.findByText("Delete and start again"));

  expect(await screen.findByText("Started")).toBeOnTheScreen();
});

it("tells the user when a change could not be saved", async () => {
  const runtime = await createTestRuntime();
  runtime.phone.state.setState({ isStorageFull: true });
  runtime.stores.preferences.toggleChangeDisplay();
  await runtime.persistence.flushWrites();
  await renderWithRuntime(<WriteErrorBanner />, runtime);

  expect(screen.getByText(/changes aren't saved/)).toBeOnTheScreen();
});
