import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { space } from "../../app/theme";
import { CrashGuard } from "../../components/CrashGuard";
import { TransitionButton, useScenesState } from "../../features/scenes";
import { StageMonitor } from "../../features/sources";
import { LinkTrouble } from "./LinkTrouble";
import { GAP, TRANSITION_WIDTH } from "./roomLayout";

interface StageProps {
  /** On a phone the pictures set their own height, and Transition goes under them. */
  narrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The program picture; in studio mode also the preview and Transition. Link trouble shows on top. */
export function Stage({ narrow, style }: StageProps) {
  const studioMode = useScenesState((state) => state.studioMode);
  const gap = narrow ? space.sm : GAP;
  const aspectRatio =
    Math.max(
      16 / 9,
      useScenesState((state) => state.aspect),
    ) * (studioMode ? 2.04 : 1);
  return (
    <View style={[{ gap }, style]}>
      <CrashGuard>
        <View style={[styles.monitors, { gap }, narrow ? [styles.shaped, { aspectRatio }] : styles.monitor]}>
          {studioMode && <StageMonitor side="preview" style={styles.monitor} />}
          {studioMode && !narrow && <TransitionButton style={styles.transition} />}
          <StageMonitor side="program" style={styles.monitor} />
        </View>
        {studioMode && narrow && <TransitionButton wide />}
      </CrashGuard>
      <LinkTrouble />
    </View>
  );
}

const styles = StyleSheet.create({
  monitors: { flexDirection: "row" },
  shaped: { alignSelf: "center", width: "100%", maxHeight: 260 },
  monitor: { flex: 1 },
  transition: { width: TRANSITION_WIDTH },
});
