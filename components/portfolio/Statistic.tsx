import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";

interface StatisticProps {
  label: string;
  value: string;
}

export function Statistic({ label, value }: StatisticProps): ReactElement {
  return (
    <View accessible>
      <AppText variant="secondary" tone="muted">
        {label}
      </AppText>
      <AppText variant="title" isNumeric>
        {value}
      </AppText>
    </View>
  );
}
