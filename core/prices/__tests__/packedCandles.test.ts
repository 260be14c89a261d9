import fc from "fast-check";
import { packCandles, unpackCandles } from "../packedCandles";

test("unpacking restores the candles", () => {
  const price = fc.double({ min: 0, noNaN: true });
  const time = fc.maxSafeNat();
  const candle = fc.record({ time, open: price, high: price, low: price, close: price });
  fc.assert(
    fc.property(fc.array(candle), (candles) => {
      expect(unpackCandles(packCandles(candles))).toEqual(candles);
    }),
    { seed: 1 },
  );
});
