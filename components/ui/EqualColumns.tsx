import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsLargeText } from "@/hooks/useIsLargeText";

/** Lays its children out in equal columns, or stacks them at large text sizes. */
export function EqualColumns({ children }: PropsWithChildren): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.pair, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!isLargeText && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 10 },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
