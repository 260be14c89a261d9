import type { ComponentType } from "react";

export interface ArticleViewProps {
  /** An http or https URL. */
  url: string;
  /** `progress` runs from 0 to 1 for each page that loads. */
  onProgress(progress: number): void;
  /** The view now shows `url`, after a redirect or a tap on a link. */
  onNavigate(url: string): void;
  onError(): void;
}

/** Shows a web page. It keeps no cookies and follows only http and https links. */
export type ArticleView = ComponentType<ArticleViewProps>;
