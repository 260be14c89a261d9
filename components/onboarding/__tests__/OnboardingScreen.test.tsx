import { fireEvent, screen } from "@testing-library/react-native";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { renderWithRuntime } from "@/dev/testing/renderWithRuntime";
import { OnboardingScreen } from "../OnboardingScreen";

const PAGE_SIZE = { width: 393, height: 570 };

async function renderAndSwipeTo(offsetX: number) {
  await renderWithRuntime(<OnboardingScreen />, await createTestRuntime());
  const pager = screen.getByTestId("onboarding-pager");
  await fireEvent(pager, "layout", { nativeEvent: { layout: PAGE_SIZE } });
  await fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: offsetX, y: 0 } } });
}

describe("OnboardingScreen", () => {
  it("exposes only the card that was swiped to", async () => {
    await renderAndSwipeTo(PAGE_SIZE.width);

    expect(screen.getByRole("heading")).toHaveTextContent("Know the moment it moves");
  });

  it("offers Get started instead of Skip on the last card", async () => {
    await renderAndSwipeTo(2 * PAGE_SIZE.width);

    expect(screen.getByRole("button")).toHaveAccessibleName("Get started");
  });
});
