import { z } from "zod";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({ isComplete: z.boolean() });

export type OnboardingStore = PersistedStore<z.infer<typeof stateSchema>>;

export function createOnboardingStore(persistence: Persistence): OnboardingStore {
  return persistence.createPersistedStore({
    key: "onboarding",
    version: 1,
    schema: stateSchema,
    initialState: { isComplete: false },
  });
}
