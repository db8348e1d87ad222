import type { ColorRole } from "@scenelamp/contract/palette";
import { LinearGradient, Path } from "@shopify/react-native-skia";
import { colord } from "colord";
import { memo } from "react";
import { View } from "react-native";
import { themedStyles, useColors } from "../../app/theme";
import { Drawing } from "../../components/Drawing";
import { useSize } from "../../shared/useSize";

const STROKE = 2;
const HEADROOM = 1.15;

interface BitrateChartProps {
  history: number[];
  /** How many of the newest bitrates to draw. Fewer than that are spread over the whole width. */
  span: number;
  height: number;
  color: ColorRole;
}

/** The scale starts at zero, so a steady stream is a calm line and only a real dip looks like one. */
export const BitrateChart = memo(function BitrateChart({ history, span, height, color }: BitrateChartProps) {
  const styles = useStyles();
  const ink = useColors()[color];
  const [{ width }, onLayout] = useSize();
  const rates = history.length === 1 ? [...history, ...history] : history.slice(-span);
  const top = Math.max(...rates, 1) * HEADROOM;
  const points = rates.map((kbps, index) => {
    const x = (index / (rates.length - 1)) * width;
    return `${x} ${height - STROKE / 2 - (kbps / top) * (height - STROKE)}`;
  });
  const line = `M ${points.join(" L ")}`;
  const fade = [0.3, 0].map((alpha) => colord(ink).alpha(alpha).toRgbString());
  return (
    <View onLayout={onLayout} style={{ height }}>
      {rates.length === 0 ? (
        <View style={styles.baseline} />
      ) : (
        <Drawing width={width} height={height} style={styles.drawing}>
          <Path path={`${line} V ${height} H 0 Z`}>
            <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: height }} colors={fade} />
          </Path>
          <Path path={line} color={ink} style="stroke" strokeWidth={STROKE} strokeJoin="round" />
        </Drawing>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  drawing: { position: "absolute" },
  baseline: { height: STROKE, marginVertical: "auto", borderRadius: STROKE, backgroundColor: colors.line },
}));
