import { palettes } from "@scenelamp/contract/palette";
import { Skia, TileMode } from "@shopify/react-native-skia";
import { TRACK_HEIGHT } from "../../components/Slider";
import { ROW_HEIGHT } from "./ChannelRow";
import { FLOOR_DB } from "./channels";

const PEAK_WIDTH = 2;
const MUTED_OPACITY = 0.35;
const ROUND = { x: TRACK_HEIGHT / 2, y: TRACK_HEIGHT / 2 };
const SQUARE = { x: 0, y: 0 };
const BAR_CORNERS = { topLeft: ROUND, bottomLeft: ROUND, topRight: SQUARE, bottomRight: SQUARE };

// As in OBS: green up to −20 dB, yellow up to −9 dB, then red. They are lamps, so both themes share them.
const { healthy, warning, program } = palettes.dark;
const ZONE_COLORS = [healthy, healthy, warning, warning, program, program];
const ZONE_EDGES_DB = [FLOOR_DB, -20, -20, -9, -9, 0];

export const shareOfScale = (db = FLOOR_DB) => 1 - db / FLOOR_DB;

/** In points: where a row's bar ends, and where its held peak stands. */
export interface Reading {
  bar: number;
  peak: number;
}

export function createMeterTools(width: number, mutedColor: string) {
  const lit = Skia.Paint();
  lit.setShader(
    Skia.Shader.MakeLinearGradient(
      { x: 0, y: 0 },
      { x: width, y: 0 },
      ZONE_COLORS.map((color) => Skia.Color(color)),
      ZONE_EDGES_DB.map((db) => shareOfScale(db)),
      TileMode.Clamp,
    ),
  );
  const dimmed = Skia.Paint();
  dimmed.setColor(Skia.Color(mutedColor));
  dimmed.setAlphaf(MUTED_OPACITY);
  return { recorder: Skia.PictureRecorder(), lit, dimmed };
}

type MeterTools = ReturnType<typeof createMeterTools>;

/** One frame of all meters. As Skia elements, each shape would cost a new paint in every frame. */
export function recordMeters({ recorder, lit, dimmed }: MeterTools, readings: Reading[], mutes: boolean[]) {
  "worklet";
  const canvas = recorder.beginRecording();
  readings.forEach(({ bar, peak }, row) => {
    const paint = mutes[row] ? dimmed : lit;
    const y = row * ROW_HEIGHT;
    canvas.drawRRect({ rect: { x: 0, y, width: bar, height: TRACK_HEIGHT }, ...BAR_CORNERS }, paint);
    canvas.drawRect({ x: peak - PEAK_WIDTH, y, width: PEAK_WIDTH, height: TRACK_HEIGHT }, paint);
  });
  return recorder.finishRecordingAsPicture();
}
