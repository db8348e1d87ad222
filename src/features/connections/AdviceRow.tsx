import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { IconWell, type IconName } from "../../components/Icon";
import { Label } from "../../components/Label";

interface AdviceRowProps {
  icon: IconName;
  title: string;
  detail: string;
  /** Screen readers announce its changes. */
  isLive?: boolean;
}

/** A row whose text is never cut short. */
export function AdviceRow({ icon, title, detail, isLive }: AdviceRowProps) {
  return (
    <View style={styles.row}>
      <IconWell name={icon} />
      <View style={styles.texts}>
        <Label size="row" strong aria-live={isLive ? "polite" : undefined}>
          {title}
        </Label>
        <Label color="quiet">{detail}</Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
});
