import AsyncStorage from "@react-native-async-storage/async-storage";
import { BUILT_IN_FEEDS } from "@/core/news/builtInFeeds";
import { createPriceSources } from "@/core/prices/createPriceSources";
import { systemClock } from "@/core/time/clock";
import { createRelayClient } from "../relayClient";
import type { Services } from "../services";
import { createIosBackgroundTaskService } from "./createIosBackgroundTaskService";
import { createIosBilling } from "./createIosBilling";
import { createIosDeviceService } from "./createIosDeviceService";
import { createIosPushService } from "./createIosPushService";
import { createIosWidgetService } from "./createIosWidgetService";
import { IosArticleView } from "./IosArticleView";
import { IosDatePicker } from "./IosDatePicker";
import { iosBiometricsService } from "./iosBiometricsService";
import { iosFileService } from "./iosFileService";
import { iosLiveActivityService } from "./iosLiveActivityService";
import { readAppConfig } from "./readAppConfig";

export function createIosServices(): Services {
  const config = readAppConfig();
  return {
    clock: systemClock,
    storage: AsyncStorage,
    device: createIosDeviceService(),
    files: iosFileService,
    priceSources: createPriceSources(config),
    push: createIosPushService(),
    billing: createIosBilling(),
    widgets: createIosWidgetService(),
    backgroundTask: createIosBackgroundTaskService(),
    relay: createRelayClient({ baseUrl: config.relayUrl }),
    liveActivity: iosLiveActivityService,
    biometrics: iosBiometricsService,
    DatePicker: IosDatePicker,
    builtInFeeds: BUILT_IN_FEEDS,
    ArticleView: IosArticleView,
  };
}
