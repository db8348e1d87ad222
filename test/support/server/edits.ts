import { EMPTY_DOCUMENT, GENERAL_ID, mergeRecords, readSettings } from "@scenelamp/contract/settings";

export const change = (collection: string, id: string, set, updatedAt = 1) => ({
  collection,
  id,
  set,
  updatedAt,
});
export const deletion = (collection: string, id: string, updatedAt = 1) => ({
  collection,
  id,
  deleted: true,
  updatedAt,
});
export const general = (set, updatedAt = 1) => change("general", GENERAL_ID, set, updatedAt);

export const newLink = (id: string, set = {}, updatedAt = 1) =>
  change(
    "links",
    id,
    { title: id, url: "https://example.com/", favourite: false, order: 1, ...set },
    updatedAt,
  );

export const newMessage = (id: string, text: string, order: number) =>
  change("quickMessages", id, { text, order });

export const newTile = (id: string, kind: string, refId: string) =>
  change("tiles", id, { kind, refId, size: "1x1", order: 1 });

export const times = (count: number, make) => Array.from({ length: count }, (_, index) => make(index));

export const settingsIn = ({ records }) => readSettings(mergeRecords(EMPTY_DOCUMENT, records));
