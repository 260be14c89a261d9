export interface ErrorDescription {
  name: string;
  code?: string;
  frames?: string[];
}

const MAX_FRAME_COUNT = 5;

/**
 * Describes the root cause of `error` for the log. Messages are omitted, because those of Drizzle,
 * PostgreSQL and the price sources quote device ids, tokens and symbols.
 */
export function describeError(error: unknown): ErrorDescription {
  const { name, code, stack, cause } = Object(error) as NodeJS.ErrnoException;
  if (cause) return describeError(cause);
  const frames = stack?.match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm)?.slice(0, MAX_FRAME_COUNT);
  return { name: name ?? "Error", code, frames };
}
