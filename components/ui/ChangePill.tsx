import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getToneColors, type Tone } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";
import { AppText } from "./AppText";

interface ChangePillProps {
  text: string;
  tone: Tone;
}

export function ChangePill({ text, tone }: ChangePillProps): ReactElement {
  const { backgroundColor } = getToneColors(useAppTheme(), tone);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <AppText
        variant="label"
        tone={tone}
        isNumeric
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 68,
    maxWidth: "100%",
    borderRadius: 8,
    paddingHorizontal: 7,
    paddingVertical: 2.5,
  },
});
