import type { TickerKind } from "@/core/prices/ticker";

/** A simulated ticker. This file has no Node imports, so the browser can use it too. */
export interface Instrument {
  tickerId: string;
  name: string;
  kind: TickerKind;
  /** The level around which the price moves, in major units. */
  basePrice: number;
  /** Fraction digits, in major units. */
  precision: number;
  /** Roughly the size of a day's random move. */
  volatilityPct: number;
  /** The steady gain or loss in the hours before the simulation starts. */
  trendPct: number;
  /** The provider's currency code. GBp means that the provider quotes pence. */
  currency: string;
  /** Yahoo's exchange code. */
  exchange?: string;
  isFund?: boolean;
  isClosedByDefault?: boolean;
}

type Row = [symbol: string, name: string, basePrice: number, Partial<Instrument>?];

function buildInstruments(
  kind: TickerKind,
  defaults: Partial<Instrument>,
  rows: Row[],
): Instrument[] {
  return rows.map(([symbol, name, basePrice, overrides]) => ({
    tickerId: `${kind === "crypto" ? "crypto" : "mkt"}:${symbol}`,
    name,
    kind,
    basePrice,
    precision: 2,
    volatilityPct: 1.2,
    trendPct: 0,
    currency: "USD",
    ...defaults,
    ...overrides,
  }));
}

const GOLD_MOVEMENT = { volatilityPct: 0.6, trendPct: 1.2 };
const INDEX_MOVEMENT = { volatilityPct: 0.6, trendPct: 1.1 };

const COINS = buildInstruments("crypto", { volatilityPct: 2.2 }, [
  ["BTC", "Bitcoin", 84_400, { volatilityPct: 1.4, trendPct: 2.6 }],
  ["ETH", "Ethereum", 3_120, { volatilityPct: 1.4, trendPct: -2.2 }],
  ["SOL", "Solana", 148, { trendPct: 3 }],
  ["XRP", "XRP", 2.14, { precision: 4 }],
  ["ADA", "Cardano", 0.68, { precision: 4 }],
  ["DOGE", "Dogecoin", 0.172, { precision: 5 }],
  ["AVAX", "Avalanche", 24.6],
  ["LINK", "Chainlink", 15.8, { precision: 3 }],
  ["DOT", "Polkadot", 4.35, { precision: 3 }],
  ["LTC", "Litecoin", 92],
  ["BCH", "Bitcoin Cash", 486],
  ["SHIB", "Shiba Inu", 0.00001462, { precision: 8, volatilityPct: 1.8, trendPct: -3.4 }],
  ["PAXG", "PAX Gold", 4_190, GOLD_MOVEMENT],
  ["1INCH", "1inch", 0.245, { precision: 4 }],
]);

const STOCKS = buildInstruments("stock", { exchange: "NMS" }, [
  ["AAPL", "Apple Inc.", 338, { volatilityPct: 0.9, trendPct: 1.6 }],
  ["NVDA", "NVIDIA Corporation", 212, { volatilityPct: 1.2, trendPct: 2.8 }],
  ["MSFT", "Microsoft Corporation", 524, { trendPct: 1.2 }],
  ["TSLA", "Tesla, Inc.", 418, { volatilityPct: 2.2, trendPct: -3.2 }],
  ["AMZN", "Amazon.com, Inc.", 246],
  ["GOOGL", "Alphabet Inc.", 305],
  ["META", "Meta Platforms, Inc.", 672],
  ["COIN", "Coinbase Global, Inc.", 268, { volatilityPct: 2.2, trendPct: 3.5 }],
  ["JPM", "JPMorgan Chase & Co.", 312, { exchange: "NYQ" }],
  ["BRK-B", "Berkshire Hathaway Inc.", 503, { exchange: "NYQ", volatilityPct: 1 }],
  ["LTC", "LTC Properties, Inc.", 35.4, { exchange: "NYQ" }],
  ["SPY", "SPDR S&P 500 ETF Trust", 689, { exchange: "PCX", isFund: true, ...INDEX_MOVEMENT }],
  ["GLD", "SPDR Gold Shares", 386, { exchange: "PCX", isFund: true, ...GOLD_MOVEMENT }],
  ["BTC", "Grayscale Bitcoin Mini Trust ETF", 37.4, { exchange: "PCX", isFund: true }],
  [
    "GRID",
    "First Trust NASDAQ Clean Edge Smart Grid Infrastructure Index Fund",
    154,
    { exchange: "NGM", isFund: true },
  ],
  [
    "VOD.L",
    "Vodafone Group",
    0.9642,
    { exchange: "LSE", currency: "GBp", precision: 4, trendPct: -2.8, isClosedByDefault: true },
  ],
  ["SAP.DE", "SAP SE", 214, { exchange: "GER", currency: "EUR" }],
  ["7203.T", "Toyota Motor Corporation", 3_140, { exchange: "JPX", currency: "JPY", precision: 1 }],
]);

const INDICES = buildInstruments("index", INDEX_MOVEMENT, [
  ["^GSPC", "S&P 500", 6_910, { exchange: "SNP" }],
  ["^IXIC", "NASDAQ Composite", 23_480, { exchange: "NIM" }],
  ["^DJI", "Dow Jones Industrial Average", 48_200, { exchange: "DJI" }],
  ["^GDAXI", "DAX Performance Index", 24_300, { exchange: "GER", currency: "EUR" }],
]);

const COMMODITIES = buildInstruments("commodity", { exchange: "CMX" }, [
  ["GC=F", "Gold Futures", 4_205, GOLD_MOVEMENT],
  ["SI=F", "Silver Futures", 58.3, { precision: 3 }],
  ["CL=F", "Crude Oil Futures", 63.7, { exchange: "NYM" }],
]);

const CURRENCIES = buildInstruments(
  "currency",
  { exchange: "CCY", precision: 4, volatilityPct: 0.5, trendPct: 0.3 },
  [
    ["EURUSD=X", "EUR/USD", 1.164],
    ["GBPUSD=X", "GBP/USD", 1.332],
    ["JPY=X", "USD/JPY", 154.2, { currency: "JPY", precision: 3 }],
  ],
);

export const INSTRUMENTS = [...COINS, ...STOCKS, ...INDICES, ...COMMODITIES, ...CURRENCIES];

/** Returns `count` tickers for benchmarks: crypto:SYN0, mkt:SYN1, crypto:SYN2 and so on. */
export function buildSyntheticInstruments(count: number): Instrument[] {
  return Array.from({ length: count }).flatMap((_, index) => {
    const row: Row = [`SYN${index}`, `Synthetic ${index}`, 100 + index];
    return index % 2 === 0
      ? buildInstruments("crypto", {}, [row])
      : buildInstruments("stock", { exchange: "NMS" }, [row]);
  });
}
