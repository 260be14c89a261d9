import { createQuote, NOW_MS } from "@/core/island/__tests__/fixtures";
import { buildSnapshot } from "@/core/widgets/__tests__/fixtures";
import * as widgets from "@/widgets/homeWidgets";
import { WIDGET_DEFINITIONS } from "@/widgets/pluginOptions";
import { createIosWidgetService } from "../createIosWidgetService";

jest.mock("expo-widgets", () => ({
  createWidget: (name) => ({
    name,
    updateTimeline: jest.fn(),
    setConfigurationParameterEnum: jest.fn(),
  }),
}));

const snapshot = buildSnapshot([createQuote()]);
const getWidget = (name) => Object.values(widgets).find((widget) => widget.name === name);

describe("createIosWidgetService", () => {
  it.each(WIDGET_DEFINITIONS)("replaces the timeline of $name, which reloads it", ({ name }) => {
    createIosWidgetService().writeSnapshot(snapshot);
    const [entries] = getWidget(name).updateTimeline.mock.lastCall;
    expect(entries[0]).toEqual({
      date: new Date(NOW_MS),
      props: snapshot.timelines[name][0].props,
    });
  });

  it.each(WIDGET_DEFINITIONS.filter(({ hasSymbolPicker }) => hasSymbolPicker))(
    "fills the symbol picker of $name",
    ({ name }) => {
      createIosWidgetService().writeSnapshot(snapshot);
      expect(getWidget(name).setConfigurationParameterEnum).toHaveBeenLastCalledWith("symbol", [
        { name: "First in watchlist", value: "first" },
        { name: "BTC", subtitle: "Bitcoin", value: "crypto:BTC" },
      ]);
    },
  );
});
