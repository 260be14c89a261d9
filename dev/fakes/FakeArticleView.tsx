import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { fetchWithTimeout } from "@/core/http/fetchWithTimeout";
import type { ArticleViewProps } from "@/services/articleView";

const FRAME_STYLE = { flex: 1, border: 0, colorScheme: "light dark" };

async function readPage(response: Response): Promise<string> {
  if (!response.ok) throw new Error(`the server responded with status ${response.status}`);
  return response.text();
}

/** An iframe reports no failures, so the page is fetched first and shown in a sandbox. */
export function FakeArticleView({
  url,
  onProgress,
  onError,
}: ArticleViewProps): ReactElement | null {
  const [html, setHtml] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    fetchWithTimeout(url, { credentials: "omit", signal: controller.signal }, readPage).then(
      setHtml,
      () => controller.signal.aborted || reportError(),
    );
    return () => controller.abort();
  }, [url]);

  if (html === null) return null;
  return (
    <iframe
      title="Article"
      sandbox=""
      srcDoc={html}
      style={FRAME_STYLE}
      onLoad={() => onProgress(1)}
    />
  );
}
