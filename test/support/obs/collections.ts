import { colord } from "colord";
import type { Canvas, CollectionPlan, ItemPlan, ScenePlan } from "../../../src/features/demo/studio/plan";
import { colourInput, soundInput, textInput, VIDEO_SIZE, videoInput, type TestInput } from "./inputs";

export interface CollectionOptions {
  /** Eight at least; the ninth and later ones are named "Segment 9" and so on. */
  scenes?: number;
  /** Adds a last scene, "Crowd", that holds this many sources: "Tile 1" and so on. */
  crowd?: number;
  /** Adds this many audio inputs to Starting Soon and Gameplay: "Audio 1" and so on. */
  audioInputs?: number;
  canvas?: Canvas;
}

export type TestCollection = CollectionPlan<TestInput>;

export const TEST_CANVAS = { width: 1280, height: 720 };

const DEVICES = {
  desktop1: soundInput("Desktop Audio", "anoisesrc=color=pink:amplitude=0.4,aformat=sample_fmts=s16"),
  mic1: soundInput("Shure SM7B", "sine=frequency=220,tremolo=f=1:d=0.9,volume=4"),
};

const at = (source: string, x = 0, y = 0, rest: Partial<ItemPlan> = {}): ItemPlan => ({
  source,
  x,
  y,
  ...rest,
});
const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const nthColour = (number: number) => colord({ h: (number * 137.5) % 360, s: 45, l: 32 }).toHex();

function mainCollection(options: CollectionOptions): TestCollection {
  const { scenes: count = 8, crowd = 0, audioInputs = 0, canvas = TEST_CANVAS } = options;
  const audio = upTo(audioInputs).map((number) => soundInput(`Audio ${number}`, `sine=${200 + number * 20}`));
  const tiles = upTo(crowd).map((number) =>
    colourInput(`Tile ${number}`, nthColour(number), { width: 60, height: 60 }),
  );
  const audioItems = audio.map(({ name }) => at(name));
  const inputs: TestInput[] = [
    {
      ...videoInput("Webcam", "#7a4fa3", "testsrc2=rate=10"),
      filters: [
        {
          name: "Black and White",
          kind: "color_filter_v2",
          enabled: false,
          settings: { saturation: -1 },
          tint: (colour) => colord(colour).grayscale().toHex(),
        },
      ],
    },
    videoInput("Game Capture", "#24405e", "life=rate=10:mold=10:life_color=#7fd17f:death_color=#24405e"),
    soundInput("Music", "sine=440"),
    colourInput("Backdrop", "#18243a", canvas),
    colourInput("Name Bar", "#b85f3b", { width: 520, height: 80 }),
    textInput("Name Text", "Ranked ladder", 44),
    textInput("Follower Alert", "New follower!", 56),
    textInput("Sponsor", "Sponsor", 40),
    ...audio,
    ...tiles,
  ];

  function titleCard(name: string, ...items: ItemPlan[]): ScenePlan {
    inputs.push(
      colourInput(`${name} Fill`, nthColour(inputs.length), canvas),
      textInput(`${name} Title`, name, 96),
    );
    return { name, items: [...items, at(`${name} Title`, 120, 280), at(`${name} Fill`)] };
  }

  const cornerCamera = at("Webcam", 930, 510);
  const scenes: ScenePlan[] = [
    titleCard("Starting Soon", ...audioItems, at("Music")),
    {
      name: "Gameplay",
      items: [
        ...audioItems,
        at("Sponsor", 40, 40, { hidden: true }),
        at("Alerts"),
        at("Lower Third", 40, 600),
        cornerCamera,
        at("Game Capture", 0, 0, { scale: canvas.width / VIDEO_SIZE.width, locked: true }),
      ],
    },
    {
      name: "Just Chatting",
      items: [at("Alerts"), at("Webcam", 930, 60), at("Webcam", 60, 60, { scale: 2.5 }), at("Backdrop")],
    },
    titleCard("Be Right Back", at("Music")),
    titleCard("Café ☕ 休憩", cornerCamera),
    titleCard('Q&A / "Guests" <b>1</b>'),
    { name: "Alerts", items: [at("Follower Alert", 760, 30)], hiddenInMultiview: true },
    { name: "Empty", items: [] },
  ];
  while (scenes.length < count) scenes.push(titleCard(`Segment ${scenes.length + 1}`, cornerCamera));
  if (crowd > 0) {
    const items = tiles.map(({ name }, index) => at(name, (index % 20) * 64, Math.floor(index / 20) * 64));
    scenes.push({ name: "Crowd", items });
  }

  const groups = [{ name: "Lower Third", items: [at("Name Text", 24, 14), at("Name Bar")] }];
  return { devices: DEVICES, name: "Main", program: "Starting Soon", scenes, groups, inputs };
}

const podcastCollection = ({ canvas = TEST_CANVAS }: CollectionOptions): TestCollection => ({
  devices: DEVICES,
  name: "Podcast",
  program: "Intro",
  scenes: [
    { name: "Intro", items: [at("Cover")] },
    { name: "Gameplay", items: [at("Host", 120, 280), at("Cover")] },
  ],
  groups: [],
  inputs: [colourInput("Cover", "#6a3040", canvas), textInput("Host", "Episode 12", 96)],
});

/**
 * What streamers' collections hold: a group, a nested scene, a source used twice, a hidden and a locked
 * item, a filter, an empty scene, odd names, and a scene name that a second collection also uses.
 */
export const testCollections = (options: CollectionOptions): [TestCollection, TestCollection] => [
  mainCollection(options),
  podcastCollection(options),
];
