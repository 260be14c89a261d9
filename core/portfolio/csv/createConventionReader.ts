import { type ImportAnswers, type ImportQuestion, quoteCell, Rejection } from "./importIssue";

/** The value of a cell under each convention, such as "day first", that can read it. */
export type Readings = Partial<Record<string, string>>;

interface ConventionReaderOptions {
  questionId: string;
  /** Every cell of the file that follows the convention. */
  cells: string[];
  getReadings: (cell: string) => Readings;
  formatValue: (value: string) => string;
  answers: ImportAnswers;
  /** Applies if the cells are consistent with it and with another convention. */
  defaultConvention?: string;
}

export interface ConventionReader {
  /** Present if the cells do not settle the convention, whether or not it is answered. */
  question?: ImportQuestion;
  /** Returns null if no convention can read `cell`. */
  readCell(cell: string): string | Rejection | null;
}

/** Returns the conventions that can read every readable cell. */
function findCommonConventions(allReadings: Readings[]): string[] {
  const readableCells = allReadings.filter((readings) => Object.keys(readings).length > 0);
  return Object.keys(readableCells[0] ?? {}).filter((convention) =>
    readableCells.every((readings) => readings[convention] !== undefined),
  );
}

/**
 * Reads cells whose meaning depends on a convention. The file's other cells can settle it: 15/08
 * shows that 01/02 is day first. Where they do not, the reader asks.
 */
export function createConventionReader(options: ConventionReaderOptions): ConventionReader {
  const { questionId, cells, getReadings, formatValue, answers, defaultConvention } = options;
  const readingsByCell = new Map([...new Set(cells)].map((cell) => [cell, getReadings(cell)]));
  const common = findCommonConventions([...readingsByCell.values()]);
  const candidates =
    defaultConvention && common.includes(defaultConvention) ? [defaultConvention] : common;

  /** Returns one option for each distinct value that `cell` can have. */
  function getOptions(cell: string): { convention: string; value: string }[] {
    return Object.entries(readingsByCell.get(cell) ?? {})
      .filter(([convention]) => candidates.length === 0 || candidates.includes(convention))
      .flatMap(([convention, value]) => (value === undefined ? [] : { convention, value }))
      .filter(({ value }, index, all) => all.findIndex((other) => other.value === value) === index);
  }

  const ambiguousCell = [...readingsByCell.keys()].find((cell) => getOptions(cell).length > 1);

  return {
    question:
      ambiguousCell === undefined
        ? undefined
        : {
            id: questionId,
            kind: "format",
            prompt: `What does ${quoteCell(ambiguousCell)} mean?`,
            options: getOptions(ambiguousCell).map(({ convention, value }) => ({
              value: convention,
              label: formatValue(value),
            })),
          },

    readCell(cell) {
      const cellOptions = getOptions(cell);
      if (cellOptions.length <= 1) return cellOptions[0]?.value ?? null;
      const answer = answers[questionId];
      const answeredValue = answer && readingsByCell.get(cell)?.[answer];
      if (answeredValue) return answeredValue;
      const meanings = cellOptions.map(({ value }) => formatValue(value)).join(" or ");
      const message = `${quoteCell(cell)} is ambiguous: it could mean ${meanings}`;
      return new Rejection(message, answer ? undefined : questionId);
    },
  };
}
