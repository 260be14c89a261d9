import { createContext, use } from "react";
import type { Services } from "@/services/services";
import type { Stores } from "@/stores/createStores";
import type { Runtime } from "@/stores/runtime";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useStores(): Stores {
  return useRuntime().stores;
}

export function useLocale(): string {
  return useServices().device.locale;
}
