import type { Canvas, FilterPlan, InputPlan, Layer } from "../../../src/features/demo/studio/plan";

/** An input for both kinds of OBS: the fake reads the plan, and real OBS the settings. */
export interface TestInput extends InputPlan {
  settings: object;
  filters?: (FilterPlan & { settings: object })[];
}

export const VIDEO_SIZE = { width: 320, height: 180 };

const block = (colour: string, { width, height }: Canvas, x = 0) =>
  `<path fill="${colour}" d="M${x} 0h${width}v${height}h-${width}z"/>`;

const still = (colour: string, size: Canvas): Layer => ({ ...size, draw: () => block(colour, size) });

const generated = (name: string, graph: string) => ({
  name,
  kind: "ffmpeg_source",
  settings: { is_local_file: false, input: graph, input_format: "lavfi", restart_on_activate: false },
});

export function colourInput(name: string, colour: string, size: Canvas): TestInput {
  const abgr = Buffer.from(`${colour.slice(1)}ff`, "hex").readUInt32LE();
  return { name, kind: "color_source_v3", layer: still(colour, size), settings: { color: abgr, ...size } };
}

export const textInput = (name: string, text: string, size: number): TestInput => ({
  name,
  kind: "text_ft2_source_v2",
  layer: still("#ffffff", { width: Math.round(text.length * size * 0.6), height: size }),
  settings: { text, font: { face: "DejaVu Sans", style: "Bold", flags: 1, size } },
});

/** Moving pictures without sound, so that no two screenshots are alike. */
export const videoInput = (name: string, colour: string, graph: string): TestInput => ({
  ...generated(name, `${graph}:size=${VIDEO_SIZE.width}x${VIDEO_SIZE.height}`),
  sound: () => [],
  layer: {
    ...VIDEO_SIZE,
    draw: (seconds) =>
      block(colour, VIDEO_SIZE) + block("#eeeeee", { width: 20, height: 20 }, Math.floor(seconds * 10) % 300),
  },
});

export const soundInput = (name: string, graph: string): TestInput => ({
  ...generated(name, graph),
  sound: (seconds) => [0, 1].map((channel) => 0.25 + 0.2 * Math.sin(seconds * 6 + channel / 4)),
});
