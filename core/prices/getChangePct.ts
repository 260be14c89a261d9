export function getChangePct(price: number, referencePrice: number): number {
  return ((price - referencePrice) / referencePrice) * 100;
}
