import { type ImportAnswers, type ImportQuestion, quoteCell, Rejection } from "./importIssue";

/** The value of a cell under one convention, such as "day first". */
export interface Reading {
  convention: string;
  value: string;
}

interface ConventionReaderOptions {
  questionId: string;
  /** Every cell of the file that follows the convention. */
  cells: string[];
  /** Returns a reading for each convention that can read `cell`. */
  getReadings: (cell: string) => Reading[];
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
function findCommonConventions(allReadings: Reading[][]): string[] {
  const readableCells = allReadings.filter((readings) => readings.length > 0);
  return (readableCells[0] ?? [])
    .map(({ convention }) => convention)
    .filter((convention) =>
      readableCells.every((readings) => readings.some((other) => other.convention === convention)),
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

  /** Returns one reading for each distinct value that `cell` can have in this file. */
  function getPossibleReadings(cell: string): Reading[] {
    const readings = readingsByCell.get(cell) ?? [];
    if (readings.length <= 1) return readings;
    return readings
      .filter(({ convention }) => candidates.length === 0 || candidates.includes(convention))
      .filter(({ value }, index, all) => all.findIndex((other) => other.value === value) === index);
  }

  function buildQuestion(): ImportQuestion | undefined {
    if (candidates.length === 1) return undefined;
    const cell = [...readingsByCell.keys()].find((text) => getPossibleReadings(text).length > 1);
    if (cell === undefined) return undefined;
    return {
      id: questionId,
      kind: "format",
      prompt: `What does ${quoteCell(cell)} mean?`,
      options: getPossibleReadings(cell).map(({ convention, value }) => ({
        value: convention,
        label: formatValue(value),
      })),
    };
  }

  return {
    question: buildQuestion(),

    readCell(cell) {
      const readings = getPossibleReadings(cell);
      if (readings.length <= 1) return readings[0]?.value ?? null;
      const answer = answers[questionId];
      const answered = readingsByCell.get(cell)?.find(({ convention }) => convention === answer);
      if (answered) return answered.value;
      const meanings = readings.map(({ value }) => formatValue(value)).join(" or ");
      const message = `${quoteCell(cell)} is ambiguous: it could mean ${meanings}`;
      return new Rejection(message, answer ? undefined : questionId);
    },
  };
}
