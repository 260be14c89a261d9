import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { ScreenContent } from "@/components/ui/Screen";
import { AllocationRing } from "./AllocationRing";
import { IMPORT_PATH } from "./portfolioRoutes";

const ILLUSTRATION_SLICES = [46, 26, 17, 11].map((sharePct) => ({ tickerId: null, sharePct }));

interface EmptyPortfolioProps {
  onAdd: () => void;
}

export function EmptyPortfolio({ onAdd }: EmptyPortfolioProps): ReactElement {
  const router = useRouter();
  return (
    <ScreenContent>
      <EmptyState
        illustration={
          <View>
            <AllocationRing slices={ILLUSTRATION_SLICES} size={128} />
            <View style={[StyleSheet.absoluteFill, styles.center]}>
              <Icon name="lock-outline" size={34} tone="muted" />
            </View>
          </View>
        }
        title="No holdings yet"
        message="Add what you own to see its value, profit and loss. Holdings stay on this phone and are never uploaded."
      >
        <Button icon="plus" label="Add holding" onPress={onAdd} />
        <Button mode="text" label="Import from CSV" onPress={() => router.navigate(IMPORT_PATH)} />
      </EmptyState>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: "center", justifyContent: "center" },
});
