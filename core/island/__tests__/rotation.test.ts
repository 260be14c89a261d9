import fc from "fast-check";
import { advanceRotation, getRotationIndex, getRotationIntervalMs } from "../rotation";

describe("advanceRotation", () => {
  it("visits every ticker in order and then loops", () => {
    const tickerIdsArbitrary = fc.uniqueArray(fc.string(), { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(tickerIdsArbitrary, (tickerIds) => {
        let position = null;
        const expectedIds = [...tickerIds, ...tickerIds];
        const shownIds = expectedIds.map(() => {
          position = advanceRotation(tickerIds, position);
          return position.tickerId;
        });
        expect(shownIds).toEqual(expectedIds);
      }),
      { seed: 1 },
    );
  });

  it("continues after the shown ticker when the list is reordered", () => {
    expect(advanceRotation(["B", "C", "A"], { tickerId: "B", index: 1 }).tickerId).toBe("C");
  });

  it("continues with the successor of a removed ticker", () => {
    expect(advanceRotation(["A", "C"], { tickerId: "B", index: 1 }).tickerId).toBe("C");
  });

  it("returns to the first ticker when the last one is removed while shown", () => {
    expect(advanceRotation(["A", "B"], { tickerId: "C", index: 2 }).tickerId).toBe("A");
  });

  it("returns null for an empty list", () => {
    expect(advanceRotation([], { tickerId: "A", index: 0 })).toBeNull();
  });
});

describe("getRotationIndex", () => {
  it("follows the shown ticker to its new index", () => {
    expect(getRotationIndex(["C", "A", "B"], { tickerId: "B", index: 1 })).toBe(2);
  });
});

describe("getRotationIntervalMs", () => {
  it.each([
    [2, 3, 3000],
    [6, 5, 5000],
    [1, 3, 10_000],
  ])("for %i tickers at %i s is %i", (tickerCount, rotateSec, expectedMs) => {
    expect(getRotationIntervalMs(tickerCount, rotateSec)).toBe(expectedMs);
  });
});
