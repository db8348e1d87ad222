import { randomUUID } from "node:crypto";
import { GENERAL_ID, type ListName, parseEdits, type Values } from "@scenelamp/contract/settings";
import { openAccount } from "../../server/src/accounts/lifecycle";
import { type Database, inTransaction } from "../../server/src/database";
import { readRevisions } from "../../server/src/settings/read";
import { saveEdits } from "../../server/src/settings/save";

export const SAMPLE_EMAIL = "streamer@example.com";

const SOUND_FOLDER = "C:\\Users\\Streamer\\Music\\Sounds";

const rows = <List extends ListName>(collection: List, values: Omit<Values[List], "order">[]) =>
  values.map((row, order) => ({ collection, id: randomUUID(), set: { ...row, order } }));

function sampleChanges() {
  const quickMessages = rows("quickMessages", [
    { text: "Thanks for the raid!" },
    { text: "Back in five minutes" },
    { text: "GG, well played" },
  ]);
  const links = rows("links", [
    { title: "Stream manager", url: "https://dashboard.twitch.tv/stream-manager", favourite: true },
    { title: "Build orders", url: "https://example.com/build-orders", favourite: false },
  ]);
  const sounds = rows(
    "sounds",
    ["Air horn", "Applause", "Drum roll"].map((title) => ({
      title,
      pcFilePath: `${SOUND_FOLDER}\\${title}.mp3`,
    })),
  );
  const tiles = rows("tiles", [
    { kind: "scene", refId: "Be Right Back", size: "2x2" },
    ...sounds.map(({ id }) => ({ kind: "sound", refId: id, size: "1x1" }) as const),
    ...links.map(({ id }) => ({ kind: "link", refId: id, size: "1x1" }) as const),
    ...quickMessages.map(({ id }) => ({ kind: "quickMessage", refId: id, size: "1x1" }) as const),
  ]);
  const general = {
    collection: "general",
    id: GENERAL_ID,
    set: { twitchChannel: "scenelamp", aoePlayerId: "1234567" },
  };
  return [general, ...quickMessages, ...links, ...sounds, ...tiles];
}

/** It signs in by mailed code like any other. Its lists are filled once, so edits outlast a restart. */
export const seedSampleAccount = (db: Database, now: Date) =>
  inTransaction(db, async (transaction) => {
    const accountId = await openAccount(transaction, SAMPLE_EMAIL, now);
    if ((await readRevisions(transaction, [accountId])).length > 0) return;
    const edits = sampleChanges().map((change) => ({ ...change, updatedAt: now.getTime() }));
    await saveEdits(transaction, accountId, parseEdits(edits), now);
  });
