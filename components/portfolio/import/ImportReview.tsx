import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import type { ImportAnswers } from "@/core/portfolio/csv/importIssue";
import type { ImportPlan } from "@/core/portfolio/planImport";
import { CardList } from "../CardList";
import { CardRow } from "../CardRow";
import { AdditionRow } from "./AdditionRow";
import { buildReviewItems, type ReviewHeading, type ReviewItem } from "./buildReviewItems";
import { ImportSummary } from "./ImportSummary";
import { QuestionRow } from "./QuestionRow";

interface ImportReviewProps {
  fileName: string;
  plan: ImportPlan;
  answers: ImportAnswers;
  onAnswer: (answers: ImportAnswers) => void;
}

export function ImportReview({
  fileName,
  plan,
  answers,
  onAnswer,
}: ImportReviewProps): ReactElement {
  const items = useMemo(() => buildReviewItems(plan), [plan]);

  function renderHeading({ title, shortcut }: ReviewHeading): ReactElement {
    return (
      <View style={styles.heading}>
        <AppText role="heading" variant="label" tone="muted" style={styles.text}>
          {title}
        </AppText>
        {shortcut && (
          <Button mode="text" label={shortcut.label} onPress={() => onAnswer(shortcut.answers)} />
        )}
      </View>
    );
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    switch (item.type) {
      case "heading":
        return renderHeading(item);
      case "question":
        return (
          <CardRow {...item.edges} hasControls>
            <QuestionRow
              question={item.question}
              answer={answers[item.question.id]}
              onAnswer={(answer) => onAnswer({ [item.question.id]: answer })}
            />
          </CardRow>
        );
      case "addition":
        return (
          <CardRow {...item.edges}>
            <AdditionRow addition={item.addition} />
          </CardRow>
        );
      case "error":
        return (
          <CardRow {...item.edges}>
            <Badge label={`Line ${item.error.line}`} tone="warning" />
            <AppText variant="secondary" style={styles.text}>
              {item.error.message}
            </AppText>
          </CardRow>
        );
    }
  }

  return (
    <CardList
      data={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={<ImportSummary fileName={fileName} plan={plan} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE + 4,
    paddingTop: 4,
    paddingHorizontal: 4,
    flexDirection: "row",
    alignItems: "center",
  },
  text: { flex: 1 },
});
