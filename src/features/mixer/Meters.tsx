import { palettes } from "@scenelamp/contract/palette";
import { Group, LinearGradient, Rect, RoundedRect } from "@shopify/react-native-skia";
import { useEffect, useEffectEvent } from "react";
import { useDerivedValue, useSharedValue, type SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { useColors } from "../../app/theme";
import { Drawing } from "../../components/Drawing";
import { TRACK_HEIGHT } from "../../components/Slider";
import { ROW_HEIGHT, TRACK } from "./ChannelRow";
import { FLOOR_DB } from "./channels";
import { useDesk, useMixer } from "./hooks";
import type { Levels } from "./levels";

const PEAK_WIDTH = 2;
const share = (db = FLOOR_DB) => 1 - db / FLOOR_DB;

// As in OBS: green up to −20 dB, yellow up to −9 dB, then red. They are lamps, so both themes share them.
const { healthy, warning, program } = palettes.dark;
const ZONES = {
  colors: [healthy, healthy, warning, warning, program, program],
  positions: [FLOOR_DB, -20, -20, -9, -9, 0].map((db) => share(db)),
};

/** For each row, in points: where its bar ends, and where its held peak stands. */
type Lengths = { bar: number; peak: number }[];

interface MeterProps {
  row: number;
  lengths: SharedValue<Lengths>;
}

function Meter({ row, lengths }: MeterProps) {
  const barWidth = useDerivedValue(() => lengths.get()[row]?.bar ?? 0);
  const peakX = useDerivedValue(() => (lengths.get()[row]?.peak ?? 0) - PEAK_WIDTH);
  const y = row * ROW_HEIGHT;
  return (
    <>
      <RoundedRect x={0} y={y} width={barWidth} height={TRACK_HEIGHT} r={TRACK_HEIGHT / 2} />
      <Rect x={peakX} y={y} width={PEAK_WIDTH} height={TRACK_HEIGHT} />
    </>
  );
}

interface MetersProps {
  /** The channels in view, and the row of the first. */
  names: string[];
  firstRow: number;
  width: number;
}

/** All meters in one canvas. Levels reach it through a shared value, so React does not render for them. */
export function Meters({ names, firstRow, width }: MetersProps) {
  const { quiet } = useColors();
  const { watchLevels, wishedMutes } = useMixer();
  const wishes = useStore(wishedMutes);
  const mutes = useDesk(({ sounds }) => names.map((name) => wishes.get(name) ?? sounds.get(name)?.isMuted));
  const lengths = useSharedValue<Lengths>([]);

  const draw = useEffectEvent((levels: Levels) => {
    const points = (db?: number) => Math.round(share(db) * width);
    lengths.set(
      names.map((name) => ({ bar: points(levels.get(name)?.db), peak: points(levels.get(name)?.peakDb) })),
    );
  });
  useEffect(() => watchLevels((levels) => draw(levels)), [watchLevels]);

  const metersOf = (muted: boolean) =>
    mutes.map((isMuted = false, row) => isMuted === muted && <Meter key={row} row={row} lengths={lengths} />);

  return (
    <Drawing
      width={width}
      height={(names.length - 1) * ROW_HEIGHT + TRACK_HEIGHT}
      style={{ position: "absolute", top: firstRow * ROW_HEIGHT + TRACK.top, left: TRACK.left }}
    >
      <Group>
        <LinearGradient start={{ x: 0, y: 0 }} end={{ x: width, y: 0 }} {...ZONES} />
        {metersOf(false)}
      </Group>
      <Group color={quiet} opacity={0.35}>
        {metersOf(true)}
      </Group>
    </Drawing>
  );
}
