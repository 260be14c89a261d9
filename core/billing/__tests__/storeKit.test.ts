import fc from "fast-check";
import { FREE_ENTITLEMENT } from "../entitlement";
import { PRODUCT_ID_BY_PLAN } from "../plan";
import { buildEntitlement, buildPlans, type StoreKitProduct } from "../storeKit";

const ONE_WEEK = { unit: "week", count: 1 } as const;

const weeklyProduct: StoreKitProduct = {
  id: PRODUCT_ID_BY_PLAN.weekly,
  displayPrice: "1,99 €",
  price: 1.99,
  currencyCode: "EUR",
  isEligibleForIntroOffer: true,
  introOffer: { isFreeTrial: true, period: ONE_WEEK },
};

const monthlyTransaction = {
  id: "1",
  productId: PRODUCT_ID_BY_PLAN.monthly,
  isVerified: true,
  isFreeTrial: false,
  expiresAt: 2000,
  willAutoRenew: true,
};

describe("buildPlans", () => {
  it("uses the store's price text and offers the trial to an eligible customer", () => {
    expect(buildPlans([weeklyProduct])).toEqual([
      { id: "weekly", displayPrice: "1,99 €", price: 1.99, currency: "EUR", trial: ONE_WEEK },
    ]);
  });

  it.each([
    ["the customer is not eligible", { isEligibleForIntroOffer: false }],
    ["the product has no offer", { introOffer: undefined }],
    ["the offer is not free", { introOffer: { isFreeTrial: false, period: ONE_WEEK } }],
  ])("has no trial when %s", (_, changes) => {
    expect(buildPlans([{ ...weeklyProduct, ...changes }])).toMatchObject([{ trial: null }]);
  });

  it("orders the plans by period and ignores unknown products", () => {
    const productIds = [PRODUCT_ID_BY_PLAN.yearly, "other", PRODUCT_ID_BY_PLAN.weekly];
    const plans = buildPlans(productIds.map((id) => ({ ...weeklyProduct, id })));
    expect(plans.map((plan) => plan.id)).toEqual(["weekly", "yearly"]);
  });
});

describe("buildEntitlement", () => {
  it("is free without a transaction", () => {
    expect(buildEntitlement([])).toEqual(FREE_ENTITLEMENT);
  });

  it("keeps Pro for a current transaction whose expiry has passed, as in a grace period", () => {
    expect(buildEntitlement([monthlyTransaction])).toEqual({
      isPro: true,
      plan: "monthly",
      expiresAt: 2000,
      inTrial: false,
      willRenew: true,
    });
  });

  it("uses the transaction that expires last", () => {
    const yearly = { ...monthlyTransaction, productId: PRODUCT_ID_BY_PLAN.yearly, expiresAt: 9000 };
    expect(buildEntitlement([monthlyTransaction, yearly]).plan).toBe("yearly");
  });

  it("grants Pro exactly when a transaction is both verified and for a Pro product", () => {
    const transactionArbitrary = fc.record({
      id: fc.uuid(),
      productId: fc.constantFrom("other", ...Object.values(PRODUCT_ID_BY_PLAN)),
      isVerified: fc.boolean(),
      isFreeTrial: fc.boolean(),
      expiresAt: fc.option(fc.nat(), { nil: undefined }),
    });
    fc.assert(
      fc.property(fc.array(transactionArbitrary, { maxLength: 3 }), (transactions) => {
        const expected = transactions.some((item) => item.isVerified && item.productId !== "other");
        expect(buildEntitlement(transactions).isPro).toBe(expected);
      }),
      { seed: 1 },
    );
  });
});
