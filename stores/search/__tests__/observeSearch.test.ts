import { observeSearch } from "../observeSearch";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("sends no request for a query that is superseded while typing", async () => {
  const searchTickers = jest.fn();
  const subscription = observeSearch({ searchTickers }, "b").subscribe();
  await jest.advanceTimersByTimeAsync(100);
  subscription.unsubscribe();
  await jest.runAllTimersAsync();
  expect(searchTickers).not.toHaveBeenCalled();
});

it("aborts a request that is superseded in flight", async () => {
  const searchTickers = jest.fn(() => new Promise(() => {}));
  const subscription = observeSearch({ searchTickers }, "b").subscribe();
  await jest.runAllTimersAsync();
  subscription.unsubscribe();
  expect(searchTickers.mock.calls[0][1].aborted).toBe(true);
});

it("reports a rejected request as a failed result", async () => {
  const onResult = jest.fn();
  observeSearch({ searchTickers: () => Promise.reject(new Error()) }, "b").subscribe(onResult);
  await jest.runAllTimersAsync();
  expect(onResult).toHaveBeenCalledWith({ status: "failed", tickers: [] });
});
