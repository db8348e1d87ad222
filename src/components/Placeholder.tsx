import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";
import { space, useColors } from "../app/theme";
import { Button } from "./Button";
import { IconWell, type IconName } from "./Icon";
import { Label } from "./Label";

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface PlaceholderProps {
  /** Without an icon it shows a spinner. */
  icon?: IconName;
  title: string;
  detail?: string;
  action?: Action;
}

/** Stands where content is loading, missing or broken, and says what to do next. */
export function Placeholder({ icon, title, detail, action }: PlaceholderProps) {
  const colors = useColors();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.placeholder}>
      {icon ? (
        <IconWell name={icon} color="quiet" size={44} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <Label size="row" strong centered style={styles.text}>
        {title}
      </Label>
      {detail ? (
        <Label color="quiet" centered style={styles.text}>
          {detail}
        </Label>
      ) : null}
      {action && <Button kind="secondary" {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.lg,
  },
  text: { width: "100%", maxWidth: 340 },
  action: { marginTop: space.xs },
});
