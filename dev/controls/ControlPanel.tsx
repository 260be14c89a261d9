import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { AppControls } from "./AppControls";
import { BillingControls } from "./BillingControls";
import { ClockControls } from "./ClockControls";
import { FaultControls } from "./FaultControls";
import { IslandControls } from "./IslandControls";
import { MarketControls } from "./MarketControls";
import { NewsControls } from "./NewsControls";
import { NotificationControls } from "./NotificationControls";
import { PhoneControls } from "./PhoneControls";
import { PortfolioControls } from "./PortfolioControls";
import { WidgetControls } from "./WidgetControls";

export function ControlPanel({ environment }: DevEnvironmentProps): ReactElement {
  return (
    <ScrollView testID="control-panel" style={styles.panel} contentContainerStyle={styles.content}>
      <AppControls />
      <PhoneControls environment={environment} />
      <ClockControls environment={environment} />
      <MarketControls environment={environment} />
      <FaultControls environment={environment} />
      <NotificationControls environment={environment} />
      <WidgetControls environment={environment} />
      <IslandControls environment={environment} />
      <NewsControls environment={environment} />
      <BillingControls environment={environment} />
      <PortfolioControls environment={environment} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 460 },
  content: { paddingVertical: 16, paddingRight: 16, gap: 10 },
});
