import { expect, type Locator, type Page } from "@playwright/test";
import { getTickerPath } from "@/core/deepLinks";
import type { Preview } from "./preview";

interface Point {
  x: number;
  y: number;
}

type TouchPhase = "touchStart" | "touchMove" | "touchEnd";

/** Opens Ticker Detail and drives its chart with touches. Points are relative to the plot. */
export async function openChart(preview: Preview, tickerId: string, options = {}) {
  await preview.openApp({ path: getTickerPath(tickerId), ...options });
  const getPart = (name: string): Locator => preview.app.getByTestId(`chart-${name}`);
  await expect(getPart("plot")).toBeVisible();
  const session = await preview.page.context().newCDPSession(preview.page);
  const origin = (await getPart("plot").boundingBox()) as Point;

  async function sendTouch(type: TouchPhase, points: Point[] = []) {
    const touchPoints = points.map(({ x, y }, id) => ({ id, x: origin.x + x, y: origin.y + y }));
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }

  /** Moves fingers from `starts` to `ends`. They stay down. */
  async function dragFingers(starts: Point[], ends: Point[], stepCount = 8) {
    const steps = Array.from({ length: stepCount }, (_, step) =>
      starts.map(({ x, y }, finger) => ({
        x: x + ((ends[finger].x - x) * (step + 1)) / stepCount,
        y: y + ((ends[finger].y - y) * (step + 1)) / stepCount,
      })),
    );
    // The first move follows without a round trip, which under load would make a long press.
    await Promise.all([sendTouch("touchStart", starts), sendTouch("touchMove", steps[0])]);
    for (const points of steps.slice(1)) await sendTouch("touchMove", points);
  }

  async function holdCrosshair(x: number) {
    await sendTouch("touchStart", [{ x, y: 100 }]);
    await expect(getPart("crosshair")).toHaveCSS("opacity", "1");
  }

  /** Each candle is two rectangles. */
  async function countCandles() {
    const paths = [getPart("rising"), getPart("falling")].map((path) => path.getAttribute("d"));
    return ((await Promise.all(paths)).join("").split("z").length - 1) / 2;
  }

  return { getPart, sendTouch, dragFingers, holdCrosshair, countCandles };
}

/** Answers every Coinbase candle request with `rows` of [time, low, high, open, close, volume]. */
export function stubCoinbaseCandles(preview: Preview, rows: number[][]) {
  return preview.page.route(/\/products\/.+\/candles/, (route) =>
    route.fulfill({ json: rows, headers: { "access-control-allow-origin": "*" } }),
  );
}

interface Fiber {
  type?: { name?: string };
  child: Fiber | null;
  sibling: Fiber | null;
}

/**
 * Returns a function that counts the React commits in which the chart or a component inside it
 * rendered. Call it before the page loads: it installs the hook that React offers to its DevTools.
 */
export async function observeChartRenders(page: Page) {
  await page.addInitScript(() => {
    function findChart(fiber: Fiber | null): Fiber | null {
      if (!fiber || fiber.type?.name === "CandleChart") return fiber;
      return findChart(fiber.child) ?? findChart(fiber.sibling);
    }
    let previousChild: Fiber | null | undefined;
    const hook = {
      renderCount: 0,
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot(_: number, root: { current: Fiber }) {
        // React keeps the child fiber unless something in the subtree rendered.
        const child = findChart(root.current)?.child;
        if (child !== previousChild) hook.renderCount += 1;
        previousChild = child;
      },
    };
    Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
  return () => page.evaluate<number>("__REACT_DEVTOOLS_GLOBAL_HOOK__.renderCount");
}
