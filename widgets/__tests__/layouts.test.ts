import { NOW_MS } from "@/core/island/__tests__/fixtures";
import {
  COMPACT_REGION_SIZE,
  evaluateActivity,
  layOutExpandedIsland,
  layOutRegion,
  MAX_BANNER_SIZE,
  MINIMAL_SIZE,
  SMALL_BANNER_SIZE,
} from "@/dev/layouts/layOutActivity";
import { APPEARANCES, getCurrentProps, LAYOUT_BY_WIDGET } from "@/dev/layouts/layOutWidget";
import { evaluateLayout } from "@/dev/layouts/swiftui/evaluateLayout";
import { layOutTree } from "@/dev/layouts/swiftui/layOutTree";
import {
  findModifier,
  findWidgetUrl,
  flattenNodes,
  isLayoutNode,
} from "@/dev/layouts/swiftui/layoutNode";
import { IslandLayout } from "../islandLayout";
import { WIDGET_DEFINITIONS } from "../pluginOptions";
import { loadExtensionRuntime, RENDERED_VIEWS } from "./extensionRuntime";
import { ACTIVITY_STATES, WIDGET_STATES } from "./layoutStates";

const BUNDLE_TIMEOUT_MS = 180_000;

/** Widget sizes on a 375 by 667 pt screen, less their content margins. */
const SMALLEST_CONTENT_SIZES = {
  systemSmall: { width: 116, height: 116 },
  systemMedium: { width: 289, height: 116 },
  systemLarge: { width: 289, height: 292 },
  accessoryCircular: { width: 68, height: 68 },
  accessoryRectangular: { width: 153, height: 68 },
  accessoryInline: { width: 225, height: 26 },
};

let renderInExtension: ReturnType<typeof loadExtensionRuntime>;

beforeAll(() => {
  renderInExtension = loadExtensionRuntime();
}, BUNDLE_TIMEOUT_MS);

const getTexts = (node) => flattenNodes(node).flatMap(({ props }) => props.text ?? []);
const getViewTypes = (node) => flattenNodes(node).map(({ type }) => type);
const getDimmedTexts = (node) =>
  flattenNodes(node)
    .filter((view) => findModifier(view, "opacity")?.value < 1)
    .flatMap(getTexts);
const flattenBoxes = (box) => [box, ...(box.children ?? []).flatMap(flattenBoxes)];
const getTruncatedTexts = (box) =>
  flattenBoxes(box).flatMap(({ content }) => (content?.isTruncated ? content.text : []));
/** Lists what SwiftUI receives, without the keys and identities that only the extension adds. */
const describeTree = (node) =>
  flattenNodes(node).map(({ type, props: { children, ...props } }) =>
    JSON.parse(JSON.stringify({ type, props })),
  );

describe("the Live Activity", () => {
  const render = (state, isStale = false) =>
    renderInExtension(IslandLayout, ACTIVITY_STATES[state], { isStale });
  const cases = Object.keys(ACTIVITY_STATES).flatMap((state) => [
    { state, isStale: false },
    { state, isStale: true },
  ]);

  describe.each(cases)("in the state $state, with isStale $isStale", ({ state, isStale }) => {
    it("uses only views that the extension draws", () => {
      const regions = Object.values(render(state, isStale)).filter(isLayoutNode);
      expect(RENDERED_VIEWS).toEqual(expect.arrayContaining(regions.flatMap(getViewTypes)));
    });

    it("gives the preview the same tree", () => {
      const describeRegions = (regions) =>
        Object.values(regions).filter(isLayoutNode).map(describeTree);
      const previewRegions = evaluateActivity({ props: ACTIVITY_STATES[state], isStale });
      expect(describeRegions(previewRegions)).toEqual(describeRegions(render(state, isStale)));
    });

    it.each([
      ["compactLeading", COMPACT_REGION_SIZE],
      ["compactTrailing", COMPACT_REGION_SIZE],
      ["minimal", MINIMAL_SIZE],
    ])("fits %s without truncation", (region, size) => {
      const box = layOutRegion(render(state, isStale)[region], size, NOW_MS);
      expect(getTruncatedTexts(box)).toEqual([]);
      expect(box.height).toBeLessThanOrEqual(size.height);
    });

    it("is at most 160 pt high on the Lock Screen and when expanded", () => {
      const regions = render(state, isStale);
      const banner = layOutTree(regions.banner, { ...MAX_BANNER_SIZE, height: 1000 }, NOW_MS);
      expect(banner.height).toBeLessThanOrEqual(160);
      expect(layOutExpandedIsland(regions, NOW_MS).height).toBeLessThanOrEqual(160);
    });

    it("fits the smallest Apple Watch", () => {
      const box = layOutTree(render(state, isStale).bannerSmall, SMALL_BANNER_SIZE, NOW_MS);
      expect(box.height).toBeLessThanOrEqual(SMALL_BANNER_SIZE.height);
    });
  });

  it.each([
    ["priceChange", ["67,413", "+2.41%"]],
    ["price", ["67,413"]],
    ["change", ["+2.41%"]],
  ])("shows the pill mode %s", (pillMode, expected) => {
    const regions = renderInExtension(IslandLayout, { ...ACTIVITY_STATES.live, pillMode }, {});
    expect(getTexts(regions.compactTrailing)).toEqual(expected);
  });

  it.each(["banner", "expandedBottom"])("shows all six prices in %s", (region) => {
    const prices = ["$67,412.80", "0.0₄1462", "231.46", "0.7184", "1,234,568", "0.0₆12"];
    expect(getTexts(render("live")[region])).toEqual(expect.arrayContaining(prices));
  });

  it("dims nothing while prices are fresh", () => {
    expect(getDimmedTexts(render("live").banner)).toEqual([]);
  });

  it("dims the pill and shows the last time when the ticker is stale", () => {
    expect(getDimmedTexts(render("stale").compactTrailing)).toEqual(["67,413", "09:38"]);
  });

  it("dims the pill when iOS applies the stale date", () => {
    expect(getDimmedTexts(render("live", true).compactTrailing)).toEqual(["67,413", "09:41"]);
  });

  it("dims only the stale ticker on the Lock Screen", () => {
    const tickers = ACTIVITY_STATES.live.tickers.with(1, ACTIVITY_STATES.stale.tickers[1]);
    const { banner } = renderInExtension(IslandLayout, { ...ACTIVITY_STATES.live, tickers }, {});
    expect(getDimmedTexts(banner)).toEqual(["SHIB", "0.0₄1462", "09:38"]);
  });

  it("says Closed and does not dim a closed market after the stale date", () => {
    const { compactLeading } = render("closed", true);
    expect(getTexts(compactLeading)).toEqual(["AAPL", "Closed"]);
    expect(getDimmedTexts(compactLeading)).toEqual([]);
  });

  it("labels a delayed ticker on the Lock Screen", () => {
    expect(getTexts(render("live").banner)).toContain("Delayed");
  });

  it.each(["compactLeading", "minimal"])(
    "drains a bar in %s over the 30 s after the price",
    (region) => {
      const bar = flattenNodes(render("live")[region]).find(({ type }) => type === "ProgressView");
      expect(bar.props.timerInterval).toEqual({ lower: NOW_MS - 4000, upper: NOW_MS + 26_000 });
    },
  );

  it("shows the headline during a takeover", () => {
    expect(getTexts(render("takeover").expandedBottom)).toEqual([
      ACTIVITY_STATES.takeover.news.title,
    ]);
  });

  it("returns to the prices when a takeover goes stale", () => {
    expect(getTexts(render("takeover", true).banner)).toContain("Not live · last price 09:41");
  });

  it.each(["compactLeading", "minimal", "expandedBottom", "banner", "bannerSmall"])(
    "opens the featured ticker from %s",
    (region) => {
      expect(findWidgetUrl(render("closed")[region])).toBe("skerry://ticker/mkt%3AAAPL");
    },
  );
});

describe("the widgets", () => {
  function render(
    name,
    widgetFamily,
    state,
    appearance = APPEARANCES.Light,
    evaluate = renderInExtension,
  ) {
    const { snapshot, symbol } = WIDGET_STATES[state];
    const environment = { ...appearance, widgetFamily, configuration: { symbol } };
    return evaluate(LAYOUT_BY_WIDGET[name], getCurrentProps(snapshot, name, NOW_MS), environment);
  }
  const placements = WIDGET_DEFINITIONS.flatMap(({ name, families }) =>
    families.map((family) => ({ name, family })),
  );

  describe.each(placements)("$name as $family", ({ name, family }) => {
    describe.each(Object.keys(WIDGET_STATES))("in the state %s", (state) => {
      it("uses only views that the extension draws, in every appearance", () => {
        const roots = Object.values(APPEARANCES).map((appearance) =>
          render(name, family, state, appearance),
        );
        expect(RENDERED_VIEWS).toEqual(expect.arrayContaining(roots.flatMap(getViewTypes)));
      });

      it("has the container background that StandBy requires", () => {
        expect(findModifier(render(name, family, state), "containerBackground")).toBeDefined();
      });

      it("gives the preview the same tree", () => {
        const previewRoot = render(name, family, state, APPEARANCES.Light, evaluateLayout);
        expect(describeTree(previewRoot)).toEqual(describeTree(render(name, family, state)));
      });

      it("fits the smallest iPhone without truncating a number", () => {
        const size = SMALLEST_CONTENT_SIZES[family];
        const box = layOutTree(render(name, family, state), size, NOW_MS);
        expect(getTruncatedTexts(box).filter((text) => /\d/.test(text))).toEqual([]);
        expect(Math.round(box.width)).toBeLessThanOrEqual(size.width);
        expect(Math.round(box.height)).toBeLessThanOrEqual(size.height);
      });
    });
  });

  describe.each(placements.filter(({ name }) => name !== "NewsWidget"))(
    "$name as $family",
    ({ name, family }) => {
      it("shows the time of the price", () => {
        expect(getTexts(render(name, family, "dimmed")).join()).toContain("09:38");
      });

      it("labels the placeholder's prices as samples", () => {
        expect(getTexts(render(name, family, "placeholder")).join()).toContain("Sample");
      });
    },
  );

  it.each([
    ["TickerWidget", "live", "$67,412.80"],
    ["TickerWidget", "tiny price", "$0.00001462"],
    ["TickerWidget", "closed", "Closed · as of 09:41"],
    ["ChartWidget", "delayed", "Delayed · as of 09:41"],
    ["ChartWidget", "removed symbol", "Not in watchlist"],
    ["TickerWidget", "no price", "No price yet"],
    ["TickerWidget", "empty", "No tickers yet"],
    ["WatchlistWidget", "empty", "No tickers yet"],
    ["NewsWidget", "empty", "No news yet"],
  ])("%s in the state %s shows %s", (name, state, expected) => {
    expect(getTexts(render(name, "systemMedium", state))).toContain(expected);
  });

  it.each(["TickerWidget", "ChartWidget", "WatchlistWidget"])("%s dims an old price", (name) => {
    expect(getDimmedTexts(render(name, "systemMedium", "dimmed"))).toContain("$67,412.80");
  });

  it("opens the picked ticker", () => {
    expect(findWidgetUrl(render("ChartWidget", "systemSmall", "closed"))).toBe(
      "skerry://ticker/mkt%3AAAPL",
    );
  });

  it.each([
    ["WatchlistWidget", "systemMedium", 3, "skerry://ticker/"],
    ["WatchlistWidget", "systemLarge", 6, "skerry://ticker/"],
    ["NewsWidget", "systemMedium", 3, "skerry://article?url="],
  ])("%s as %s has %d rows that link to %s", (name, family, rowCount, prefix) => {
    const urls = flattenNodes(render(name, family, "live")).flatMap(
      ({ props }) => props.destination ?? [],
    );
    expect(urls).toEqual(Array(rowCount).fill(expect.stringContaining(prefix)));
  });
});
