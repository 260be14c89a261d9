import type { Persistence } from "@/stores/persistence/createPersistence";
import { type AlertRulesStore, createAlertRulesStore } from "./alertRulesStore";
import { createNotificationsStore, type NotificationsStore } from "./notificationsStore";
import { createOnboardingStore, type OnboardingStore } from "./onboardingStore";

export interface AlertsStores {
  alertRules: AlertRulesStore;
  notifications: NotificationsStore;
  onboarding: OnboardingStore;
}

export function createAlertsStores(persistence: Persistence): AlertsStores {
  return {
    alertRules: createAlertRulesStore(persistence),
    notifications: createNotificationsStore(persistence),
    onboarding: createOnboardingStore(persistence),
  };
}
