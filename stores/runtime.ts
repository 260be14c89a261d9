import type { Services } from "@/services/services";
import { createStores, type Stores } from "./createStores";
import { createPersistence, type Persistence } from "./persistence/createPersistence";

/** The services and the state of one running app. It exists with or without a mounted UI. */
export interface Runtime {
  services: Services;
  stores: Stores;
  persistence: Persistence;
}

export function createRuntime(services: Services): Runtime {
  const persistence = createPersistence(services.storage);
  return { services, persistence, stores: createStores(persistence) };
}
