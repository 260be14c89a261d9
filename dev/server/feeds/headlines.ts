import type { OutletId } from "./fakeFeeds";

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;

/** Fictional headlines. One appears in two outlets, as a syndicated story does. */
export const HEADLINES: Record<OutletId, [ageMin: number, title: string][]> = {
  "harbor-wire": [
    [12, "Nvidia leads chip stocks higher as data center orders top forecasts"],
    [48, "S&P 500 edges toward a record while traders wait for inflation data"],
    [3 * HOUR_MIN, "Apple suppliers lift their outlook on strong holiday demand"],
    [7 * HOUR_MIN, "Shipping rates fall for a sixth week as port backlogs clear"],
    [20 * HOUR_MIN, "Tesla deliveries beat estimates, but margins stay in focus"],
    [2 * DAY_MIN, "Small businesses are hiring again, a new survey finds"],
  ],
  "harbor-bulletins": [
    [95, "Jobless claims fall to a four-month low"],
    [26 * HOUR_MIN, "Dow closes up 310 points as bank shares rally"],
  ],
  "meridian-markets": [
    [31, "Gold holds near its high as the dollar slips"],
    [2 * HOUR_MIN, "EUR/USD climbs after factory orders surprise to the upside"],
    [9 * HOUR_MIN, "Crude oil steadies ahead of the producers’ meeting"],
    [30 * HOUR_MIN, "Treasury yields ease after a well-bid ten-year auction"],
  ],
  "block-ledger": [
    [19, "Bitcoin funds draw their largest weekly inflow since spring"],
    [70, "Ethereum fees drop to a yearly low after network upgrade"],
    [4 * HOUR_MIN, "Solana trading volume doubles as new payment apps launch"],
    [11 * HOUR_MIN, "BTC options traders brace for Friday’s expiry"],
    [28 * HOUR_MIN, "Stablecoin bill clears committee with bipartisan support"],
    [3 * DAY_MIN, "Bitcoin miners turn spare power into a second business"],
  ],
  "closing-tape": [
    [52, "S&P 500 edges toward a record while traders wait for inflation data"],
    [5 * HOUR_MIN, "Microsoft and Amazon raise cloud spending plans for next year"],
    [14 * HOUR_MIN, "Five things to watch when earnings season opens"],
    [33 * HOUR_MIN, "Why analysts can’t agree on AAPL’s next big product"],
    [4 * DAY_MIN, "Vodafone sells its tower stake to cut debt"],
  ],
  "patient-investor": [
    [40, "What a decade of rebalancing taught me about doing less"],
    [2 * DAY_MIN, "The case for checking your portfolio once a month"],
  ],
  "quarterly-letter": [[30 * DAY_MIN, "Our letter to partners for the third quarter"]],
};

export const BREAKING_HEADLINES = [
  "Central bank cuts rates by half a point in surprise move",
  "Trading halted in chip stocks after export ruling",
  "Oil jumps 6% as producers agree on deeper cuts",
] as const;
