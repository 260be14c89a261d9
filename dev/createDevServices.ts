import { createPriceSources } from "@/core/prices/createPriceSources";
import { createStoreKitBilling } from "@/services/createStoreKitBilling";
import { createRelayClient } from "@/services/relayClient";
import { browserFileService } from "./fakes/browserFileService";
import { createFakeBackgroundTaskService } from "./fakes/createFakeBackgroundTaskService";
import { createFakeBiometrics } from "./fakes/createFakeBiometrics";
import { createFakeDeviceService } from "./fakes/createFakeDeviceService";
import { createFakeLiveActivityService } from "./fakes/createFakeLiveActivityService";
import { createFakePushService } from "./fakes/createFakePushService";
import { createFakeStorage } from "./fakes/createFakeStorage";
import { createFakeStoreKit } from "./fakes/createFakeStoreKit";
import { createFakeWidgetService } from "./fakes/createFakeWidgetService";
import { FakeArticleView } from "./fakes/FakeArticleView";
import { FakeDatePicker } from "./fakes/FakeDatePicker";
import type { SimulatedPhone } from "./phone/simulatedPhone";
import { getFakeFeeds } from "./server/feeds/fakeFeeds";

/** `Services` with the stand-ins' own types, which expose their switches. */
export type DevServices = ReturnType<typeof createDevServices>;

/** The network clients are the real ones, pointed at the development server. */
export function createDevServices(phone: SimulatedPhone) {
  const { clock, gatewayUrl } = phone;
  const storage = createFakeStorage(phone);
  const storeKit = createFakeStoreKit(phone, storage);
  return {
    clock,
    storage,
    storeKit,
    device: createFakeDeviceService(phone),
    files: browserFileService,
    priceSources: createPriceSources({
      coinbaseUrl: `${gatewayUrl}/coinbase`,
      coinbaseWebSocketUrl: `${gatewayUrl.replace("http", "ws")}/coinbase/ws`,
      yahooUrl: `${gatewayUrl}/yahoo`,
      clock,
    }),
    push: createFakePushService(phone),
    billing: createStoreKitBilling(storeKit),
    widgets: createFakeWidgetService(),
    backgroundTask: createFakeBackgroundTaskService(),
    relay: createRelayClient({ baseUrl: `${gatewayUrl}/relay` }),
    liveActivity: createFakeLiveActivityService(phone),
    biometrics: createFakeBiometrics(),
    DatePicker: FakeDatePicker,
    builtInFeeds: getFakeFeeds(`${gatewayUrl}/feeds`),
    ArticleView: FakeArticleView,
  };
}
