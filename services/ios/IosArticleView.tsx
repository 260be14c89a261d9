import type { ReactElement } from "react";
import { WebView } from "react-native-webview";
import { parseWebUrl } from "@/core/news/webUrl";
import type { ArticleViewProps } from "@/services/articleView";

// The library hands a URL outside this list to another app, so isAllowedRequest filters instead.
const ORIGIN_WHITELIST = ["*"];

function isAllowedRequest({ url, isTopFrame }: { url: string; isTopFrame: boolean }): boolean {
  // Embedded frames start at about:blank or about:srcdoc.
  return parseWebUrl(url) !== null || (!isTopFrame && url.startsWith("about:"));
}

/** Other error statuses come with a page worth showing, such as a sign-in form. */
function isFatalStatus(statusCode: number): boolean {
  return statusCode === 404 || statusCode === 410 || statusCode >= 500;
}

export function IosArticleView({
  url,
  onProgress,
  onNavigate,
  onError,
}: ArticleViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      contentInsetAdjustmentBehavior="automatic"
      decelerationRate="normal"
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isAllowedRequest}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoad={({ nativeEvent }) => onNavigate(nativeEvent.url)}
      onError={onError}
      onHttpError={({ nativeEvent }) => isFatalStatus(nativeEvent.statusCode) && onError()}
      onContentProcessDidTerminate={onError}
    />
  );
}
