import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from "react";
import {
  AccessibilityInfo,
  Pressable,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";
import { FONT_FAMILIES, MAX_FONT_SCALE } from "@/constants/typography";
import { useAppTheme } from "@/hooks/useAppTheme";
import { AppText } from "./AppText";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** Shown after the value, such as % or USD. */
  unit?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  unit,
  error,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  // In a sheet, `value` arrives through a portal one render late, which would move the cursor.
  const [text, setText] = useState(value);
  useLayoutEffect(() => setText(value), [value]);
  // iOS does not announce the alert role.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);
  const validBorderColor = isFocused ? colors.primary : colors.switchTrack;
  const isNumeric = inputProps.inputMode === "decimal" || inputProps.inputMode === "numeric";
  return (
    <View style={[styles.field, style]}>
      <Pressable
        accessible={false}
        onPress={() => inputRef.current?.focus()}
        style={[styles.box, { borderColor: error ? colors.error : validBorderColor }]}
      >
        <AppText aria-hidden variant="secondary" tone="muted">
          {label}
        </AppText>
        <View style={styles.valueRow}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? unit}
            keyboardAppearance={dark ? "dark" : "light"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.onSurfaceVariant}
            selectionColor={colors.primary}
            {...inputProps}
            value={text}
            onChangeText={(typedText) => {
              setText(typedText);
              onChangeText?.(typedText);
            }}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, isNumeric && styles.numericInput, { color: colors.onSurface }]}
          />
          {unit && <AppText tone="muted">{unit}</AppText>}
        </View>
      </Pressable>
      {error && (
        <AppText role="alert" variant="secondary" tone="loss" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: { borderWidth: 1.5, borderRadius: 16, paddingHorizontal: 14, paddingVertical: 9 },
  valueRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 28,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 17,
  },
  numericInput: { fontFamily: FONT_FAMILIES.semibold, fontSize: 21 },
  error: { paddingHorizontal: 4 },
});
