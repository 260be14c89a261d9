const FIRST_ISLAND_GENERATION = 15;
const LAST_KNOWN_GENERATION = 18;

/** iPhone 16e and iPhone 17e. */
const MODELS_WITH_NOTCH = ["iPhone17,5", "iPhone18,5"];

/** The portrait safe area starts at least this far down on phones with the island. */
const MIN_ISLAND_TOP_INSET = 51;

/** iOS has no API for this: known models are looked up, and others are judged by `topInset`. */
export function hasDynamicIsland(modelId: string | null, topInset: number): boolean {
  const match = modelId?.match(/^iPhone(\d+),\d+$/);
  if (!match || Number(match[1]) > LAST_KNOWN_GENERATION) return topInset >= MIN_ISLAND_TOP_INSET;
  return Number(match[1]) >= FIRST_ISLAND_GENERATION && !MODELS_WITH_NOTCH.includes(match[0]);
}
