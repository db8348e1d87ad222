import { IoBulb, IoChatbubble, IoFilm, IoGrid, IoLink, IoPersonCircle, IoVolumeHigh } from "react-icons/io5";

export const TILE_ICONS = {
  scene: IoFilm,
  sound: IoVolumeHigh,
  quickMessage: IoChatbubble,
  link: IoLink,
  light: IoBulb,
};

export const PAGE_ICONS = {
  deck: IoGrid,
  sounds: TILE_ICONS.sound,
  links: TILE_ICONS.link,
  quickMessages: TILE_ICONS.quickMessage,
  account: IoPersonCircle,
};
