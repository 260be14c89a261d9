const ELLIPSIS = "…";
/** A control character, escaped twice. */
const MAX_CODE_POINT_BYTES = 7;
const EMPTY_STRING_BYTES = JSON.stringify(JSON.stringify("")).length;
const encoder = new TextEncoder();

/** Returns the UTF-8 size of `text` in a push, where props are JSON inside a JSON string. */
export function getPayloadBytes(text: string): number {
  return encoder.encode(JSON.stringify(JSON.stringify(text))).length - EMPTY_STRING_BYTES;
}

/** Truncates `text` at a code point so that it takes at most `maxBytes` of a push. */
export function truncateForPayload(text: string, maxBytes: number): string {
  if (getPayloadBytes(text) <= maxBytes) return text;
  const codePoints = Array.from(text).slice(0, maxBytes);
  const getExcessBytes = (): number => getPayloadBytes(codePoints.join("") + ELLIPSIS) - maxBytes;
  for (let excessBytes = getExcessBytes(); excessBytes > 0; excessBytes = getExcessBytes()) {
    codePoints.splice(-Math.ceil(excessBytes / MAX_CODE_POINT_BYTES));
  }
  return codePoints.join("").trimEnd() + ELLIPSIS;
}
