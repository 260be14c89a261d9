function createWordSet(text: string): Set<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Names that headlines use and that cannot be derived from the provider's name. */
export const ALIASES_BY_TICKER_ID: Record<string, string[]> = {
  "crypto:ETH": ["Ether"],
  "crypto:XRP": ["Ripple"],
  "mkt:GOOG": ["Google"],
  "mkt:GOOGL": ["Google"],
  "mkt:META": ["Facebook"],
  "mkt:JPM": ["JPMorgan"],
  "mkt:BRK-A": ["Berkshire"],
  "mkt:BRK-B": ["Berkshire"],
  "mkt:DIS": ["Disney"],
  "mkt:SPY": ["S&P 500"],
  "mkt:CL=F": ["Oil", "Crude"],
  "mkt:BZ=F": ["Oil", "Crude"],
  "mkt:NG=F": ["Natural gas"],
  "mkt:EURUSD=X": ["Euro"],
  "mkt:GBPUSD=X": ["Sterling"],
  "mkt:JPY=X": ["Yen"],
};

/** Phrases that contain a ticker's name but are about something else. */
export const UNRELATED_PHRASES = [
  "Bitcoin Cash",
  "Ethereum Classic",
  "Big Apple",
  "Amazon rainforest",
  "gold medal",
  "gold standard",
  "silver lining",
  "olive oil",
  "palm oil",
];

/** Words that providers append to a name and headlines leave out. */
export const NAME_SUFFIXES = createWordSet(`
  ag co com companies company corp corporation futures global group holding holdings inc
  incorporated limited ltd motor nv platforms plc public sa se systems technologies technology
  wholesale
`);

/** Symbols that headlines use as abbreviations, or in capitals for emphasis. */
export const AMBIGUOUS_SYMBOLS = createWordSet(`
  ALL API APP ARE ATH BIG BUY CAN CEO CFO CPI DEI DOGE ECB EPS ESG ETF FAST FDA FED FOR GDP HAS ICE
  IMF IPO IRS JUST KEY LIVE LNG LOW NEW NEXT NFT NOW NYC ONE OPEN OUT PMI PPI REAL SEC SEE THE TOP
  TRUMP TWO USA USD WELL WTI YOU
`);

/** In a headline these symbols mean the coin, although a listed security has the same one. */
export const COIN_SYMBOLS = createWordSet("BCH BTC ETH LINK LTC SOL SUI XRP");

/** Names that are also ordinary words, which title case would capitalize. */
export const AMBIGUOUS_NAMES = createWordSet(`
  affirm american arm avalanche ball block booking carnival circle compound cosmos dash first flow
  gap general graph immutable maker match near news next optimism progressive render ripple root
  sandbox shell sky snap southern stacks stellar strategy target toast united unity visa zoom
`);

/** After an ambiguous name, these show that it means the company or the coin. */
export const FINANCE_WORDS = createWordSet(`
  ceo corp earnings inc network price profit revenue sales shares stock token
`);
