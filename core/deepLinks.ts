import { escapeLinkParameter } from "./news/linkParameter";

export const URL_SCHEME = "skerry";

export function getTickerPath(tickerId: string): string {
  return `/ticker/${encodeURIComponent(tickerId)}`;
}

export function getArticlePath(link: string): string {
  return `/article?url=${encodeURIComponent(escapeLinkParameter(link))}`;
}

/** Returns the URL with which the island and the widgets open the route at `path`. */
export function buildDeepLink(path: string): string {
  return `${URL_SCHEME}:/${path}`;
}
