import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PageIntro } from "@/components/ui/PageIntro";
import { ScreenContent } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";

const EXAMPLE_ROWS = [
  ["Symbol", "Quantity", "Cost", "Date"],
  ["AAPL", "25", "189.40", "2024-05-20"],
  ["BTC", "0.42", "61250", "2024-09-12"],
];

export function ImportIntro(): ReactElement {
  return (
    <ScreenContent>
      <PageIntro
        icon="file-delimited-outline"
        title="Bring your holdings"
        message="Choose a CSV file from a spreadsheet, your broker or Skerry, one row per purchase."
      />
      <Section
        title="Example"
        footnote="Cost is per unit. Date and Note are optional. A file can have up to 20,000 rows or 5 MB."
      >
        <ListGroup>
          {EXAMPLE_ROWS.map((cells, rowIndex) => (
            <View key={cells[0]} accessible style={styles.row}>
              {cells.map((cell, cellIndex) => (
                <AppText
                  key={cell}
                  variant={rowIndex === 0 ? "label" : "secondary"}
                  tone={rowIndex === 0 ? "primary" : "default"}
                  maxFontSizeMultiplier={1.1}
                  style={cellIndex === cells.length - 1 ? styles.dateCell : styles.cell}
                >
                  {cell}
                </AppText>
              ))}
            </View>
          ))}
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon="eye-check-outline"
          title="You review it first"
          subtitle="Skerry asks about anything unclear."
        />
        <ListRow
          icon="content-duplicate"
          title="No duplicates"
          subtitle="Lots that you already have are skipped."
        />
        <ListRow
          icon="lock-outline"
          title="The file stays on this phone"
          subtitle="Only symbols are sent, to get their prices."
        />
      </ListGroup>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: 16, paddingVertical: 11, gap: 6 },
  cell: { flex: 3 },
  dateCell: { flex: 4 },
});
