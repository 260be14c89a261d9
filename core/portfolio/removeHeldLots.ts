import { getLotKey, type Lot, type LotFields } from "./holding";

/**
 * Returns the `candidates` that are not among `heldLots`. A held lot cancels one candidate only,
 * so two identical purchases stay two.
 */
export function removeHeldLots(candidates: LotFields[], heldLots: Lot[]): LotFields[] {
  if (heldLots.length === 0) return candidates;
  const heldCountByKey = new Map<string, number>();
  for (const lot of heldLots) {
    for (const key of new Set([getLotKey(lot), ...(lot.keysBeforeSplits ?? [])])) {
      heldCountByKey.set(key, (heldCountByKey.get(key) ?? 0) + 1);
    }
  }
  return candidates.filter((candidate) => {
    const key = getLotKey(candidate);
    const heldCount = heldCountByKey.get(key) ?? 0;
    if (heldCount > 0) heldCountByKey.set(key, heldCount - 1);
    return heldCount === 0;
  });
}
