const MAX_URL_LENGTH = 2048;

/** Resolves `text` against `baseUrl`. Returns null unless the result is an http or https URL. */
export function parseWebUrl(text: string, baseUrl?: string): URL | null {
  try {
    const url = new URL(text, baseUrl);
    const isWebUrl = url.protocol === "http:" || url.protocol === "https:";
    return isWebUrl && url.href.length <= MAX_URL_LENGTH ? url : null;
  } catch {
    return null;
  }
}

/** Returns the host of the absolute URL `url` without "www.". */
export function getSiteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, "");
}

const TRACKING_PARAMETER = /^(?:utm_\w+|mod|cmpid|fbclid|gclid)=/;

/**
 * Returns a key that is equal for URLs that differ only in scheme, "www.", a trailing slash or
 * tracking parameters. Other parameters stay, because some outlets identify a story by them.
 */
export function getUrlKey(url: string): string {
  const [, path = "", query = "", fragment = ""] = /^([^?#]*)\??([^#]*)(.*)$/s.exec(url) ?? [];
  const parameters = query.split("&").filter((parameter) => !TRACKING_PARAMETER.test(parameter));
  return `${path.replace(/^https?:\/\/(?:www\.)?|\/$/g, "")}?${parameters.join("&")}${fragment}`;
}
