interface Size {
  width: number;
  height: number;
}

type Box = Size & { left: number; top: number };

type RoomLayout = Record<"stage" | "scenes" | "sources" | "mixer" | "chat", Box>;

interface Situation {
  isLandscape: boolean;
  /** Of OBS's canvas. */
  aspect: number;
  studioMode: boolean;
  isTyping: boolean;
}

export const GAP = 12;
export const TRANSITION_WIDTH = 112;
/** Three portrait cards. */
const LEAST_SCENES_WIDTH = 236;
/** The link banner over a portrait picture needs this much, and so does the mixer under it. */
const LEAST_STAGE_WIDTH = 224;
const LEAST_CHAT_WIDTH = 220;
/** A keyboard that leaves more than this, such as the strip of a hardware one, needs no other layout. */
const CROWDED_BELOW_HEIGHT = 440;
const THREE_CHANNELS_HEIGHT = 220;

const clamp = (value: number, least: number, most: number) =>
  Math.round(Math.min(most, Math.max(least, value)));

/** The header and three rows of small cards, which grow with the panel until another column fits. */
const leastScenesHeight = (width: number) => clamp(118 + width * 0.32, 240, 262);

function splitRight(box: Box, width: number): [Box, Box] {
  return [
    { ...box, width: box.width - width - GAP },
    { ...box, left: box.left + box.width - width, width },
  ];
}

function splitTop(box: Box, height: number): [Box, Box] {
  return [
    { ...box, height },
    { ...box, top: box.top + height + GAP, height: box.height - height - GAP },
  ];
}

const splitLeft = (box: Box, width: number) => splitRight(box, box.width - width - GAP);
const splitBottom = (box: Box, height: number) => splitTop(box, box.height - height - GAP);

function sideWidths({ width }: Size, isLandscape: boolean) {
  return {
    sources: clamp(width * (isLandscape ? 0.256 : 0.38), 284, 380),
    chat: clamp(width * 0.25, LEAST_CHAT_WIDTH, 380),
  };
}

/** The sides take what a 16:9 program picture over two rows of three cards cannot use. */
function widenedSides(size: Size) {
  const { sources, chat } = sideWidths(size, true);
  const widestPictures = Math.max(420, (size.height - 112) / (9 / 16 + 2 * (3 / 16)));
  const share = Math.round(Math.max(0, size.width - sources - chat - 2 * GAP - widestPictures) / 2);
  return { sources: sources + share, chat: chat + share };
}

const mixerHeightIn = ({ height }: Size) =>
  clamp(height * 0.33, Math.min(THREE_CHANNELS_HEIGHT, height * 0.42), 340);

/** The pictures take their canvas's shape, as far as that leaves room for the scenes below. */
function splitStage(box: Box, { aspect, studioMode }: Situation) {
  const pictureWidth = studioMode ? (box.width - TRANSITION_WIDTH - 2 * GAP) / 2 : box.width;
  const most = Math.min(box.height * 0.55, box.height - leastScenesHeight(box.width) - GAP);
  return splitTop(box, clamp(Math.min(pictureWidth / aspect, most), 120, box.height / 1.8));
}

function stageAboveScenes(room: Box, situation: Situation): RoomLayout {
  const { isLandscape, aspect, studioMode } = situation;
  const widths = isLandscape ? widenedSides(room) : sideWidths(room, false);
  const mixerHeight = mixerHeightIn(room);
  const [main, side] = isLandscape ? splitRight(room, widths.chat) : splitBottom(room, mixerHeight);
  const [chat, mixerBesideChat] = isLandscape
    ? splitBottom(side, mixerHeight)
    : splitRight(side, widths.sources);

  if (studioMode && aspect >= 1) {
    const [stage, lists] = splitStage(main, situation);
    const [scenes, sources] = splitRight(lists, widths.sources);
    return { stage, scenes, sources, chat, mixer: mixerBesideChat };
  }
  const [pictures, column] = splitRight(main, widths.sources);
  const [stage, scenes] = splitStage(pictures, situation);
  if (!isLandscape) return { stage, scenes, sources: column, chat, mixer: mixerBesideChat };
  const [sources, mixer] = splitBottom(column, mixerHeight);
  return { stage, scenes, sources, mixer, chat: side };
}

/** A portrait picture gets a column of its own, with the mixer under it. Null where that does not fit. */
function stageBesideScenes(room: Box, { isLandscape, aspect }: Situation): RoomLayout | null {
  const widths = sideWidths(room, isLandscape);
  const spare = room.width - LEAST_STAGE_WIDTH - LEAST_SCENES_WIDTH - widths.sources - 2 * GAP;
  if (spare < (isLandscape ? GAP + LEAST_CHAT_WIDTH : 0)) return null;
  const [main, chat] = isLandscape
    ? splitRight(room, Math.min(widths.chat, spare - GAP))
    : splitBottom(room, mixerHeightIn(room));
  const [pictures, sources] = splitRight(main, widths.sources);
  const mixerHeight = mixerHeightIn(main);
  const fittingWidth = (main.height - mixerHeight - GAP) * aspect;
  const stageWidth = clamp(fittingWidth, LEAST_STAGE_WIDTH, pictures.width - GAP - LEAST_SCENES_WIDTH);
  const [column, scenes] = splitLeft(pictures, stageWidth);
  const [stage, mixer] = splitBottom(column, mixerHeight);
  return { stage, scenes, sources, mixer, chat };
}

/** What a keyboard leaves holds the two panels that take typing, with the pictures between them. */
function aboveKeyboard(room: Box, { studioMode }: Situation): RoomLayout {
  const widths = sideWidths(room, true);
  const [main, chat] = splitRight(room, widths.chat);
  const [scenes, stage] = splitRight(main, widths.sources + (studioMode ? TRANSITION_WIDTH : 0));
  const folded = { ...stage, height: 0 };
  return { stage, scenes, chat, sources: folded, mixer: folded };
}

/**
 * Where each panel of the control room goes. Panels are placed, not nested, so that they keep
 * their scroll position and typed text when the tablet turns or studio mode comes on.
 */
export function roomLayout(size: Size, situation: Situation): RoomLayout {
  const { isLandscape, aspect, studioMode, isTyping } = situation;
  const room = { left: 0, top: 0, ...size };
  if (isTyping && isLandscape && size.height < CROWDED_BELOW_HEIGHT) return aboveKeyboard(room, situation);
  const beside = aspect < 1 && !studioMode && stageBesideScenes(room, situation);
  return beside || stageAboveScenes(room, situation);
}
