import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/hooks/useIsLargeText";

interface FigureColumnsProps {
  labels: ReactNode;
  figures: ReactNode;
}

/** Labels at the start and figures at the end of a row. They stack at large text sizes. */
export function FigureColumns({ labels, figures }: FigureColumnsProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      <View style={[styles.column, !isLargeText && styles.labels]}>{labels}</View>
      <View style={[styles.column, !isLargeText && styles.figures]}>{figures}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, columnGap: 10, rowGap: 2 },
  row: { flexDirection: "row" },
  column: { gap: 1 },
  labels: { flex: 1 },
  figures: { maxWidth: "60%", alignItems: "flex-end" },
});
