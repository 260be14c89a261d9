/**
 * Matches a text that a spreadsheet would evaluate. Leading apostrophes match too, so that adding
 * one on export and removing one on import always restores the text.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
