import type { ColorRole } from "@scenelamp/contract/palette";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../app/theme";
import { Icon, IconWell, type IconName } from "./Icon";
import { Label } from "./Label";
import { Tappable } from "./Tappable";

export interface RowProps {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  detail?: string;
  /** The spoken name of a pressable row, where the title is not enough. */
  label?: string;
  onPress?: () => unknown;
  /** Makes a pressable row one of a set of choices, ticked when true. */
  chosen?: boolean;
  /** Controls at the row's end. They sit beside the pressable part, never inside it. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  /** One line each of smaller text, for cards. */
  compact?: boolean;
}

export function Row({
  icon,
  iconColor,
  title,
  detail,
  label,
  onPress,
  chosen,
  trailing,
  danger,
  disabled,
  compact,
}: RowProps) {
  const isChoice = chosen !== undefined;
  const { fontScale } = useWindowDimensions();
  const lines = (usual: number) => (compact ? 1 : Math.ceil(usual * fontScale));
  const bodyStyle = [styles.body, compact && styles.compact, Boolean(trailing) && styles.beforeTrailing];
  const body = (
    <>
      <IconWell name={icon} color={danger ? "danger" : iconColor} />
      <View style={styles.texts}>
        <Label
          size={compact ? "body" : "row"}
          strong
          color={danger ? "danger" : "ink"}
          dense={compact}
          numberOfLines={lines(2)}
        >
          {title}
        </Label>
        {detail ? (
          <Label size={compact ? "caption" : "body"} color="quiet" dense={compact} numberOfLines={lines(4)}>
            {detail}
          </Label>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          role={isChoice ? "radio" : "button"}
          aria-checked={chosen}
          label={label ?? title}
          accessibilityHint={detail}
          disabled={disabled}
          onPress={onPress}
          style={bodyStyle}
        >
          {body}
          {chosen && <Icon name="checkmark" color="accent" />}
          {!(isChoice || trailing || danger || compact) && (
            <Icon name="chevron-forward" color="quiet" size={18} />
          )}
        </Tappable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 64,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  compact: { gap: 10, minHeight: 58, paddingHorizontal: space.md },
  beforeTrailing: { paddingRight: space.xs },
  texts: { flex: 1 },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: space.sm },
});
