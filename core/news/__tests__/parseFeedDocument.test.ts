import { MAX_TITLE_LENGTH } from "../extractPlainText";
import { parseFeedDocument } from "../parseFeedDocument";

const FEED_URL = "https://wire.test/feeds/main.xml";
const EXPECTED_FEED = {
  title: "Wire",
  items: [
    {
      id: "https://wire.test/a",
      title: "Rates fall",
      link: "https://wire.test/a",
      publishedAt: Date.UTC(2027, 0, 8, 12),
    },
  ],
};

function parseRssItem(itemXml: string, doctype = "") {
  const text = `${doctype}<rss version="2.0"><channel><title>Wire</title><item>${itemXml}</item></channel></rss>`;
  return parseFeedDocument(text, FEED_URL).items[0];
}

function parseAtomEntry(entryXml: string) {
  const text = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Wire</title>${entryXml}</feed>`;
  return parseFeedDocument(text, FEED_URL).items[0];
}

test.each([
  [
    "RSS",
    `<rss version="2.0"><channel><title>Wire</title><item><title>Rates fall</title>
    <link>https://wire.test/a</link><pubDate>Fri, 08 Jan 2027 12:00:00 GMT</pubDate></item></channel></rss>`,
  ],
  [
    "RDF",
    `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
    xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>Wire</title></channel>
    <item><title>Rates fall</title><link>https://wire.test/a</link><dc:date>2027-01-08T12:00Z</dc:date></item></rdf:RDF>`,
  ],
  [
    "Atom",
    `<feed xmlns="http://www.w3.org/2005/Atom"><title>Wire</title><entry><title>Rates fall</title>
    <link href="https://wire.test/a"/><updated>2027-01-08T12:00:00Z</updated></entry></feed>`,
  ],
  [
    "JSON Feed",
    JSON.stringify({
      version: "https://jsonfeed.org/version/1.1",
      title: "Wire",
      items: [
        { id: "https://wire.test/a", title: "Rates fall", date_published: "2027-01-08T12:00:00Z" },
      ],
    }),
  ],
])("reads %s", (_format, text) => {
  expect(parseFeedDocument(text, FEED_URL)).toEqual(EXPECTED_FEED);
});

test.each(["", "<html><title>Wire</title></html>", "<urlset><url/></urlset>", '{"items":3}'])(
  "throws on %j",
  (text) => {
    expect(() => parseFeedDocument(text, FEED_URL)).toThrow();
  },
);

test("names an empty, untitled feed after its site", () => {
  const text = '<rss version="2.0"><channel><description>Soon</description></channel></rss>';
  expect(parseFeedDocument(text, FEED_URL)).toEqual({ title: "wire.test", items: [] });
});

test.each([
  ["AT&amp;T&#8217;s\n   quarter", "AT&T’s quarter"],
  ["Oil\u0007 falls\u0000", "Oil falls"],
  ["<![CDATA[<b>Oil</b> up<br>5&#37;]]>", "Oil up 5%"],
  ["&lt;em&gt;Gold&lt;/em&gt; &amp;amp; silver", "Gold & silver"],
  ["Yields &lt; 4% while Apple &lt;AAPL&gt; &gt; $300", "Yields < 4% while Apple <AAPL> > $300"],
])("converts the title %j to plain text", (markup, expectedTitle) => {
  expect(parseRssItem(`<title>${markup}</title>`)?.title).toBe(expectedTitle);
});

test("titles an untitled item with the start of its description", () => {
  const title = parseRssItem(`<description>${"Long text. ".repeat(100)}</description>`)?.title;
  expect(title).toMatch(/^Long text\..*…$/);
  expect(title).toHaveLength(MAX_TITLE_LENGTH);
});

test("does not expand entities that a DOCTYPE declares", () => {
  const declarations = Array.from(
    { length: 9 },
    (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
  );
  const doctype = `<!DOCTYPE rss [<!ENTITY e0 "text">${declarations.join("")}]>`;
  expect(parseRssItem("<title>&e9;</title>", doctype)?.title).toBe("&e9;");
});

test("resolves a relative link against the feed URL", () => {
  expect(parseRssItem("<link>../a?g=1</link>")?.link).toBe("https://wire.test/a?g=1");
});

test("resolves a relative Atom link against xml:base", () => {
  const entry = parseAtomEntry('<entry xml:base="/2027/"><link href="a"/></entry>');
  expect(entry?.link).toBe("https://wire.test/2027/a");
});

test("takes the alternate link of an Atom entry", () => {
  const entry = parseAtomEntry(
    '<entry><link rel="replies" href="/c"/><link rel="alternate" href="/a"/></entry>',
  );
  expect(entry?.link).toBe("https://wire.test/a");
});

test("discards a link that is not http or https", () => {
  expect(parseRssItem("<title>Call us</title><link>tel:5550100</link>")?.link).toBeNull();
});

test("does not use an opaque guid as a link", () => {
  expect(parseRssItem("<guid>4711</guid>")).toMatchObject({ id: "4711", link: null });
});

test("uses the updated date when the published date does not parse", () => {
  const entry = parseAtomEntry(
    "<entry><id>a</id><published>soon</published><updated>2027-01-08</updated></entry>",
  );
  expect(entry?.publishedAt).toBe(Date.UTC(2027, 0, 8));
});
