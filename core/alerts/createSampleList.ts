export interface PriceSample {
  time: number;
  price: number;
}

/** Price samples, oldest first. */
export interface SampleList {
  /** `sample` must not be earlier than the last sample. */
  appendSample(sample: PriceSample): void;
  /** Returns the last sample at or before `timeMs`. */
  findSampleAt(timeMs: number): PriceSample | undefined;
  /** Deletes the samples that precede `findSampleAt(timeMs)`. */
  deleteSupersededSamples(timeMs: number): void;
  getLastSample(): PriceSample | undefined;
  getSamples(): PriceSample[];
  getSampleCount(): number;
}

const SPARE_CAPACITY = 256;

/**
 * Stores the samples in typed arrays, outside the JavaScript heap. V8 lets the heap grow to a
 * multiple of its live data, which would multiply the relay's largest data too.
 */
export function createSampleList(initialSamples: PriceSample[] = []): SampleList {
  let times = Float64Array.from(initialSamples, ({ time }) => time);
  let prices = Float64Array.from(initialSamples, ({ price }) => price);
  // The samples are at the indexes from startIndex up to, but not including, endIndex.
  let startIndex = 0;
  let endIndex = initialSamples.length;

  function getSample(index: number): PriceSample {
    return { time: times[index] as number, price: prices[index] as number };
  }

  /** Returns the index of the last sample at or before `timeMs`, or `startIndex - 1`. */
  function findIndexAt(timeMs: number): number {
    let low = startIndex;
    let high = endIndex;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((times[middle] as number) <= timeMs) low = middle + 1;
      else high = middle;
    }
    return low - 1;
  }

  function copyWithSpareCapacity(values: Float64Array): Float64Array<ArrayBuffer> {
    const copy = new Float64Array(endIndex - startIndex + SPARE_CAPACITY);
    copy.set(values.subarray(startIndex, endIndex));
    return copy;
  }

  return {
    appendSample({ time, price }) {
      if (endIndex === times.length) {
        times = copyWithSpareCapacity(times);
        prices = copyWithSpareCapacity(prices);
        endIndex -= startIndex;
        startIndex = 0;
      }
      times[endIndex] = time;
      prices[endIndex] = price;
      endIndex += 1;
    },

    findSampleAt(timeMs) {
      const index = findIndexAt(timeMs);
      return index < startIndex ? undefined : getSample(index);
    },

    deleteSupersededSamples(timeMs) {
      startIndex = Math.max(startIndex, findIndexAt(timeMs));
    },

    getLastSample: () => (endIndex > startIndex ? getSample(endIndex - 1) : undefined),
    getSamples: () =>
      Array.from({ length: endIndex - startIndex }, (_, offset) => getSample(startIndex + offset)),
    getSampleCount: () => endIndex - startIndex,
  };
}
