import { MAX_CUSTOM_FEEDS } from "@/core/news/feed";
import type { FeedErrorReason } from "@/core/news/feedError";
import type { AddFeedFailure } from "@/stores/news/addCustomFeed";

export const ROW_TEXT_BY_ERROR: Record<FeedErrorReason, string> = {
  unreachable: "Couldn't reach this feed",
  timeout: "Took too long to answer",
  notFound: "This feed has moved or closed",
  refused: "This feed is unavailable",
  tooLarge: "This feed is too large",
  notFeed: "No longer a valid feed",
};

const NOT_VALID = "Not a valid feed";

export const MESSAGE_BY_ADD_FAILURE: Record<AddFeedFailure, { error: string; hint: string }> = {
  invalidUrl: { error: NOT_VALID, hint: "Enter a web address, such as example.com/feed." },
  notFeed: { error: NOT_VALID, hint: "Paste the site's RSS or Feed link instead." },
  notFound: { error: NOT_VALID, hint: "There is nothing at this address. Check it for typos." },
  unreachable: { error: NOT_VALID, hint: "The site couldn't be reached. Check it for typos." },
  refused: { error: NOT_VALID, hint: "The site answered with an error. Try again later." },
  timeout: { error: "The site took too long to answer", hint: "Try again in a moment." },
  tooLarge: { error: "This feed is too large", hint: "Skerry reads feeds of up to 10 MB." },
  offline: {
    error: "You're offline",
    hint: "Connect to the internet so Skerry can check the feed.",
  },
  duplicate: {
    error: "Already in your feeds",
    hint: "If its stories are missing, check that it's on.",
  },
  full: { error: `You can add up to ${MAX_CUSTOM_FEEDS} feeds`, hint: "Remove one to make room." },
};
