import { readFileSync } from "node:fs";
import { join } from "node:path";
import { PRODUCT_ID_BY_PLAN } from "../plan";

it("defines the app's three products in one group, with a free week on the weekly plan", () => {
  const path = join(__dirname, "../../../modules/store-kit/Skerry.storekit");
  const { weekly, monthly, yearly } = PRODUCT_ID_BY_PLAN;
  const freeWeek = { paymentMode: "free", subscriptionPeriod: "P1W" };

  expect(JSON.parse(readFileSync(path, "utf8")).subscriptionGroups).toMatchObject([
    {
      subscriptions: [
        { productID: weekly, recurringSubscriptionPeriod: "P1W", introductoryOffer: freeWeek },
        { productID: monthly, recurringSubscriptionPeriod: "P1M", introductoryOffer: null },
        { productID: yearly, recurringSubscriptionPeriod: "P1Y", introductoryOffer: null },
      ],
    },
  ]);
});
