import AsyncStorage from "@react-native-async-storage/async-storage";
import { createPriceSources } from "@/core/prices/createPriceSources";
import { systemClock } from "@/core/time/clock";
import type { Services } from "../services";
import { createIosBackgroundTaskService } from "./createIosBackgroundTaskService";
import { createIosBilling } from "./createIosBilling";
import { createIosDeviceService } from "./createIosDeviceService";
import { createIosPushService } from "./createIosPushService";
import { createIosWidgetService } from "./createIosWidgetService";
import { iosFileService } from "./iosFileService";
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
  };
}
