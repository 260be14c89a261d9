import type { ImportAnswers, ImportError, ImportQuestion } from "@/core/portfolio/csv/importIssue";
import type { Addition, ImportPlan } from "@/core/portfolio/planImport";
import { type CardRowEdges, getCardRowEdges } from "../CardRow";

export type ReviewRow =
  | { type: "question"; question: ImportQuestion }
  | { type: "addition"; addition: Addition }
  | { type: "error"; error: ImportError };

export interface ReviewHeading {
  type: "heading";
  title: string;
  /** Answers every question of the section at once. */
  shortcut?: { label: string; answers: ImportAnswers };
}

export type ReviewItem = ReviewHeading | (ReviewRow & { edges: CardRowEdges });

const QUESTION_SECTIONS = [
  { kind: "format", title: "How to read the file", shortcut: undefined },
  { kind: "source", title: "Coin or stock?", shortcut: { label: "All coins", value: "crypto" } },
  { kind: "unit", title: "Which unit is the cost in?", shortcut: undefined },
] as const;

function buildSection(heading: Omit<ReviewHeading, "type">, rows: ReviewRow[]): ReviewItem[] {
  if (rows.length === 0) return [];
  const cardRows = rows.map((row, index) => ({
    ...row,
    edges: getCardRowEdges(index, rows.length),
  }));
  return [{ type: "heading", ...heading }, ...cardRows];
}

/** The errors that no answer can remove. */
export function getRejections({ errors }: ImportPlan): ImportError[] {
  return errors.filter(({ questionId }) => !questionId);
}

export function buildReviewItems(plan: ImportPlan): ReviewItem[] {
  const questionItems = QUESTION_SECTIONS.flatMap(({ kind, title, shortcut }) => {
    const questions = plan.questions.filter((question) => question.kind === kind);
    const sharedAnswer = shortcut && {
      label: shortcut.label,
      answers: Object.fromEntries(questions.map(({ id }) => [id, shortcut.value])),
    };
    return buildSection(
      { title, shortcut: questions.length > 1 ? sharedAnswer : undefined },
      questions.map((question) => ({ type: "question", question })),
    );
  });
  return [
    ...questionItems,
    ...buildSection(
      { title: "Will be added" },
      plan.additions.map((addition) => ({ type: "addition", addition })),
    ),
    ...buildSection(
      { title: "Can't be imported" },
      getRejections(plan).map((error) => ({ type: "error", error })),
    ),
  ];
}
