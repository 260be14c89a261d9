import fc from "fast-check";
import { formatChangePercent, formatChangeValue, getDirection } from "../formatChange";

it.each([
  [11, "+11.00%"],
  [-3.5, "−3.50%"],
  [0, "0.00%"],
  [-0.001, "0.00%"],
  [null, "—"],
])("formats a change of %p as %s", (changePct, expected) => {
  expect(formatChangePercent(changePct, "en-US")).toBe(expected);
});

it("formats the change in value with the digits of the price", () => {
  expect(formatChangeValue(0.00001462, 0.000015, { locale: "en-US" })).toBe("−0.00000038");
});

it("returns the direction that matches the printed sign", () => {
  const directionBySign = { "+": "up", "−": "down", "0": "flat" };
  fc.assert(
    fc.property(fc.double({ min: -0.02, max: 0.02, noNaN: true }), (changePct) => {
      const sign = formatChangePercent(changePct, "en-US")[0];
      expect(getDirection(changePct)).toBe(directionBySign[sign]);
    }),
    { seed: 1 },
  );
});
