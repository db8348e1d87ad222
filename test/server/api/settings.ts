import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { MAX_LIST_LENGTH, saveAnswerSchema, settingsAnswerSchema } from "@scenelamp/contract/settings";
import { beforeEach, expect, it } from "vitest";
import { DAY_MS } from "../../../server/src/time";
import { change, deletion, general, newLink, newTile, times } from "../../support/server/edits";
import { refused, signedIn } from "../../support/server/people";

const ids = (rows) => rows.map(({ id }) => id);

export function settingsCases(server) {
  let user;
  beforeEach(async () => void (user = await signedIn(server)));

  it("come back cleaned by the input rules", async () => {
    const sceneNames = [" Café ☕ ", "Half an emoji \ud83c", "Nul \0", "'); drop table accounts; --"];
    const { body } = await user.save(
      general({
        twitchChannel: "@Some_Name",
        aoePlayerId: "aoe4world.com/players/42-x",
        columns: 4,
        sceneNames,
      }),
      newLink("link", { url: "example.com/x" }),
      change("sounds", "sound", { title: " Horn ", pcFilePath: '"C:\\horn.mp3"', order: 1 }),
      change("quickMessages", "message", { text: "🎉".repeat(500), order: 1 }),
      newTile("tile", "scene", "Nul \0"),
    );
    expect(saveAnswerSchema.parse(body).refused).toEqual([]);
    expect(await user.settings()).toMatchObject({
      twitchChannel: "some_name",
      aoePlayerId: "42",
      columns: 4,
      sceneColumn: "left",
      sceneNames,
      links: [{ url: "https://example.com/x" }],
      sounds: [{ title: "Horn", pcFilePath: "C:\\horn.mp3" }],
      quickMessages: [{ text: "🎉".repeat(500) }],
      tiles: [{ refId: "Nul \0" }],
    });

    await user.save(general({ twitchChannel: "", aoePlayerId: null }, 2));
    expect(await user.settings()).toMatchObject({ twitchChannel: "", aoePlayerId: null, columns: 4 });
  });

  it("let the latest stamp win, not the latest to arrive, and keep a move apart from an edit", async () => {
    await user.save(newLink("a"));
    await user.save(change("links", "a", { title: "Latest" }, 30));
    await user.save(change("links", "a", { title: "Earlier" }, 20), change("links", "a", { order: 7 }, 40));
    expect((await user.settings()).links).toMatchObject([{ title: "Latest", order: 7 }]);
  });

  it("lose nothing when saves arrive side by side", async () => {
    await user.save(newLink("shared"));
    const sets = [{ title: "New" }, { favourite: true }, { order: -1 }];
    const edits = [
      ...times(12, (index) => newLink(`link${index}`)),
      ...sets.map((set) => change("links", "shared", set, 2)),
    ];
    await Promise.all(edits.map((edit) => user.save(edit)));

    const { links } = await user.settings();
    expect(links).toHaveLength(13);
    expect(links[0]).toMatchObject(Object.assign({}, ...sets));
  });

  it("keep a deleted row deleted, and delete its tiles, also one that comes late", async () => {
    await user.save(newLink("a"), newLink("b"), newTile("of-a", "link", "a"), newTile("of-b", "link", "b"));
    await user.save(deletion("links", "a", 2));
    await user.save(newLink("a", {}, 99));
    const { body } = await user.save(newTile("late", "link", "a"));

    expect(ids(body.records.filter(({ deleted }) => deleted)).sort()).toEqual(["a", "late", "of-a"]);
    expect(await user.settings()).toMatchObject({ links: [{ id: "b" }], tiles: [{ id: "of-b" }] });
  });

  it("keep the edits of a device whose clock is ahead, in their order, and let the next edit win", async () => {
    const nextYear = server.clock.now().getTime() + 365 * DAY_MS;
    await user.save(general({ columns: 6 }, nextYear), general({ columns: 5 }, nextYear + 1));
    expect((await user.settings()).columns).toBe(5);

    server.clock.advance(1000);
    const { serverTime } = (await user.call("GET", "/settings")).body;
    await user.save(general({ columns: 2 }, serverTime));
    expect((await user.settings()).columns).toBe(2);
  });

  it("give only what changed since a revision, and everything for one that never was", async () => {
    const since = async (revision) =>
      settingsAnswerSchema.parse((await user.call("GET", `/settings?since=${revision}`)).body);
    await user.save(newLink("a"), newLink("b"));
    const saved = await user.call("PUT", "/settings", { since: 1, edits: [deletion("links", "b")] });
    await user.save(newLink("a"));

    const changes = { revision: 2, complete: false, records: [{ id: "b", deleted: true }] };
    expect(saved.body).toMatchObject(changes);
    expect(await since(1)).toMatchObject(changes);
    expect(await since(2)).toMatchObject({ complete: false, records: [] });
    expect(await since(3)).toMatchObject({ revision: 2, complete: true, records: [{}, {}] });
  });

  it("refuse bad edits one by one, name each cause, and store the rest", async () => {
    const bad = [
      [newLink("script", { url: "javascript:alert(1)" }), /^set.url: urlNotWeb/],
      [newLink("long", { title: "x".repeat(41) }), /^set.title: tooLong/],
      [newLink("misspelt", { favorite: true }), /^set: .*favorite/],
      [newLink("dated", {}, "2027-01-01T00:00:00Z"), /^updatedAt: .*number/],
      [newLink("../id"), /^id: /],
      [change("pages", "a", {}), /^collection: /],
      [general({ columns: 7 }), /^set.columns: /],
      [deletion("general", "general"), /^set: /],
      [null, /^edit: /],
    ];
    const edits = bad.map(([edit]) => edit);
    const { body } = await user.save(...edits, change("links", "stranger", { title: "x" }), newLink("good"));
    expect(body.refused).toEqual([
      ...bad.map(([, cause], index) => ({ index, code: "invalid", message: expect.stringMatching(cause) })),
      { index: bad.length, code: "unknownRow" },
    ]);
    expect(ids((await user.settings()).links)).toEqual(["good"]);
  });

  it("take a full list of the longest rows in one request, and refuse one more", async () => {
    const longest = { title: "🎺".repeat(40), pcFilePath: `/${"🎺".repeat(999)}` };
    const sound = (order) => change("sounds", `sound${order}`, { ...longest, order });
    expect((await user.save(...times(MAX_LIST_LENGTH, sound))).body.refused).toEqual([]);

    const edits = [
      sound(500),
      change("sounds", "sound1", { title: "Edited" }, 2),
      deletion("sounds", "sound0"),
      sound(501),
    ];
    const { body } = await user.call("PUT", "/settings", { since: 1, edits });
    expect(body.refused).toEqual([{ index: 0, code: "listFull" }]);
    expect(ids(body.records).sort()).toEqual(["sound0", "sound1", "sound501"]);
  });

  it("refuse a request with too many edits as a whole", async () => {
    const answer = await user.save(...times(501, (index) => newLink(`link${index}`)));
    expect(answer).toMatchObject(refused(400, "invalidRequest"));
    expect(answer.body.message).toContain("500");
    expect((await user.settings()).links).toEqual([]);
  });

  it("refuse an oversized body by its stated length, before it is sent", async () => {
    const upload = request(`${server.url}/settings`, {
      method: "PUT",
      headers: {
        authorization: `Bearer ${user.token}`,
        "content-type": "application/json",
        "content-length": 5e6,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, "response");
    expect({ status: response.statusCode, body: await json(response) }).toMatchObject(
      refused(413, "tooLarge"),
    );
    upload.destroy();
  });

  it("are out of another account's reach, even by their ids", async () => {
    await user.save(newLink("mine", { title: "Mine" }), newTile("tile", "link", "mine"));
    const before = await user.settings();
    const accountId = (await user.me()).id;
    const other = await signedIn(server);

    expect((await other.call("GET", `/settings?accountId=${accountId}`)).body.records).toEqual([]);
    const { body } = await other.save({ ...change("links", "mine", { title: "Taken" }, 9), accountId });
    expect(body).toMatchObject({ records: [], refused: [{ code: "unknownRow" }] });
    await other.save(newLink("mine", { title: "Taken" }, 9));
    await other.save(deletion("links", "mine", 10));
    await other.call("DELETE", "/account");
    expect(await user.settings()).toEqual(before);
  });
}
