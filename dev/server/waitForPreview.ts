import { defer, firstValueFrom, retry } from "rxjs";

/** Resolves once Metro serves the page at `previewUrl` and has built its bundle. */
export async function waitForPreview(previewUrl: string): Promise<void> {
  const page$ = defer(() => fetch(previewUrl)).pipe(retry({ count: 240, delay: 500 }));
  const html = await (await firstValueFrom(page$)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? "/";
  await (await fetch(new URL(bundlePath.replaceAll("&amp;", "&"), previewUrl))).arrayBuffer();
}
