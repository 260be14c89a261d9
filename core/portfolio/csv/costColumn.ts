import type { Column, ColumnIndexes } from "./columns";
import { type ImportAnswers, type ImportQuestion, quoteCell, Rejection } from "./importIssue";

export interface CostColumn {
  index: number;
  /** The cell has the cost of the whole lot. */
  isTotal: boolean;
}

const QUESTION_ID = "costColumn";
const NO_COST_OPTION = { value: "none", label: "None, that is today's price" };

/** A statement of positions lists today's price, where a list of trades has the price paid. */
function canPriceBeCurrent(indexes: ColumnIndexes): boolean {
  const hasColumn = (column: Column): boolean => indexes[column].length > 0;
  if (!hasColumn("price") || hasColumn("currentPrice")) return false;
  if (hasColumn("marketValue")) return true;
  return !hasColumn("date") && (hasColumn("value") || hasColumn("totalCost"));
}

/** Returns each way in which the headers allow the cost to be read. */
function listCandidates(indexes: ColumnIndexes): CostColumn[] {
  const { unitCost, totalCost, cost, costBasis, price, marketValue, value } = indexes;
  const perUnit = (index: number): CostColumn => ({ index, isTotal: false });
  const inTotal = (index: number): CostColumn => ({ index, isTotal: true });
  if (unitCost.length > 0) return unitCost.map(perUnit);
  if (totalCost.length > 0 && cost.length > 0) return cost.map(perUnit);
  // Beside the value of a position, "Cost" is often the total that it is compared with.
  const totalCandidates = [
    ...costBasis,
    ...(marketValue.length + value.length > 0 ? cost : []),
    ...(price.length === 0 || canPriceBeCurrent(indexes) ? totalCost : []),
  ];
  return [...[...cost, ...costBasis, ...price].map(perUnit), ...totalCandidates.map(inTotal)];
}

function buildOption(column: CostColumn, headers: string[]): ImportQuestion["options"][number] {
  const name = `${quoteCell(headers[column.index] ?? "")} (column ${column.index + 1})`;
  return column.isTotal
    ? { value: `total:${column.index}`, label: `${name} in total` }
    : { value: String(column.index), label: `${name} per unit` };
}

/** Selects the column that has what was paid, and asks where the headers leave it open. */
export function selectCostColumn(
  headers: string[],
  indexes: ColumnIndexes,
  answers: ImportAnswers,
): { costColumn: CostColumn | Rejection; question?: ImportQuestion } {
  const candidates = listCandidates(indexes);
  const soleCandidate = candidates.length === 1 ? candidates[0] : undefined;
  const isSettled = indexes.unitCost.length > 0 || indexes.cost.length > 0;
  if (soleCandidate && (isSettled || !canPriceBeCurrent(indexes))) {
    return { costColumn: soleCandidate };
  }

  const options = candidates.map((candidate) => buildOption(candidate, headers));
  const question: ImportQuestion = {
    id: QUESTION_ID,
    kind: "format",
    prompt: "Which column has what you paid?",
    options: soleCandidate ? [...options, NO_COST_OPTION] : options,
  };
  const answer = answers[QUESTION_ID];
  const costColumn = candidates[options.findIndex(({ value }) => value === answer)];
  if (costColumn) return { costColumn, question };
  if (answer === NO_COST_OPTION.value) {
    const message = "The file doesn't say what you paid. Add a “Cost per share” column.";
    return { costColumn: new Rejection(message), question };
  }
  const labels = options.map(({ label }) => label).join(" or ");
  const meaning = soleCandidate ? `${labels} could be today's price` : `it could be ${labels}`;
  return { costColumn: new Rejection(`The cost is ambiguous: ${meaning}`, QUESTION_ID), question };
}
