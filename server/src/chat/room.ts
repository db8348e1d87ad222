import { isDeepStrictEqual } from "node:util";
import type { ChatErrorFrame, ChatFrame, ChatStatus } from "@scenelamp/contract/chat";
import type { ServerContext } from "../context";
import type { SocketClient } from "../sockets";
import { HOUR_MS, MINUTE_MS } from "../time";
import { createChannel, type Channel } from "./channel";
import { openEventLog } from "./eventLog";
import { createFollowWatch } from "./followWatch";
import { holdGrant, type HeldGrant } from "./grant";
import type { Links } from "./links";
import type { ChatSource } from "./source";

export type RoomNeeds = ServerContext & { source: ChatSource; links: Links };

/** An account's one connection to Twitch in this process, and the devices that share it. */
export function createRoom(accountId: string, { db, clock, log, settings, source, links }: RoomNeeds) {
  const audience = new Set<SocketClient>();
  const follows = createFollowWatch(source.app, { denied: announce, revoked: () => (validateAt = 0) });
  let channel: Channel | undefined;
  let grant: HeldGrant | undefined;
  let login: string | null = null;
  let announced: ChatStatus | undefined;
  let validateAt = 0;
  let steps = Promise.resolve();

  const tell = (frame: ChatFrame | ChatErrorFrame) => audience.forEach(({ send }) => send(frame));

  function inTurn(step: () => Promise<void>) {
    const done = steps.then(step);
    steps = done.catch(() => {});
    return done;
  }

  function status(): ChatStatus {
    const withoutGrant = login ? "expired" : "notLinked";
    return {
      channel: channel?.name ?? "",
      feed: channel?.feed() ?? "joining",
      link: source.app ? (grant ? "linked" : withoutGrant) : "notSetUp",
      login,
      followsDenied: follows.isDenied(),
    };
  }

  function announce() {
    follows.aim(channel, grant);
    if (isDeepStrictEqual(announced, status())) return;
    announced = status();
    tell({ type: "chatStatus", ...announced });
  }

  async function tuneTo(name: string) {
    const events = name && (await openEventLog(db, accountId, name));
    channel?.stop();
    channel = events ? createChannel(name, { source, log, events, tell, onChange: announce }) : undefined;
    // First, because devices clear their chat when its channel changes.
    announce();
    channel?.past().forEach(tell);
    channel?.start();
  }

  async function load() {
    const [{ twitchChannel }, link] = await Promise.all([settings.general(accountId), links.read(accountId)]);
    login = link?.login ?? null;
    if (!source.app || !link?.tokens) grant = undefined;
    else if (link.consentId !== grant?.consentId) {
      grant = holdGrant(source.app, links, link, link.tokens);
      validateAt = 0;
    }
    if (twitchChannel !== status().channel) await tuneTo(twitchChannel);
    announce();
  }

  /** Twitch demands this when a token is taken into use, and hourly from then on. */
  async function validateIfDue() {
    const now = clock.now().getTime();
    if (!grant || now < validateAt) return;
    const retryAt = (validateAt = now + MINUTE_MS);
    const isValid = await grant.validate();
    if (validateAt === retryAt) validateAt = now + HOUR_MS;
    // Takes follows up again if Twitch ended only their subscription.
    if (isValid) announce();
  }

  return {
    status,
    grant: () => grant,
    channelId: () => channel?.id(),
    reload: () => inTurn(load),
    admit: (client: SocketClient) =>
      inTurn(async () => {
        await load();
        client.send({ type: "chatStatus", ...status() });
        channel?.past().forEach(client.send);
        audience.add(client);
        client.onClose(() => audience.delete(client));
      }),
    needsUpkeep: (now: number) => (grant && now >= validateAt) || channel?.hasUnsavedEvents(),
    upkeep: () => Promise.all([validateIfDue(), channel?.saveEvents()]),
    close: () =>
      inTurn(async () => {
        const closed = channel;
        channel = grant = undefined;
        follows.stop();
        await closed?.saveEvents().finally(closed.stop);
      }),
  };
}

export type Room = ReturnType<typeof createRoom>;
