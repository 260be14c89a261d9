import fc from "fast-check";
import { createSampleList } from "../createSampleList";

function buildSamples(count) {
  return Array.from({ length: count }, (_, index) => ({ time: index * 10, price: index + 0.5 }));
}

it("has no sample while it is empty", () => {
  const list = createSampleList();

  expect([list.getLastSample(), list.findSampleAt(10)]).toEqual([undefined, undefined]);
});

it("finds the last sample at or before a time", () => {
  const samples = buildSamples(50);
  fc.assert(
    fc.property(fc.integer({ min: -10, max: 510 }), (timeMs) => {
      const expectedSample = samples.findLast(({ time }) => time <= timeMs);
      expect(createSampleList(samples).findSampleAt(timeMs)).toEqual(expectedSample);
    }),
    { seed: 1 },
  );
});

it("does not find a deleted sample", () => {
  const list = createSampleList(buildSamples(5));
  list.deleteSupersededSamples(25);

  expect([19, 20].map((timeMs) => list.findSampleAt(timeMs)?.time)).toEqual([undefined, 20]);
});

it("keeps a sliding window of samples while its arrays are replaced", () => {
  fc.assert(
    fc.property(fc.nat(800), fc.nat(400), (sampleCount, windowSize) => {
      const samples = buildSamples(sampleCount);
      const list = createSampleList();
      for (const sample of samples) {
        list.appendSample(sample);
        list.deleteSupersededSamples(sample.time - windowSize * 10);
      }
      expect(list.getSamples()).toEqual(samples.slice(-windowSize - 1));
    }),
    { seed: 1, numRuns: 30 },
  );
});
