import type { TrackProgress } from "@scenelamp/contract/companion";
import { useEffect, useState } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useStore } from "zustand";
import { radius, space, themedStyles } from "../../app/theme";
import { Label } from "../../components/Label";
import { useCompanion } from "./hooks";

const TICK_MS = 250;
/** Holds the line's height, so that the buttons below stay put. */
const NO_TIME = "\u00a0";

function clock(milliseconds: number) {
  const seconds = Math.floor(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

function Bar({ progress, style }: { progress?: TrackProgress | null; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const percent = progress ? (100 * progress.positionMs) / progress.durationMs : 0;
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.played, { width: `${percent}%` }]} />
    </View>
  );
}

/** The thin line along the card's lower edge. */
export function ProgressLine() {
  const styles = useStyles();
  const progress = useStore(useCompanion().readings, ({ latest }) => latest?.progress);
  return progress ? <Bar progress={progress} style={styles.line} /> : null;
}

/** Runs on by the device's clock between the PC's readings. */
export function ProgressWithTimes() {
  const styles = useStyles();
  const { latest } = useStore(useCompanion().readings);
  const isPlaying = latest?.track?.isPlaying ?? false;
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  const sinceReading = latest && isPlaying ? Math.max(now - latest.at, 0) : 0;
  const read = latest?.progress;
  const progress = read && { ...read, positionMs: Math.min(read.positionMs + sinceReading, read.durationMs) };

  return (
    <View style={styles.block}>
      <Bar progress={progress} style={styles.bar} />
      <View style={styles.times}>
        {[progress?.positionMs, progress?.durationMs].map((time, side) => (
          <Label key={side} size="caption" color="quiet" tabular>
            {time === undefined ? NO_TIME : clock(time)}
          </Label>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.line,
    pointerEvents: "none",
  },
  played: { height: "100%", backgroundColor: colors.accent },
  line: { position: "absolute", right: radius.panel, bottom: 0, left: radius.panel, height: 2 },
  block: { gap: space.xs },
  bar: { height: 4 },
  times: { flexDirection: "row", justifyContent: "space-between" },
}));
