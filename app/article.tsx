import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ArticleReader } from "@/components/news/ArticleReader";
import { InvalidArticleLink } from "@/components/news/InvalidArticleLink";
import { Screen } from "@/components/ui/Screen";
import { unescapeLinkParameter } from "@/core/news/linkParameter";
import { parseWebUrl } from "@/core/news/webUrl";

export default function ArticleRoute(): ReactElement {
  const params = useLocalSearchParams<{ url?: string }>();
  const url = parseWebUrl(unescapeLinkParameter(String(params.url ?? "")))?.href;
  return <Screen>{url ? <ArticleReader key={url} url={url} /> : <InvalidArticleLink />}</Screen>;
}
