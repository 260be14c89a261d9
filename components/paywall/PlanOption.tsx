import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Skeleton } from "@/components/ui/Skeleton";
import { Touchable } from "@/components/ui/Touchable";
import { CARD_RADIUS } from "@/constants/layout";
import type { PlanText } from "@/core/billing/planText";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

interface PlanOptionProps {
  text: PlanText;
  displayPrice: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  text,
  displayPrice,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const borderColor = isSelected ? colors.primary : colors.surface;
  const labelParts = [text.name, `${displayPrice} ${text.pricePeriod}`, text.detail, text.badge];
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(", ")}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
    >
      <Icon
        name={isSelected ? "check-circle" : "circle-outline"}
        size={24}
        tone={isSelected ? "primary" : "muted"}
      />
      <View style={isLargeText ? styles.stackedContent : styles.content}>
        <View style={styles.description}>
          <View style={styles.nameLine}>
            <AppText variant="title">{text.name}</AppText>
            {text.badge && <Badge label={text.badge} tone="primary" />}
          </View>
          <AppText variant="secondary" tone="muted">
            {text.detail}
          </AppText>
        </View>
        <View style={!isLargeText && styles.priceColumn}>
          <AppText variant="title" weight="bold" style={styles.price}>
            {displayPrice}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {text.pricePeriod}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

export function PlanOptionSkeleton(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.option, { backgroundColor: colors.surface, borderColor: colors.surface }]}>
      <Skeleton width={24} height={24} radius={12} />
      <View style={styles.skeletonLines}>
        <Skeleton width={84} height={15} />
        <Skeleton width={150} height={11} />
      </View>
      <Skeleton width={54} height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 66,
    borderRadius: CARD_RADIUS,
    borderCurve: "continuous",
    borderWidth: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8 },
  stackedContent: { flex: 1, gap: 6 },
  description: { flexGrow: 1, flexShrink: 1, gap: 2 },
  nameLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  priceColumn: { alignItems: "flex-end" },
  price: { fontSize: 18, lineHeight: 23 },
  skeletonLines: { flex: 1, gap: 8 },
});
