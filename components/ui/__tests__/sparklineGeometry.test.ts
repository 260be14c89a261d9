import { getSparklineGeometry } from "../sparklineGeometry";

it("returns null for a single value", () => {
  expect(getSparklineGeometry([1], 1, 60, 30)).toBeNull();
});

it("centers a flat series", () => {
  expect(getSparklineGeometry([5, 5], 5, 60, 30).linePath).toBe("M0,15L58.5,15");
});

it("keeps a baseline below every value inside the area", () => {
  expect(getSparklineGeometry([5, 6], 1, 60, 30).baselineY).toBe(28.5);
});
