import type { PriceSources } from "@/core/prices/priceSource";
import type { Clock } from "@/core/time/clock";
import type { DeviceService } from "./deviceService";
import type { FileService } from "./fileService";
import type { KeyValueStorage } from "./keyValueStorage";

/** Everything outside the app. An entry point creates it and passes it to `registerApp`. */
export interface Services {
  clock: Clock;
  storage: KeyValueStorage;
  device: DeviceService;
  files: FileService;
  priceSources: PriceSources;
}
