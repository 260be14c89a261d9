import type { z } from "zod";

const MAX_FIELD_LENGTH = 100;

/** The request is invalid because of `field`, a dotted path such as "alerts.0.windowMin". */
export class InvalidFieldError extends Error {
  readonly field: string;

  constructor(field: string, problem: string) {
    super(`${field}: ${problem}`);
    this.name = "InvalidFieldError";
    this.field = field;
  }
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const isUnknownField = issue?.code === "unrecognized_keys";
  const path = [...(issue?.path ?? []), ...(isUnknownField ? issue.keys.slice(0, 1) : [])];
  const field = path.join(".").slice(0, MAX_FIELD_LENGTH) || "body";
  throw new InvalidFieldError(field, isUnknownField ? "unknown field" : `${issue?.message}`);
}
