import { DAY_MS } from "@/core/time/clock";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { markStoriesRead } from "../markStoriesRead";

const STORY = {
  key: "new",
  feedId: "wire",
  source: "Wire",
  title: "Rates fall",
  link: "https://wire.test/a",
  publishedAt: 0,
  isMarkedBreaking: false,
};

test("undoing Mark all as read keeps earlier marks", async () => {
  const runtime = await createTestRuntime();
  const { readStories, toast } = runtime.stores;
  readStories.markRead(["earlier"], runtime.services.clock.getNowMs());
  markStoriesRead(runtime, [STORY]);
  expect(Object.keys(readStories.getState().readAtByKey)).toEqual(["earlier", "new"]);
  toast.getState().message?.action?.onPress();
  expect(Object.keys(readStories.getState().readAtByKey)).toEqual(["earlier"]);
});

test("drops marks that have outlived their stories", async () => {
  const { readStories } = (await createTestRuntime()).stores;
  readStories.markRead(["old"], 0);
  readStories.markRead(["new"], 8 * DAY_MS);
  expect(Object.keys(readStories.getState().readAtByKey)).toEqual(["new"]);
});
