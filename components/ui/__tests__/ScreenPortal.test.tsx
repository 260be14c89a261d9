import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderWithRuntime } from "@/dev/testing/renderWithRuntime";
import { ScreenPortal } from "../ScreenPortal";

it("hides a layer from VoiceOver while it has a portal open", async () => {
  await renderWithRuntime(
    <ScreenPortal>
      <Text>Sheet</Text>
      <ScreenPortal>
        <Text>Dialog</Text>
      </ScreenPortal>
    </ScreenPortal>,
  );

  expect(await screen.findByText("Dialog")).toBeVisible();
  expect(screen.getByText("Sheet", { includeHiddenElements: true })).not.toBeVisible();
});
