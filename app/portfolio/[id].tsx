import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { HoldingScreen } from "@/components/portfolio/HoldingScreen";

export default function HoldingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HoldingScreen tickerId={id} />;
}
