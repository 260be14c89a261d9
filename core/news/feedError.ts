export const FEED_ERROR_REASONS = [
  "unreachable",
  "timeout",
  "notFound",
  "refused",
  "tooLarge",
  "notFeed",
] as const;

export type FeedErrorReason = (typeof FEED_ERROR_REASONS)[number];

export class FeedError extends Error {
  readonly reason: FeedErrorReason;

  constructor(reason: FeedErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "FeedError";
    this.reason = reason;
  }
}

export function getFeedErrorReason(error: unknown): FeedErrorReason {
  return error instanceof FeedError ? error.reason : "unreachable";
}
