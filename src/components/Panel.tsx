import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { radius, space, themedStyles, TOUCH_SIZE } from "../app/theme";
import { CrashGuard } from "./CrashGuard";
import { Label } from "./Label";

/** The rounded surface that a screen puts round a feature's panel. It fills its room, unless `inline`. */
export function Panel({ inline, children, style, ...rest }: ViewProps & { inline?: boolean }) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.panel, !inline && styles.filling, style]}>
      <CrashGuard>{children}</CrashGuard>
    </View>
  );
}

export const PANEL_HEADER_HEIGHT = TOUCH_SIZE + 2;

interface PanelHeaderProps {
  title: string;
  /** Quiet text after the title. */
  detail?: string | null;
  /** Buttons at the header's end. */
  children?: ReactNode;
}

export function PanelHeader({ title, detail, children }: PanelHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Label dense role="heading" size="title" numberOfLines={1}>
          {title}
        </Label>
        <Label dense size="caption" color="quiet" numberOfLines={1} style={styles.detail}>
          {detail}
        </Label>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  filling: { flex: 1 },
  panel: { overflow: "hidden", borderRadius: radius.panel, backgroundColor: colors.panel },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: PANEL_HEADER_HEIGHT,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  titles: { flex: 1, flexDirection: "row", alignItems: "baseline", gap: space.sm },
  detail: { flex: 1 },
}));
