import { parseWebUrl } from "./webUrl";

const FEED_SCHEME = /^feeds?:(?:\/\/)?(?!\d)/i;
// A colon before a digit starts a port, as in example.com:8080.
const ANY_SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d)/i;

function isPlausibleFeedUrl({ hostname, username }: URL): boolean {
  return username === "" && (hostname === "localhost" || /[.:]/.test(hostname));
}

/**
 * Returns the URLs to try, in order, for an address as a person types or pastes it: https and then
 * http when it names neither. The list is empty if `text` is not a web address.
 */
export function parseFeedAddress(text: string): string[] {
  const address = text.trim().replace(FEED_SCHEME, "");
  const candidates = ANY_SCHEME.test(address)
    ? [address]
    : [`https://${address}`, `http://${address}`];
  return candidates.flatMap((candidate) => {
    const url = parseWebUrl(candidate);
    if (!url || !isPlausibleFeedUrl(url)) return [];
    url.hash = "";
    return [url.href];
  });
}
