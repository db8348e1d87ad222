import { View } from "react-native";
import { radius, space, themedStyles } from "../app/theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Label } from "./Label";
import type { Action } from "./Placeholder";

export const NOTICE_TONES = {
  info: { icon: "information-circle", color: "accent" },
  success: { icon: "checkmark-circle", color: "healthy" },
  warning: { icon: "warning", color: "warning" },
  error: { icon: "alert-circle", color: "danger" },
} as const;

interface NoticeProps {
  tone?: keyof typeof NOTICE_TONES;
  icon?: IconName;
  title: string;
  detail?: string;
  action?: Action;
}

/** A message that stays in the page: what happened, and what to do about it. */
export function Notice({ tone = "info", icon, title, detail, action }: NoticeProps) {
  const styles = useStyles();
  const look = NOTICE_TONES[tone];
  return (
    <View role={tone === "error" ? "alert" : "status"} aria-live="polite" style={styles.notice}>
      <Icon name={icon ?? look.icon} color={look.color} />
      <View style={styles.texts}>
        <Label strong>{title}</Label>
        {detail ? <Label color="quiet">{detail}</Label> : null}
        {action && <Button kind="secondary" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    gap: 10,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", maxWidth: "100%", marginTop: space.sm },
}));
