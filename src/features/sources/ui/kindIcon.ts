import type { IconName } from "../../../components/Icon";

/** OBS's kinds differ by system and plug-in, but their ids share these words. The first match counts. */
const ICONS: [RegExp, IconName][] = [
  [/^group$/, "folder"],
  [/^scene$/, "layers"],
  [/game/, "game-controller"],
  [/input_capture|^jack/, "mic"],
  [/output_capture|audio/, "volume-high"],
  [/dshow|v4l2|av_?capture|camera|decklink|aja|ndi/, "videocam"],
  [/window|xcomposite/, "browsers"],
  [/monitor|display|screen|desktop|xshm/, "desktop"],
  [/browser/, "globe"],
  [/text/, "text"],
  [/slideshow/, "images"],
  [/image/, "image"],
  [/color/, "color-fill"],
  [/ffmpeg|vlc|media/, "film"],
];

export const kindIcon = (kind: string) => ICONS.find(([pattern]) => pattern.test(kind))?.[1] ?? "cube";
