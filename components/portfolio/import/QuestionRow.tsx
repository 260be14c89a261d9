import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import type { ImportQuestion } from "@/core/portfolio/csv/importIssue";

interface QuestionRowProps {
  question: ImportQuestion;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
}

export function QuestionRow({ question, answer, onAnswer }: QuestionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="title">{question.prompt}</AppText>
      <ChipGroup>
        {question.options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            icon={value === answer ? "check" : undefined}
            accessibilityLabel={`${question.prompt} ${label}`}
            isSelected={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, marginBottom: -4, gap: 2 },
});
