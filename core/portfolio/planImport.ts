import { getProviderSymbol, getSourceId, isTickerIdOfSource, type Ticker } from "../prices/ticker";
import { convertToMajorUnit, UNIT_NAMES_BY_CURRENCY } from "./csv/costUnit";
import { type ImportError, type ImportQuestion, Rejection } from "./csv/importIssue";
import type { HoldingRow } from "./csv/readRow";
import { countLots, getFieldError, type Holding, type LotFields } from "./holding";
import { type MatchContext, matchTickerId } from "./matchTickers";
import type { ParsedHoldings } from "./parseHoldingsCsv";
import { removeHeldLots } from "./removeHeldLots";

export interface Addition {
  ticker: Ticker;
  lots: LotFields[];
}

export interface ImportPlan {
  additions: Addition[];
  /** The number of rows that the portfolio already has. */
  duplicateCount: number;
  errors: ImportError[];
  questions: ImportQuestion[];
}

export interface PlanContext extends MatchContext {
  holdings: Holding[];
  today: string;
}

/** A row that states its type and currency, as an export does, outlives the ticker's delisting. */
function findTicker(tickerId: string, row: HoldingRow, context: PlanContext): Ticker | Rejection {
  const listedTicker = context.tickersById.get(tickerId);
  if (listedTicker) return listedTicker;
  const source = getSourceId(tickerId);
  const [currency, ...otherCurrencies] = row.currencies ?? [];
  const isDescribed = currency && otherCurrencies.length === 0;
  if (row.kind && isDescribed && isTickerIdOfSource(tickerId, source)) {
    const symbol = getProviderSymbol(tickerId);
    return { id: tickerId, symbol, name: symbol, kind: row.kind, currency, source };
  }
  return new Rejection(
    source === "crypto"
      ? `Coinbase does not list ${row.symbol}`
      : `No price was found for ${row.symbol}. Spell it as Search shows it`,
  );
}

function resolveCost(
  row: HoldingRow,
  { id, symbol, currency, kind }: Ticker,
  { answers }: PlanContext,
): { cost: string | Rejection; question?: ImportQuestion } {
  if (row.currencies && currency && !row.currencies.includes(currency)) {
    const message = `Cost is in ${row.currencies[0]}, but ${symbol} is priced in ${currency}`;
    return { cost: new Rejection(message) };
  }
  const names = UNIT_NAMES_BY_CURRENCY[currency ?? ""];
  if (row.currencies || !names || kind !== "stock" || row.costPerUnit === "0") {
    return { cost: row.costPerUnit };
  }
  const question: ImportQuestion = {
    id: `unit:${id}`,
    kind: "unit",
    prompt: `${symbol} on line ${row.line}`,
    options: [
      { value: "minor", label: `${row.costPerUnit} ${names.minor}` },
      { value: "major", label: `${row.costPerUnit} ${names.major}` },
    ],
  };
  const answer = answers[question.id];
  if (!answer) {
    const message = `The cost of ${symbol} could be in ${names.minor} or ${names.major}`;
    return { cost: new Rejection(message, question.id), question };
  }
  const cost = convertToMajorUnit(row.costPerUnit, answer === "minor" ? 2 : 0);
  const costError = getFieldError("costPerUnit", cost);
  return { cost: costError ? new Rejection(costError) : cost, question };
}

/** Works out what importing `parsed` would add, without changing anything. */
export function planImport(parsed: ParsedHoldings, context: PlanContext): ImportPlan {
  const questionsById = new Map(parsed.questions.map((question) => [question.id, question]));
  const additionsById = new Map<string, Addition>();
  const errors = [...parsed.errors];

  function addQuestion(question: ImportQuestion | undefined): void {
    if (question && !questionsById.has(question.id)) questionsById.set(question.id, question);
  }

  function addRow(row: HoldingRow): Rejection | undefined {
    const { quantity, purchaseDate, note } = row;
    if (purchaseDate && purchaseDate > context.today) {
      return new Rejection(`Date ${purchaseDate} is in the future`);
    }
    const { tickerId, question: sourceQuestion } = matchTickerId(row, context);
    addQuestion(sourceQuestion);
    if (tickerId instanceof Rejection) return tickerId;
    const ticker = findTicker(tickerId, row, context);
    if (ticker instanceof Rejection) return ticker;
    const { cost, question: unitQuestion } = resolveCost(row, ticker, context);
    addQuestion(unitQuestion);
    if (cost instanceof Rejection) return cost;

    const addition = additionsById.get(tickerId) ?? { ticker, lots: [] };
    addition.lots.push({ quantity, costPerUnit: cost, purchaseDate, note });
    additionsById.set(tickerId, addition);
    return undefined;
  }

  for (const row of parsed.rows) {
    const rejection = addRow(row);
    if (rejection) errors.push({ line: row.line, ...rejection });
  }

  const heldLotsById = new Map(context.holdings.map(({ ticker, lots }) => [ticker.id, lots]));
  const candidates = [...additionsById.values()];
  const additions = candidates
    .map(({ ticker, lots }) => ({
      ticker,
      lots: removeHeldLots(lots, heldLotsById.get(ticker.id) ?? []),
    }))
    .filter(({ lots }) => lots.length > 0);
  return {
    additions,
    duplicateCount: countLots(candidates) - countLots(additions),
    errors: errors.sort((a, b) => a.line - b.line),
    questions: [...questionsById.values()],
  };
}
