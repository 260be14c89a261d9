import type { BuiltInFeed } from "@/core/news/builtInFeeds";
import type { PriceSources } from "@/core/prices/priceSource";
import type { Clock } from "@/core/time/clock";
import type { ArticleView } from "./articleView";
import type { BackgroundTaskService } from "./backgroundTaskService";
import type { Billing } from "./billingService";
import type { BiometricsService } from "./biometricsService";
import type { DatePickerView } from "./datePickerView";
import type { DeviceService } from "./deviceService";
import type { FileService } from "./fileService";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LiveActivityService } from "./liveActivityService";
import type { PushService } from "./pushService";
import type { RelayClient } from "./relayClient";
import type { WidgetService } from "./widgetService";

/** Everything outside the app. An entry point creates it and passes it to `registerApp`. */
export interface Services {
  clock: Clock;
  storage: KeyValueStorage;
  device: DeviceService;
  files: FileService;
  priceSources: PriceSources;
  push: PushService;
  billing: Billing;
  widgets: WidgetService;
  backgroundTask: BackgroundTaskService;
  relay: RelayClient;
  liveActivity: LiveActivityService;
  biometrics: BiometricsService;
  DatePicker: DatePickerView;
  builtInFeeds: BuiltInFeed[];
  ArticleView: ArticleView;
}
