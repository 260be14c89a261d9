import { scaleSparkline } from "../scaleSparkline";

describe("scaleSparkline", () => {
  it("includes dayOpen in the scale", () => {
    expect(scaleSparkline([110, 120], 100)).toEqual({ points: [50, 100], baseline: 0 });
  });

  it("centers a flat series", () => {
    expect(scaleSparkline([5, 5], 5)).toEqual({ points: [50, 50], baseline: 50 });
  });

  it("keeps the first and last price when it samples", () => {
    const prices = Array.from({ length: 101 }, (_, index) => index);
    expect(scaleSparkline(prices, null, 3).points).toEqual([0, 50, 100]);
  });

  it("has no points for a single price", () => {
    expect(scaleSparkline([5], 4).points).toEqual([]);
  });
});
