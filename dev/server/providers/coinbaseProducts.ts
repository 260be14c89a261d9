import { buildTickerId, getProviderSymbol } from "@/core/prices/ticker";
import type { MarketSimulation } from "../market/createMarketSimulation";
import type { Instrument } from "../market/instruments";

export function getProductId({ tickerId }: Instrument): string {
  return `${getProviderSymbol(tickerId)}-USD`;
}

export function findProduct(market: MarketSimulation, productId: string): Instrument | undefined {
  const symbol = /^(.+)-USD$/.exec(productId)?.[1];
  return symbol ? market.findInstrument(buildTickerId("crypto", symbol)) : undefined;
}

/** Returns the current price as a decimal string. A pinned price keeps all of its digits. */
export function getPriceText(market: MarketSimulation, { tickerId }: Instrument): string {
  return String(market.getPrice(tickerId));
}
