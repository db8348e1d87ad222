import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { space } from "../../app/theme";
import { CrashGuard } from "../../components/CrashGuard";
import { LinkBanner } from "../../features/connections";
import { TransitionButton, useScenesState } from "../../features/scenes";
import { StageMonitor } from "../../features/sources";
import { GAP, TRANSITION_WIDTH } from "./roomLayout";

interface StageProps {
  /** Transition goes under the two pictures, where there is no room between them. */
  narrow?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The program picture; in studio mode also the preview and Transition. Link trouble shows on top. */
export function Stage({ narrow, style }: StageProps) {
  const studioMode = useScenesState((state) => state.studioMode);
  const gap = narrow ? space.sm : GAP;
  return (
    <View style={[{ gap }, style]}>
      <CrashGuard>
        <View style={[styles.monitors, { gap }]}>
          {studioMode && <StageMonitor side="preview" style={styles.monitor} />}
          {studioMode && !narrow && <TransitionButton style={styles.transition} />}
          <StageMonitor side="program" style={styles.monitor} />
        </View>
        {studioMode && narrow && <TransitionButton wide />}
      </CrashGuard>
      <View style={[StyleSheet.absoluteFill, styles.trouble]}>
        <LinkBanner />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  monitors: { flex: 1, flexDirection: "row" },
  monitor: { flex: 1 },
  transition: { width: TRANSITION_WIDTH },
  trouble: { alignItems: "center", justifyContent: "center", padding: space.md, pointerEvents: "box-none" },
});
