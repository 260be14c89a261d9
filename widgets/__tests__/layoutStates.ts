import { buildProps, createQuote, NOW_MS } from "@/core/island/__tests__/fixtures";
import { buildSnapshot, createHeadline } from "@/core/widgets/__tests__/fixtures";

const LONG_HEADLINE = "Central bank holds rates and signals one cut before summer ".repeat(4);

const quotes = [
  createQuote(),
  createQuote({
    tickerId: "crypto:SHIB",
    name: "Shiba Inu",
    price: 0.00001462,
    precision: 8,
    changePct: -12.5,
  }),
  createQuote({ tickerId: "mkt:AAPL", name: "Apple Inc.", price: 231.46, isMarketClosed: true }),
  createQuote({
    tickerId: "mkt:VOD.L",
    price: 0.7184,
    precision: 4,
    currency: "GBP",
    delayMin: 15,
  }),
  createQuote({
    tickerId: "mkt:BAJAJ-AUTO.NS",
    name: "Bajaj Auto Limited ".repeat(3),
    price: 1_234_567.89,
  }),
  createQuote({ tickerId: "crypto:MOG", price: 0.00000012, precision: 8, changePct: 1234.5 }),
];
const staleQuotes = quotes.map((quote) => ({ ...quote, stale: true, updatedAt: NOW_MS - 180_000 }));
const news = { title: LONG_HEADLINE, source: "Market Wire", link: "https://wire.example/rates" };
const getNoQuote = () => undefined;

export const ACTIVITY_STATES = {
  live: buildProps(quotes),
  "tiny price": buildProps(quotes, { rotationIndex: 1, pillMode: "price" }),
  closed: buildProps(quotes, { rotationIndex: 2 }),
  delayed: buildProps(quotes, { rotationIndex: 3 }),
  "long symbol and price": buildProps(quotes, { rotationIndex: 4, pillMode: "price" }),
  "large change": buildProps(quotes, { rotationIndex: 5, pillMode: "change" }),
  "wide symbol": buildProps([createQuote({ tickerId: "mkt:MXNMWK=X" })]),
  stale: buildProps(staleQuotes),
  "one ticker": buildProps([createQuote()]),
  "no price": buildProps(quotes, { getQuote: getNoQuote }),
  takeover: buildProps(quotes, { news }),
};

const headlines = [LONG_HEADLINE, "Chip suppliers raise forecasts", "Oil slips"].map(
  createHeadline,
);
const snapshot = buildSnapshot(quotes, { headlines });

export const WIDGET_STATES = {
  live: { snapshot, symbol: "first" },
  "tiny price": { snapshot, symbol: "crypto:SHIB" },
  closed: { snapshot, symbol: "mkt:AAPL" },
  delayed: { snapshot, symbol: "mkt:VOD.L" },
  "long symbol and price": { snapshot, symbol: "mkt:BAJAJ-AUTO.NS" },
  "removed symbol": { snapshot, symbol: "mkt:TSLA" },
  dimmed: { snapshot: buildSnapshot(staleQuotes, { headlines }), symbol: "first" },
  "no price": { snapshot: buildSnapshot(quotes, { getQuote: getNoQuote }), symbol: "first" },
  empty: { snapshot: buildSnapshot([]), symbol: "first" },
  placeholder: { snapshot: null, symbol: null },
};
