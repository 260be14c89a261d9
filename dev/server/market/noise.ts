import { DAY_MS, SECOND_MS } from "@/core/time/clock";

// Each octave is three times as long as the one before: from 3 s to 18 days.
const OCTAVES = Array.from({ length: 13 }, (_, index) => {
  const periodMs = SECOND_MS * 3 ** (index + 1);
  // An exponent above a random walk's 0.5 makes moves trend.
  return { periodMs, amplitude: Math.min((periodMs / DAY_MS) ** 0.55, 2.5) };
});

export function hashText(text: string, seed: number): number {
  return [...text].reduce((hash, character) => Math.imul(hash, 31) + character.charCodeAt(0), seed);
}

/** Returns a repeatable number in [0, 1) for two integers. */
export function getRandomFraction(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(index, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a continuous, bounded function of `timeMs` that changes by about 1 in a day. */
export function getNoise(seed: number, timeMs: number): number {
  return OCTAVES.reduce((sum, { periodMs, amplitude }, octave) => {
    const octaveSeed = seed + octave * 7919;
    const position = timeMs / periodMs + getRandomFraction(octaveSeed, 0);
    const index = Math.floor(position);
    const from = getRandomFraction(octaveSeed, index);
    const to = getRandomFraction(octaveSeed, index + 1);
    return sum + amplitude * (2 * (from + (to - from) * (position - index)) - 1);
  }, 0);
}
