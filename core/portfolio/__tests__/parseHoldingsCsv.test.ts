import fc from "fast-check";
import { parseHoldingsCsv } from "../parseHoldingsCsv";

const HEADER = "symbol,quantity,cost,date,note";

function readLots(text, locale = "en-US", answers = {}) {
  const { rows, errors } = parseHoldingsCsv(text, locale, answers);
  expect(errors).toEqual([]);
  return rows.map((row) => [row.symbol, row.quantity, row.costPerUnit, row.purchaseDate]);
}

function readErrors(text, locale = "en-US") {
  return parseHoldingsCsv(text, locale).errors.map(({ line, message }) => `${line}: ${message}`);
}

describe("file layout", () => {
  test.each([
    ["commas", "symbol,quantity,cost,date\nAAPL,1200,189.4,2024-08-15"],
    ["semicolons and decimal commas", "symbol;quantity;cost;date\nAAPL;1.200;189,40;15.08.2024"],
    ["tabs", "symbol\tquantity\tcost\tdate\nAAPL\t1200\t189.4\t2024-08-15"],
    ["pipes", "symbol|quantity|cost|date\nAAPL|1200|189.4|2024-08-15"],
    ["other header names", "Ticker,Shares,Price,Trade Date\nAAPL,1200,189.4,2024-08-15"],
    ["another column order", "date,cost,name,symbol,qty\n2024-08-15,189.4,Apple,AAPL,1200"],
    ["other letter case", "SYMBOL,QUANTITY,COST,DATE\naapl,1200,189.4,2024-08-15"],
    ["spaces", ' symbol , quantity , cost , date \n AAPL , "1,200" , 189.4 , 2024-08-15 '],
    ["a byte order mark", "\uFEFFsymbol,quantity,cost,date\r\nAAPL,1200,189.4,2024-08-15\r\n"],
    ["carriage returns", "symbol,quantity,cost,date\rAAPL,1200,189.4,2024-08-15"],
    ["empty rows", "\nsymbol,quantity,cost,date\n,,,\n\nAAPL,1200,189.4,2024-08-15\n\n"],
    ["a title", "My stocks, 2024\n\nsymbol;quantity;cost;date\nAAPL;1200;189.4;2024-08-15"],
    ["trailing delimiters", "symbol,quantity,cost,date\nAAPL,1200,189.4,2024-08-15,"],
    ["a sep line", "sep=;\nsymbol;quantity;cost;date\nAAPL;1200;189,4;2024-08-15"],
    [
      "a broker's names",
      "Instrument,# of Shares,Avg. Cost/Share,Date Bought\nAAPL,1200,189.4,2024-08-15",
    ],
    [
      "a total row without a symbol",
      "symbol,quantity,cost,date\nAAPL,1200,189.4,2024-08-15\n,Total:,189.4,",
    ],
    ["a total row", "symbol,quantity,cost,date\nAAPL,1200,189.4,2024-08-15\nTotal,1200,189.4,"],
  ])("reads a file with %s", (_name, text) => {
    expect(readLots(text)).toEqual([["AAPL", "1200", "189.4", "2024-08-15"]]);
  });

  test("leaves out a second table whose columns are in another order", () => {
    const text = "Symbol,Quantity,Cost\nAAPL,10,150\n\nSymbol,Cost,Quantity\nBTC,60000,0.5";
    const { rows, errors } = parseHoldingsCsv(text, "en-US");
    expect(rows.map((row) => row.symbol)).toEqual(["AAPL"]);
    expect(errors).toEqual([{ line: 4, message: expect.stringContaining("lines up to 5") }]);
  });

  test("reads rows with trailing delimiters above a footnote", () => {
    const text = 'Symbol,Quantity,Cost\nAAPL,10,150,\n\n"For your use only"';
    expect(parseHoldingsCsv(text, "en-US").rows).toMatchObject([{ quantity: "10" }]);
  });

  test.each([
    ["UTF-16", [..."Symbol\tQuantity\tCost\nAAPL\t1\t2"].join("\0")],
    ["Windows-1252", "Symbol,Quantity,Cost (\uFFFD)\nAAPL,1,2"],
  ])("names the encoding when %s was decoded as UTF-8", (_name, text) => {
    expect(readErrors(text)).toEqual([expect.stringMatching(/^0: .*CSV UTF-8/)]);
  });
});

describe("cost column", () => {
  test.each([
    ["Price,Purchase Price", "300,150"],
    ["Cost (total)", "300"],
    ["Cost,Total cost", "150,300"],
    ["Price (current),Total cost (USD)", "190,300"],
    ["Price,Total cost,Date", "150,301,2024-08-15"],
    ["Price,Current price,Market value", "150,190,380"],
    ["Cost (cents)", "15000"],
  ])("reads the cost per unit from %s", (headers, cells) => {
    expect(readLots(`Symbol,Shares,${headers}\nAAPL,2,${cells}`)[0][2]).toBe("150");
  });

  describe.each([
    ["Cost,Price", "300,150", "3"],
    ["Price,Market Value,Cost Basis", "190,380,300", "total:4"],
    ["Price,Total cost", "190,300", "total:3"],
    ["Cost,Current price,Value", "300,190,380", "total:2"],
    ["Share Price,Total Value", "150,300", "2"],
  ])("with %s", (headers, cells, costColumn) => {
    const text = `Symbol,Shares,${headers}\nAAPL,2,${cells}`;

    test("reports the cost as ambiguous", () => {
      expect(readErrors(text)).toEqual([expect.stringMatching(/^0: The cost is ambiguous/)]);
    });

    test("applies the answer", () => {
      expect(readLots(text, "en-US", { costColumn })[0][2]).toBe("150");
    });
  });

  test("refuses a file whose only price is today's", () => {
    const text = "Symbol,Shares,Price,Market value\nAAPL,2,190,380";
    expect(parseHoldingsCsv(text, "en-US", { costColumn: "none" }).errors).toEqual([
      { line: 0, message: expect.stringContaining("doesn't say what you paid") },
    ]);
  });
});

describe("numbers", () => {
  test.each([
    ["$1,234.50", "1234.5"],
    ["1.234,50 €", "1234.5"],
    ["1\u00a0234,50", "1234.5"],
    ["1'234.50 CHF", "1234.5"],
    ["1,23,456.5", "123456.5"],
    ["1.462E-05", "0.00001462"],
    ["1.4620000000000001E-05", "0.00001462"],
    ["１２", "12"],
    [".5", "0.5"],
    ["76p", "0.76"],
    ["0", "0"],
  ])("reads the cost %s as %s", (cell, expected) => {
    expect(readLots(`symbol;quantity;cost\nAAPL;1;${cell}`)[0][2]).toBe(expected);
  });

  test.each([
    ["GBp", "0.76"],
    ["GBX", "0.76"],
    ["GBP", "76"],
  ])("reads 76 with the currency %s as %s pounds", (currency, expected) => {
    expect(readLots(`symbol,quantity,cost,currency\nVOD.L,1,76,${currency}`)[0][2]).toBe(expected);
  });

  test("reports a number that no other cell settles", () => {
    expect(readErrors("symbol;quantity;cost\nETH;1.234;2000")).toEqual([
      "2: “1.234” is ambiguous: it could mean 1.234 or 1234",
    ]);
  });

  test("applies the answer to an ambiguous number", () => {
    const text = "symbol;quantity;cost\nETH;1.234;2000";
    expect(readLots(text, "de-DE", { decimalSeparator: "," })[0][1]).toBe("1234");
  });

  test("does not infer a separator from cells that contradict each other", () => {
    const text = "symbol;quantity;cost\nETH;1.5;2,5\nBTC;1.234;10";
    expect(readErrors(text)).toEqual([expect.stringMatching(/^3: .*ambiguous/)]);
  });

  test("reads a decimal point in a comma-separated file for a decimal-point locale", () => {
    expect(readLots("symbol,quantity,cost\nETH,1.234,2000")[0][1]).toBe("1.234");
  });
});

describe("dates", () => {
  test.each([
    "2024/8/15",
    "20240815",
    "8/15/2024",
    "15/08/24",
    "15.8.2024",
    "15-Aug-24",
    "15th August 2024",
    "Thursday, August 15, 2024",
    "2024-08-15T23:30:00-08:00",
    "8/15/2024 4:00 PM",
    "2024年8月15日",
    "45519",
    "45519.75",
    "20240815T100000",
  ])("reads %s", (cell) => {
    expect(readLots(`symbol;quantity;cost;date\nAAPL;1;1;${cell}`)[0][3]).toBe("2024-08-15");
  });

  test("reads month names in the user's language", () => {
    expect(readLots(`${HEADER}\nAAPL,1,1,3. März 2024`, "de-DE")[0][3]).toBe("2024-03-03");
  });

  test("takes the order of an ambiguous date from another row", () => {
    expect(readLots(`${HEADER}\nAAPL,1,1,01/02/2024\nAAPL,1,1,15/02/2024`)[0][3]).toBe(
      "2024-02-01",
    );
  });

  test("reports a date that no other row settles", () => {
    expect(readErrors(`${HEADER}\nAAPL,1,1,01/02/2024`)).toEqual([
      "2: “01/02/2024” is ambiguous: it could mean Feb 1, 2024 or Jan 2, 2024",
    ]);
  });

  test("applies the answer to an ambiguous date", () => {
    const text = `${HEADER}\nAAPL,1,1,01/02/2024`;
    expect(readLots(text, "en-US", { dateOrder: "mdy" })[0][3]).toBe("2024-01-02");
  });
});

describe("rejected rows", () => {
  test.each([
    [",1,1", "Symbol is missing"],
    ["Apple Inc,1,1", "“Apple Inc” is not a ticker symbol"],
    ["AAPL,0,1", "Quantity must be more than 0"],
    ["AAPL,-5,1", "Quantity can't be negative"],
    ["AAPL,1.5k,1", "Quantity “1.5k” is not a number"],
    ["AAPL,1e99,1", "Quantity has too many digits"],
    ["AAPL,1,", "Cost is missing"],
    ["AAPL,1,-$3", "Cost can't be negative"],
    ["AAPL,1,(3)", "Cost “(3)” is not a number"],
    ["AAPL,1,1,2024-02-30", "Date “2024-02-30” is not a date"],
    ["AAPL,1,1,,caf\uFFFD", "Save the file as CSV UTF-8"],
    ["AAPL,1,500,150.25,,", "more cells than the header"],
    ['AAPL,1,1,,"open\nMSFT,1,1', "hides the lines up to 4"],
  ])("rejects %j and keeps the other row", (line, cause) => {
    const { rows, errors } = parseHoldingsCsv(`${HEADER}\nNVDA,1,1\n${line}`, "en-US");
    expect(errors).toEqual([{ line: 3, message: expect.stringContaining(cause) }]);
    expect(rows.map((row) => row.symbol)).toEqual(["NVDA"]);
  });

  test.each([
    ["Side", "Sell"],
    ["Buy/Sell", "SLD"],
    ["Transaction", "Transfer out"],
    ["Action", "Dividend (Ordinary)"],
    ["Type", "Sell"],
  ])("rejects a row whose %s is %s", (header, cell) => {
    const text = `symbol,${header},quantity,price\nAAPL,${cell},1,1`;
    expect(readErrors(text)).toEqual([`2: “${cell}” is not a purchase`]);
  });

  test.each(["Buy", "Market buy", "YOU BOUGHT APPLE INC", "Reinvest Shares", ""])(
    "accepts the action %j",
    (action) => {
      expect(readLots(`symbol,action,quantity,price\nAAPL,${action},1,1`)).toHaveLength(1);
    },
  );

  test("rejects a lot that has a sale date", () => {
    const text = "symbol,quantity,cost,date sold\nAAPL,1,1,2024-08-15";
    expect(readErrors(text)).toEqual(["2: This lot was sold on “2024-08-15”"]);
  });

  test("counts titles, empty lines and multi-line notes in line numbers", () => {
    const text = `Title\n\n${HEADER}\nAAPL,1,1,,"a\nb"\n\nMSFT,x,1`;
    expect(readErrors(text)).toEqual([expect.stringMatching(/^7: /)]);
  });
});

describe("limits", () => {
  test("reads 20,000 rows", () => {
    expect(readLots(HEADER + "\nAAPL,1,1".repeat(20_000))).toHaveLength(20_000);
  });

  test("refuses 20,001 rows", () => {
    expect(readErrors(HEADER + "\nAAPL,1,1".repeat(20_001))).toEqual([
      expect.stringMatching(/^0: .*20,000 rows/),
    ]);
  });

  test("counts neither empty rows nor the lines of a note", () => {
    const text = `${HEADER}\nAAPL,1,1,,"${"a\n".repeat(200)}"${'\n"",,'.repeat(200)}`;
    expect(readLots(text + "\nAAPL,1,1".repeat(19_900))).toHaveLength(19_901);
  });

  test("refuses more than 5 MB", () => {
    expect(readErrors("x".repeat(5 * 1024 * 1024 + 1))[0]).toMatch(/^0: .*5 MB/);
  });
});

test("returns one row or one error for any cells", () => {
  const cell = fc.string({ unit: fc.constantFrom(..."019.,-/e$p' A") });
  fc.assert(
    fc.property(fc.tuple(cell, cell, cell), (cells) => {
      const text = `symbol;quantity;cost;date\nAAPL;${cells.join(";")}`;
      const { rows, errors } = parseHoldingsCsv(text, "en-US");
      expect(rows.length + errors.length).toBe(1);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it("rejects a cost whose thousands comma spills into the note column", () => {
  const { errors } = parseHoldingsCsv("Symbol,Quantity,Cost,Note\nAAPL,2,1,500.25", "en-US");
  expect(errors).toEqual([{ line: 2, message: expect.stringContaining("1,500.25") }]);
});

it("refuses a file with two quantity columns of the same name", () => {
  const { errors } = parseHoldingsCsv("Symbol,Quantity,Cost,quantity\nAAPL,2,100,3", "en-US");
  expect(errors).toEqual([{ line: 0, message: expect.stringContaining("Two columns") }]);
});
