import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/constants/typography";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label="Search tickers"
        placeholder={isLargeText ? "Search" : "Symbol or name"}
        value={query}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={dark ? "dark" : "light"}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {query !== "" && (
        <Touchable aria-label="Clear search" onPress={() => onChange("")} style={styles.clear}>
          <Icon name="close-circle" size={18} tone="muted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", borderRadius: 23, paddingLeft: 14, gap: 8 },
  input: { flex: 1, minWidth: 0, minHeight: 46, fontFamily: FONT_FAMILIES.regular, fontSize: 17 },
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
