import fc from "fast-check";
import { escapeLinkParameter, unescapeLinkParameter } from "../linkParameter";

function decodeAsQuery(parameter: string) {
  return new URLSearchParams(`url=${parameter}`).get("url") ?? "";
}

test("a link survives repeated decoding as a query parameter", () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (link) => {
      const parameter = decodeAsQuery(decodeAsQuery(encodeURIComponent(escapeLinkParameter(link))));
      expect(unescapeLinkParameter(parameter)).toBe(link);
    }),
    { seed: 1 },
  );
});
