import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  quickMessages: { title: "Schnellnachrichten" },
  links: { title: "PC-Links" },
  sounds: { title: "Sounds" },
};
