import { hasDynamicIsland } from "../hasDynamicIsland";

test.each([
  ["iPhone14,7", false],
  ["iPhone15,2", true],
  ["iPhone17,5", false],
  ["iPhone18,4", true],
  ["iPhone18,5", false],
])("the known model %s gives %s whatever the inset", (modelId, expected) => {
  expect([hasDynamicIsland(modelId, 47), hasDynamicIsland(modelId, 59)]).toEqual([
    expected,
    expected,
  ]);
});

test.each(["iPhone25,1", "arm64", null])("the inset decides for the model %s", (modelId) => {
  expect([hasDynamicIsland(modelId, 47), hasDynamicIsland(modelId, 59)]).toEqual([false, true]);
});
