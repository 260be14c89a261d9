import { type ReactElement, useRef, useState } from "react";
import {
  AccessibilityInfo,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useRuntime } from "@/hooks/useRuntime";
import { completeOnboarding } from "@/stores/alerts/completeOnboarding";
import { AlertIllustration } from "./AlertIllustration";
import { IslandIllustration } from "./IslandIllustration";
import { OnboardingCard } from "./OnboardingCard";
import { PageIndicator } from "./PageIndicator";
import { PrivacyIllustration } from "./PrivacyIllustration";

const CARDS = [
  {
    title: "Prices at the top\nof every app",
    message: "Pick up to six tickers. They stay live on the island and the Lock Screen.",
    illustration: <IslandIllustration />,
  },
  {
    title: "Know the moment\nit moves",
    message: "Choose a percentage and a time window. You get one notification per move.",
    illustration: <AlertIllustration />,
  },
  {
    title: "Your holdings\nstay with you",
    message: "They never leave this phone. There is no account, no ads and no tracking.",
    illustration: <PrivacyIllustration />,
  },
];

export function OnboardingScreen(): ReactElement {
  const runtime = useRuntime();
  const paddingBottom = useBottomInset();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollViewInstance>(null);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const [pageIndex, setPageIndex] = useState(0);
  const nextCard = CARDS[pageIndex + 1];

  function trackPage(offsetX: number): void {
    const nearestIndex = Math.round(offsetX / pageSize.width);
    if (CARDS[nearestIndex]) setPageIndex(nearestIndex);
  }

  function showNextPage(): void {
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * pageSize.width, animated: !isMotionReduced });
    AccessibilityInfo.announceForAccessibility(`${nextCard?.title}. ${nextCard?.message}`);
  }

  function finishOnboarding(): void {
    completeOnboarding(runtime);
  }

  return (
    <Screen>
      <View style={styles.header}>
        {nextCard && <Button mode="text" label="Skip" onPress={finishOnboarding} />}
      </View>
      <ScrollView
        ref={pagerRef}
        testID="onboarding-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
        onScroll={({ nativeEvent }) => trackPage(nativeEvent.contentOffset.x)}
        style={styles.pager}
      >
        {CARDS.map(({ illustration, ...texts }, index) => (
          <OnboardingCard
            key={texts.title}
            {...texts}
            size={pageSize}
            isCurrent={index === pageIndex}
          >
            {illustration}
          </OnboardingCard>
        ))}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <PageIndicator pageCount={CARDS.length} pageIndex={pageIndex} />
        <Button
          label={nextCard ? "Continue" : "Get started"}
          onPress={nextCard ? showNextPage : finishOnboarding}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, alignItems: "flex-end", paddingHorizontal: SCREEN_MARGIN },
  pager: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 22 },
});
