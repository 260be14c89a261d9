import { escapeUTF8 } from "entities";
import { generateRssFeed } from "feedsmith";

export interface Story {
  id: string;
  outletId: string;
  title: string;
  publishedAt: number;
}

const PARAGRAPHS = [
  "Trading was brisk from the opening bell, with volume running about a fifth above its monthly average. Dealers said that most of the orders came from funds adjusting their positions before the end of the quarter.",
  "“The market had prepared for worse,” said one strategist. “Now the question is whether next week’s figures confirm it.”",
  "Not everyone is convinced. Several analysts noted that similar moves faded within days last year, and that borrowing costs remain well above their ten-year average.",
  "This story is fictional. It comes from Skerry’s development server.",
];

const STYLE = `
  :root { color-scheme: light dark }
  body { font: 18px/1.6 Georgia, serif; margin: 0; padding: 24px 20px }
  header { font: 700 13px sans-serif; letter-spacing: 0.1em; text-transform: uppercase; opacity: 0.7 }
  h1 { font-size: 28px; line-height: 1.2; margin: 12px 0 20px }`;

/** Without `articleBaseUrl` the links are relative, so they work from any address of the server. */
export function renderFeed(title: string, stories: Story[], articleBaseUrl = "."): string {
  return generateRssFeed({
    title,
    description: `Fictional headlines from ${title}`,
    items: stories.map((story) => ({
      title: story.title,
      link: `${articleBaseUrl}/articles/${story.id}`,
      guid: { value: story.id, isPermaLink: false },
      pubDate: new Date(story.publishedAt),
    })),
  });
}

export function renderPage(outletTitle: string, heading: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeUTF8(heading)}</title>
<style>${STYLE}</style>
<header>${escapeUTF8(outletTitle)}</header>
<h1>${escapeUTF8(heading)}</h1>
${PARAGRAPHS.map((paragraph) => `<p>${paragraph}</p>`).join("\n")}
</html>`;
}
