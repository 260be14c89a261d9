import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { IslandPreview } from "@/components/island/IslandPreview";
import { AppText } from "@/components/ui/AppText";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useAppTheme } from "@/hooks/useAppTheme";

interface PaywallHeroProps {
  title: string;
  sentences: string[];
}

export function PaywallHero({ title, sentences }: PaywallHeroProps): ReactElement {
  const { dark, gradient, colors } = useAppTheme();
  const glowColor = dark ? gradient[0] : colors.inversePrimary;
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.preview}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <RadialGradient id="paywallGlow" cx="50%" cy="50%" rx="50%" ry="50%">
              <Stop offset="0.3" stopColor={glowColor} stopOpacity={0.8} />
              <Stop offset="0.7" stopColor={glowColor} stopOpacity={0.2} />
              <Stop offset="1" stopColor={glowColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#paywallGlow)" />
        </Svg>
        <IslandPreview />
      </View>
      <AppText role="heading" variant="screenTitle" isCentered style={styles.title}>
        {title}
      </AppText>
      <View>
        {sentences.map((sentence) => (
          <AppText key={sentence} tone="muted" isCentered style={styles.sentence}>
            {sentence}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: "center", paddingBottom: 4, gap: 6 },
  preview: {
    flexGrow: 1,
    minHeight: 72,
    maxHeight: 140,
    marginHorizontal: -SCREEN_MARGIN,
    alignItems: "center",
    justifyContent: "center",
  },
  title: { fontSize: 30, lineHeight: 35 },
  sentence: { fontSize: 15, lineHeight: 21 },
});
