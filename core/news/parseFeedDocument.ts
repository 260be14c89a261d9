import { type AnyFeed, type AtomFeed, parseFeed } from "feedsmith";
import { extractPlainText } from "./extractPlainText";
import { parseFeedDate } from "./parseFeedDate";
import { getSiteName, parseWebUrl } from "./webUrl";

export interface FeedItem {
  /** The guid, else the link. Unique only within its feed. */
  id: string;
  title: string;
  /** An absolute http or https URL, or null if the item has none. */
  link: string | null;
  publishedAt: number | null;
}

export type LinkedFeedItem = FeedItem & { link: string };

export interface FeedDocument {
  title: string;
  /** In document order. */
  items: FeedItem[];
}

type Candidates = (string | undefined)[];

/** An item in any format. Each list holds the sources of one field, best first. */
interface RawItem {
  guid?: string;
  titles: Candidates;
  links: Candidates;
  dates: Candidates;
  /** Atom's xml:base. */
  baseUrl?: string;
}

function findAlternateLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  return links.find(({ rel }) => rel === undefined || rel === "alternate")?.href;
}

/** An id can stand in for a missing link, but must not be resolved as a relative URL. */
function getPermalink(guid: string | undefined): string | undefined {
  return guid?.startsWith("http") ? guid : undefined;
}

function readRawFeed({ format, feed }: AnyFeed): { title?: string; items?: RawItem[] } {
  switch (format) {
    case "rss":
      return {
        title: feed.title,
        items: feed.items?.map((item) => ({
          guid: item.guid?.value,
          titles: [item.title, item.description],
          links: [
            item.link,
            findAlternateLink(item.atom?.links),
            getPermalink(item.guid?.value),
            item.enclosures?.[0]?.url,
          ],
          dates: [item.pubDate, item.atom?.published, item.atom?.updated, item.dc?.dates?.[0]],
        })),
      };
    case "rdf":
      return {
        title: feed.title,
        items: feed.items?.map((item) => ({
          titles: [item.title, item.description],
          links: [item.link],
          dates: [item.dc?.dates?.[0]],
        })),
      };
    case "atom":
      return {
        title: feed.title?.value,
        items: feed.entries?.map((entry) => ({
          guid: entry.id,
          titles: [entry.title?.value, entry.summary?.value, entry.content?.value],
          links: [findAlternateLink(entry.links), getPermalink(entry.id)],
          dates: [entry.published, entry.updated, entry.dc?.dates?.[0]],
          baseUrl: entry.xml?.base ?? feed.xml?.base,
        })),
      };
    case "json":
      return {
        title: feed.title,
        items: feed.items?.map((item) => ({
          guid: item.id,
          titles: [item.title, item.summary, item.content_text, item.content_html],
          links: [item.url, item.external_url, getPermalink(item.id)],
          dates: [item.date_published, item.date_modified],
        })),
      };
  }
}

function parseFirst<Value>(
  candidates: Candidates,
  parseText: (text: string) => Value | null,
): Value | null {
  for (const candidate of candidates) {
    const value = candidate && parseText(candidate);
    if (value) return value;
  }
  return null;
}

function normalizeItem(item: RawItem, feedUrl: string): FeedItem {
  const baseUrl = parseFirst([item.baseUrl], (text) => parseWebUrl(text, feedUrl))?.href ?? feedUrl;
  const link = parseFirst(item.links, (text) => parseWebUrl(text, baseUrl))?.href ?? null;
  const title = parseFirst(item.titles, extractPlainText) ?? "Untitled";
  const publishedAt = parseFirst(item.dates, parseFeedDate);
  return { id: item.guid ?? link ?? title, title, link, publishedAt };
}

export function hasLink(item: FeedItem): item is LinkedFeedItem {
  return item.link !== null;
}

/**
 * Parses RSS, RDF, Atom or JSON Feed, and throws on any other `text`. Entities declared in a
 * DOCTYPE are never expanded.
 */
export function parseFeedDocument(text: string, feedUrl: string): FeedDocument {
  const { title, items = [] } = readRawFeed(parseFeed(text));
  return {
    title: parseFirst([title], extractPlainText) ?? getSiteName(feedUrl),
    items: items.map((item) => normalizeItem(item, feedUrl)),
  };
}
