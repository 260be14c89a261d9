const ELLIPSIS = "…";
const EMPTY_STRING_BYTES = JSON.stringify(JSON.stringify("")).length;
const encoder = new TextEncoder();

/** Returns the UTF-8 size of `text` in a push, where props are JSON inside a JSON string. */
export function getPayloadBytes(text: string): number {
  return encoder.encode(JSON.stringify(JSON.stringify(text))).length - EMPTY_STRING_BYTES;
}

/** Truncates `text` at a code point so that it takes at most `maxBytes` of a push. */
export function truncateForPayload(text: string, maxBytes: number): string {
  if (getPayloadBytes(text) <= maxBytes) return text;
  let remainingBytes = maxBytes - getPayloadBytes(ELLIPSIS);
  let prefix = "";
  for (const codePoint of text) {
    remainingBytes -= getPayloadBytes(codePoint);
    if (remainingBytes < 0) break;
    prefix += codePoint;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
