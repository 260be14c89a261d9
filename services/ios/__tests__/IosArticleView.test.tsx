import { render } from "@testing-library/react-native";
import { WebView } from "react-native-webview";
import { IosArticleView } from "../IosArticleView";

jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));

async function renderWebViewProps(onError = jest.fn()) {
  await render(
    <IosArticleView
      url="https://wire.test/a"
      onProgress={jest.fn()}
      onNavigate={jest.fn()}
      onError={onError}
    />,
  );
  return (WebView as unknown as jest.Mock).mock.lastCall[0];
}

test("keeps no cookies", async () => {
  expect((await renderWebViewProps()).incognito).toBe(true);
});

test.each([
  ["https://wire.test/b", true, true],
  ["http://wire.test/b", true, true],
  ["tel:5550100", true, false],
  ["itms-apps://wire.test/app", false, false],
  ["about:blank", false, true],
])("a request for %s with isTopFrame %s loads: %s", async (url, isTopFrame, isAllowed) => {
  const { onShouldStartLoadWithRequest } = await renderWebViewProps();
  expect(onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(isAllowed);
});

test.each([
  [404, 1],
  [503, 1],
  [403, 0],
])("status %d reports %d errors", async (statusCode, errorCount) => {
  const onError = jest.fn();
  (await renderWebViewProps(onError)).onHttpError({ nativeEvent: { statusCode } });
  expect(onError).toHaveBeenCalledTimes(errorCount);
});
