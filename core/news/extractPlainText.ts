import { decodeHTMLStrict } from "entities";

const MAX_MARKUP_LENGTH = 4000;
export const MAX_TITLE_LENGTH = 300;

const HIDDEN_MARKUP = /<(script|style)\b.*?<\/\1>|<!--.*?-->/gis;
const BLOCK_TAG = /<\/?(?:br|p|div|li|td|h[1-6])(?:\s[^<>]*)?\/?>/gi;
// Upper-case names are left alone, apart from a few elements: <AAPL> is a ticker, not a tag.
const INLINE_TAG = /<\/?(?:[a-z][a-z0-9:]*|[ABIU]|EM|FONT|STRONG)(?:\s[^<>]*)?\/?>/g;
const BLANKS = /[\s\p{Cc}]+/gu;

/** Converts a title that may contain HTML to one line of at most `MAX_TITLE_LENGTH` code points. */
export function extractPlainText(markup: string): string {
  const textWithEntities = markup
    .slice(0, MAX_MARKUP_LENGTH)
    .replace(HIDDEN_MARKUP, "")
    .replace(BLOCK_TAG, " ")
    .replace(INLINE_TAG, "");
  const text = decodeHTMLStrict(textWithEntities).replace(BLANKS, " ").trim();
  if (text.length <= MAX_TITLE_LENGTH) return text;
  return `${[...text].slice(0, MAX_TITLE_LENGTH - 1).join("")}…`;
}
