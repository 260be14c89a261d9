import { getProviderSymbol, getSourceId, type Ticker } from "@/core/prices/ticker";
import { INSTRUMENTS } from "@/dev/server/market/instruments";

/** Returns the ticker of an instrument in the simulated market. */
export function getSampleTicker(tickerId: string): Ticker {
  const instrument = INSTRUMENTS.find((candidate) => candidate.tickerId === tickerId);
  if (!instrument) throw new Error(`the simulated market has no tickerId ${tickerId}`);
  return {
    id: tickerId,
    symbol: getProviderSymbol(tickerId),
    name: instrument.name,
    kind: instrument.kind,
    // GBp, the code for pence, becomes GBP.
    currency: instrument.currency.toUpperCase(),
    source: getSourceId(tickerId),
  };
}
