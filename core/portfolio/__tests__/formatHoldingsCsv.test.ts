import fc from "fast-check";
import Papa from "papaparse";
import { buildHolding } from "@/dev/sampleData/buildHolding";
import { formatHoldingsCsv } from "../formatHoldingsCsv";
import { parseHoldingsCsv } from "../parseHoldingsCsv";
import { locale, lotFields } from "./arbitraries";

test("writes one row a lot below the header", () => {
  const holding = buildHolding("mkt:VOD.L", ["1200", "0.76", "2024-08-15", 'a, "b"']);
  expect(formatHoldingsCsv([holding], ".")).toBe(
    '\uFEFFSymbol,Type,Quantity,Cost per unit,Currency,Date,Note\r\nVOD.L,stock,1200,0.76,GBP,2024-08-15,"a, ""b"""\r\n',
  );
});

test.each(["=SUM(A1)", "+1", "-1", "@name", "=a\nb"])("keeps the note %j as text", (note) => {
  const csv = formatHoldingsCsv([buildHolding("mkt:AAPL", ["1", "1", undefined, note])], ".");
  expect(Papa.parse(csv, { header: true }).data[0].Note).toBe(`'${note}`);
});

test("an export in either format imports unchanged in any locale", () => {
  const { ticker } = buildHolding("mkt:AAPL");
  const lots = fc.array(lotFields, { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(lots, fc.constantFrom(".", ","), locale, (expected, separator, importLocale) => {
      const csv = formatHoldingsCsv([{ ticker, lots: expected }], separator);
      const { rows, errors, questions } = parseHoldingsCsv(csv, importLocale);
      expect([...errors, ...questions]).toEqual([]);
      expect(rows).toMatchObject(expected.map((lot) => ({ ...lot })));
    }),
    { seed: 2, numRuns: 200 },
  );
});
