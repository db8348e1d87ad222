interface Size {
  width: number;
  height: number;
}

type Box = Size & { left: number; top: number };

type RoomLayout = Record<"stage" | "scenes" | "sources" | "mixer" | "chat", Box>;

export const GAP = 12;
export const TRANSITION_WIDTH = 112;
/** Three portrait cards. */
const LEAST_SCENES_WIDTH = 264;
/** The link banner lies over the stage, and needs this much. */
const LEAST_STAGE_WIDTH = 230;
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

const splitBottom = (box: Box, height: number) => splitTop(box, box.height - height - GAP);

/** The left column is no wider than lets a 16:9 program picture and two rows of three cards fit. */
function landscapeColumns({ width, height }: Size) {
  const sources = clamp(width * 0.256, 284, 380);
  const chat = clamp(width * 0.25, 220, 380);
  const widestPictures = Math.max(420, (height - 112) / (9 / 16 + 2 * (3 / 16)));
  const spare = Math.max(0, width - sources - chat - 2 * GAP - widestPictures);
  return { sourcesWidth: sources + Math.round(spare / 2), chatWidth: chat + Math.round(spare / 2) };
}

/** The pictures take their canvas's shape, as far as that leaves room for the scenes below or beside. */
function splitStage(box: Box, aspect: number, studioMode: boolean) {
  const widthBeside = Math.round(
    Math.min(box.height * aspect, box.width / 2, box.width - GAP - LEAST_SCENES_WIDTH),
  );
  if (aspect < 1 && !studioMode && widthBeside >= LEAST_STAGE_WIDTH)
    return splitRight(box, box.width - GAP - widthBeside);
  const pictureWidth = studioMode ? (box.width - TRANSITION_WIDTH - 2 * GAP) / 2 : box.width;
  const most = Math.min(
    box.height * (studioMode ? 0.42 : 0.55),
    box.height - leastScenesHeight(box.width) - GAP,
  );
  return splitTop(box, clamp(Math.min(pictureWidth / aspect, most), 120, box.height / 1.8));
}

/**
 * Where each panel of the control room goes. Panels are placed, not nested, so that they keep
 * their scroll position and typed text when the tablet turns or studio mode comes on.
 */
export function roomLayout(
  size: Size,
  isLandscape: boolean,
  aspect: number,
  studioMode: boolean,
): RoomLayout {
  const room = { left: 0, top: 0, ...size };
  const { sourcesWidth, chatWidth } = isLandscape
    ? landscapeColumns(size)
    : { sourcesWidth: clamp(size.width * 0.38, 284, 380), chatWidth: 0 };
  const mixerHeight = clamp(size.height * 0.33, Math.min(THREE_CHANNELS_HEIGHT, size.height * 0.39), 340);
  const [main, side] = isLandscape ? splitRight(room, chatWidth) : splitBottom(room, mixerHeight);
  const [chatBesideMixer, mixerBesideChat] = isLandscape
    ? splitBottom(side, mixerHeight)
    : splitRight(side, sourcesWidth);

  if (studioMode) {
    const [stage, lists] = splitStage(main, aspect, true);
    const [scenes, sources] = splitRight(lists, sourcesWidth);
    return { stage, scenes, sources, chat: chatBesideMixer, mixer: mixerBesideChat };
  }
  const [pictures, column] = splitRight(main, sourcesWidth);
  const [stage, scenes] = splitStage(pictures, aspect, false);
  if (!isLandscape) return { stage, scenes, sources: column, chat: chatBesideMixer, mixer: mixerBesideChat };
  const [sources, mixer] = splitBottom(column, mixerHeight);
  return { stage, scenes, sources, mixer, chat: side };
}
