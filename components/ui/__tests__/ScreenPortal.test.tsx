import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { Portal } from "react-native-paper";
import { ScreenPortal } from "../ScreenPortal";

it("hides a layer from VoiceOver while it has a portal open", async () => {
  await render(
    <Portal.Host>
      <ScreenPortal>
        <Text>Sheet</Text>
        <ScreenPortal>
          <Text>Dialog</Text>
        </ScreenPortal>
      </ScreenPortal>
    </Portal.Host>,
  );

  expect(await screen.findByText("Dialog")).toBeVisible();
  expect(screen.getByText("Sheet", { includeHiddenElements: true })).not.toBeVisible();
});
