import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/tones";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  isTitleBold?: boolean;
  subtitle?: string;
  subtitleTone?: Tone;
  icon?: IconName;
  value?: string;
  /** A control at the end of the row. It replaces the chevron and takes its own touches. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleTone,
  isTitleBold,
  subtitle,
  subtitleTone = "muted",
  icon,
  value,
  accessory,
  onPress,
  hasChevron = Boolean(onPress) && !accessory,
}: ListRowProps): ReactElement {
  const Content = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Content accessible onPress={onPress} style={styles.content}>
        {icon && <IconTile name={icon} />}
        <View style={styles.texts}>
          <AppText variant={isTitleBold ? "title" : "body"} tone={titleTone}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="secondary" tone={subtitleTone}>
              {subtitle}
            </AppText>
          )}
        </View>
        {value && (
          <AppText variant="secondary" tone="muted" isNumeric style={styles.value}>
            {value}
          </AppText>
        )}
        {hasChevron && <Icon name="chevron-right" size={20} tone="muted" />}
      </Content>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 16, gap: 12 },
  content: {
    flex: 1,
    minHeight: 54,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: "50%", textAlign: "right" },
});
