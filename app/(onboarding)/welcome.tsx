import type { ReactElement } from "react";
import { OnboardingScreen } from "@/components/onboarding/OnboardingScreen";

export default function WelcomeRoute(): ReactElement {
  return <OnboardingScreen />;
}
