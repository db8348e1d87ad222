import type { General } from "@scenelamp/contract/settings";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, themedStyles } from "../../app/theme";

const OUTPUT_BUTTONS = 4;
const ROWS = 4;

const blocks = (count: number, style: StyleProp<ViewStyle>) =>
  Array.from({ length: count }, (_, index) => <View key={index} style={style} />);

/** The deck in outline: its row of outputs, the scene column and the grid. */
export function LayoutSketch({ columns, sceneColumn }: Pick<General, "columns" | "sceneColumn">) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.phone}>
      <View style={styles.outputs}>{blocks(OUTPUT_BUTTONS, styles.block)}</View>
      <View style={[styles.line, sceneColumn === "right" && styles.mirrored]}>
        {sceneColumn !== "hidden" && (
          <View style={styles.scenes}>{blocks(ROWS + 1, [styles.block, styles.scene])}</View>
        )}
        <View style={styles.grid}>
          {Array.from({ length: ROWS }, (_, row) => (
            <View key={row} style={styles.line}>
              {blocks(columns, styles.block)}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  phone: {
    alignSelf: "center",
    width: 148,
    height: 176,
    gap: space.xs,
    padding: space.sm,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  outputs: { flexDirection: "row", height: 24, gap: space.xs, marginBottom: 2 },
  line: { flex: 1, flexDirection: "row", gap: space.xs },
  mirrored: { flexDirection: "row-reverse" },
  scenes: { width: 32, gap: space.xs },
  grid: { flex: 1, gap: space.xs },
  block: { flex: 1, borderRadius: 5, backgroundColor: colors.line },
  scene: { backgroundColor: colors.accent },
}));
