import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { fetchWithTimeout, RequestTimeoutError } from "../http/fetchWithTimeout";
import { FeedError } from "./feedError";
import { type FeedDocument, parseFeedDocument } from "./parseFeedDocument";

export const MAX_FEED_BYTES = 10 * 1024 * 1024;

const XML_DECLARATION_BYTES = 256;

const REQUEST_HEADERS = {
  Accept: "application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.8",
  // Some publishers refuse the default User-Agent of HTTP libraries.
  "User-Agent": "Mozilla/5.0 (compatible; Skerry)",
};

export interface FetchedFeed extends FeedDocument {
  /** Pass these as `conditionalHeaders` to skip the next download if nothing has changed. */
  conditionalHeaders: Record<string, string>;
}

export interface FetchFeedOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ConditionalFetchOptions extends FetchFeedOptions {
  conditionalHeaders: Record<string, string> | undefined;
}

async function readBytes(response: Response): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (reader) {
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push(value);
    byteCount += value.length;
    if (byteCount > MAX_FEED_BYTES) {
      await reader.cancel();
      throw new FeedError("tooLarge", `the body exceeds MAX_FEED_BYTES ${MAX_FEED_BYTES}`);
    }
  }
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function getDeclaredEncoding(headers: Headers, bytes: Uint8Array): string {
  const prolog = String.fromCharCode(...bytes.subarray(0, XML_DECLARATION_BYTES));
  const httpCharset = /charset=["']?([\w-]+)/i.exec(headers.get("content-type") ?? "")?.[1];
  return httpCharset ?? /<\?xml[^>]*encoding\s*=\s*["']([\w-]+)/.exec(prolog)?.[1] ?? "utf-8";
}

function buildConditionalHeaders(headers: Headers): Record<string, string> {
  const etag = headers.get("etag");
  const lastModified = headers.get("last-modified");
  return {
    ...(etag && { "If-None-Match": etag }),
    ...(lastModified && { "If-Modified-Since": lastModified }),
  };
}

async function readFeed(response: Response, requestUrl: string): Promise<FetchedFeed> {
  const { ok, status, headers } = response;
  if (!ok) {
    await response.body?.cancel();
    const reason = status === 404 || status === 410 ? "notFound" : "refused";
    throw new FeedError(reason, `the server responded with status ${status}`);
  }
  const bytes = await readBytes(response);
  try {
    const text = legacyHookDecode(bytes, getDeclaredEncoding(headers, bytes));
    return {
      ...parseFeedDocument(text, response.url || requestUrl),
      conditionalHeaders: buildConditionalHeaders(headers),
    };
  } catch (cause) {
    throw new FeedError("notFeed", "the body is not RSS, RDF, Atom or JSON Feed", { cause });
  }
}

/**
 * Downloads and parses the feed at `url`, or rejects with a `FeedError`. With
 * `conditionalHeaders`, it resolves to null when the feed has not changed.
 */
export function fetchFeed(
  url: string,
  options: ConditionalFetchOptions,
): Promise<FetchedFeed | null>;
export function fetchFeed(url: string, options?: FetchFeedOptions): Promise<FetchedFeed>;
export async function fetchFeed(
  url: string,
  { conditionalHeaders, ...options }: Partial<ConditionalFetchOptions> = {},
): Promise<FetchedFeed | null> {
  const headers = { ...REQUEST_HEADERS, ...conditionalHeaders };
  try {
    return await fetchWithTimeout(
      url,
      { ...options, headers, credentials: "omit" },
      async (response) =>
        conditionalHeaders && response.status === 304 ? null : readFeed(response, url),
    );
  } catch (cause) {
    if (cause instanceof FeedError) throw cause;
    const reason = cause instanceof RequestTimeoutError ? "timeout" : "unreachable";
    throw new FeedError(reason, `the request failed: ${cause}`, { cause });
  }
}
