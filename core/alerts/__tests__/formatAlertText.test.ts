import { formatAlertText } from "../formatAlertText";

const QUOTE = { tickerId: "crypto:PEPE", kind: "crypto", currency: "USD", delayMin: 0 };

it("keeps every digit of a tiny price", () => {
  const quote = { ...QUOTE, price: 0.00001462, precision: 8 };

  expect(formatAlertText(quote, { referencePrice: 0.000014, changePct: 4.43 }, 5, "en-US")).toEqual(
    {
      title: "PEPE +4.43% in 5 min",
      body: "Now $0.00001462, up from $0.00001400.",
    },
  );
});

it("says when the price is delayed", () => {
  const quote = { ...QUOTE, price: 98, precision: 2, delayMin: 15 };
  const { body } = formatAlertText(quote, { referencePrice: 100, changePct: -2 }, 5, "en-US");

  expect(body).toBe("Now $98.00, down from $100.00. Delayed 15 min.");
});

it("uses the user's decimal separator", () => {
  const quote = { ...QUOTE, price: 98, precision: 2 };
  const { title } = formatAlertText(quote, { referencePrice: 100, changePct: -2 }, 5, "de-DE");

  expect(title).toBe("PEPE −2,00% in 5 min");
});
