import { expect, type Locator } from "@playwright/test";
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
