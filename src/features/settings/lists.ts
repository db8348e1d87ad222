/** The lists that are edited in the app. Tiles are arranged on the website. */
export const EDITED_LISTS = ["quickMessages", "links", "sounds"] as const;
export type EditedList = (typeof EDITED_LISTS)[number];

export const LIST_ICONS = { quickMessages: "chatbubble", links: "link", sounds: "volume-high" } as const;
