/** A row that cannot be imported, or at line 0 a problem with the whole file. */
export interface ImportError {
  line: number;
  message: string;
  /** The question whose answer removes this error. */
  questionId?: string;
}

/** Something that the file leaves open and only the user knows. */
export interface ImportQuestion {
  id: string;
  kind: "format" | "source" | "unit";
  prompt: string;
  options: { value: string; label: string }[];
}

/** The value of the selected option by question id. */
export type ImportAnswers = Record<string, string>;

/** Why a row is not imported. Its message is shown to the user. */
export class Rejection {
  constructor(
    readonly message: string,
    readonly questionId?: string,
  ) {}
}

const MAX_QUOTED_LENGTH = 40;

export function quoteCell(cell: string): string {
  return `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;
}
