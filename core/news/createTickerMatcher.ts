import { getDisplaySymbol } from "../prices/getDisplaySymbol";
import type { Ticker } from "../prices/ticker";
import {
  ALIASES_BY_TICKER_ID,
  AMBIGUOUS_NAMES,
  AMBIGUOUS_SYMBOLS,
  COIN_SYMBOLS,
  FINANCE_WORDS,
  NAME_SUFFIXES,
  UNRELATED_PHRASES,
} from "./tickerVocabulary";

/** Returns the ids of the tickers that `title` mentions, in order of appearance. */
export type TickerMatcher = (title: string) => string[];

type NamedTicker = Pick<Ticker, "id" | "symbol" | "name" | "kind">;

/** An occurrence of a term in a headline. */
interface Mention {
  title: string;
  /** As the headline writes it. */
  firstWord: string;
  /** In lower case. */
  nextWord: string;
}

interface Term {
  /** In lower case. */
  words: string[];
  /** Null for a phrase that only hides a shorter term. */
  tickerId: string | null;
  isMatch(mention: Mention): boolean;
}

const WORD = /\$?[A-Za-z0-9À-ɏ]+(?:&[A-Za-z]+)?/g;
const EXCHANGE_PREFIX = /\b(?:NYSE|NASDAQ|Nasdaq|AMEX|LSE|TSX): ?(?=[A-Z]+\))/g;
const MIN_BARE_SYMBOL_LENGTH = 3;

function splitWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

function createTerm(
  text: string,
  tickerId: string | null,
  isMatch: Term["isMatch"] = () => true,
): Term {
  return { words: splitWords(text.toLowerCase()), tickerId, isMatch };
}

function buildSymbolTerms({ id, symbol, kind }: NamedTicker): Term[] {
  if (kind !== "stock" && kind !== "crypto") return [];
  const baseSymbol = symbol.replace(/[.-].*/, "");
  const cashtag = createTerm(`$${baseSymbol}`, id);
  const isAmbiguous =
    baseSymbol.length < MIN_BARE_SYMBOL_LENGTH ||
    AMBIGUOUS_SYMBOLS.has(baseSymbol) ||
    (kind === "stock" && COIN_SYMBOLS.has(baseSymbol));
  // A numeric symbol, as in Tokyo, would match amounts and years.
  if (/^\d+$/.test(baseSymbol)) return [];
  if (isAmbiguous) return [cashtag];
  // In a headline that is all capitals, every word looks like a symbol.
  const isSymbol = ({ title, firstWord }: Mention): boolean =>
    firstWord === baseSymbol && /[a-z]/.test(title);
  return [cashtag, createTerm(baseSymbol, id, isSymbol)];
}

/** Reduces "The Coca-Cola Company" to "Coca Cola". */
function getShortName(name: string): string {
  const words = splitWords(name.replace(/^The |\.(?=[A-Z]\.)/g, ""));
  while (words.length > 1 && NAME_SUFFIXES.has(words.at(-1)?.toLowerCase() ?? "")) words.pop();
  return words.join(" ");
}

function buildNameTerm(name: string, { id, kind }: NamedTicker): Term {
  const isAmbiguous = AMBIGUOUS_NAMES.has(name.toLowerCase());
  return createTerm(name, id, ({ firstWord, nextWord }) => {
    if (isAmbiguous && !FINANCE_WORDS.has(nextWord)) return false;
    // Headlines write "gold" and "bitcoin" in lower case, but not a company.
    return kind !== "stock" || firstWord !== firstWord.toLowerCase() || /^\d/.test(firstWord);
  });
}

function buildTerms(ticker: NamedTicker): Term[] {
  const names = [...(ALIASES_BY_TICKER_ID[ticker.id] ?? [])];
  const label = getDisplaySymbol(ticker.id);
  if (label !== ticker.symbol) names.push(label);
  // A provider that knows no name repeats the symbol, which has stricter rules.
  if (ticker.name !== ticker.symbol) names.push(getShortName(ticker.name));
  return [...buildSymbolTerms(ticker), ...names.map((name) => buildNameTerm(name, ticker))];
}

function findTickerIds(title: string, termsByFirstWord: Map<string | undefined, Term[]>): string[] {
  const words = splitWords(title.replace(EXCHANGE_PREFIX, "$$"));
  const lowerCaseWords = words.map((word) => word.toLowerCase());
  const tickerIds = new Set<string>();
  let index = 0;
  while (index < words.length) {
    const firstWord = words[index] ?? "";
    const terms = (termsByFirstWord.get(lowerCaseWords[index]) ?? []).filter(
      (term) =>
        term.words.every((word, offset) => word === lowerCaseWords[index + offset]) &&
        term.isMatch({
          title,
          firstWord,
          nextWord: lowerCaseWords[index + term.words.length] ?? "",
        }),
    );
    // Only the longest terms count: "Bitcoin Cash" is not about Bitcoin.
    const wordCount = Math.max(1, ...terms.map((term) => term.words.length));
    for (const term of terms) {
      if (term.tickerId && term.words.length === wordCount) tickerIds.add(term.tickerId);
    }
    index += wordCount;
  }
  return [...tickerIds];
}

/** The matcher examines each distinct title once, in time independent of the number of tickers. */
export function createTickerMatcher(tickers: NamedTicker[]): TickerMatcher {
  const unrelatedTerms = UNRELATED_PHRASES.map((phrase) => createTerm(phrase, null));
  const termsByFirstWord = new Map<string | undefined, Term[]>();
  for (const term of [...tickers.flatMap(buildTerms), ...unrelatedTerms]) {
    termsByFirstWord.set(term.words[0], [...(termsByFirstWord.get(term.words[0]) ?? []), term]);
  }

  const tickerIdsByTitle = new Map<string, string[]>();
  return (title) => {
    const tickerIds = tickerIdsByTitle.get(title) ?? findTickerIds(title, termsByFirstWord);
    tickerIdsByTitle.set(title, tickerIds);
    return tickerIds;
  };
}
