import { randomUUID } from "node:crypto";
import { APP_RETURN_URL, ticketIn } from "@scenelamp/contract/chat";
import { GENERAL_ID } from "@scenelamp/contract/settings";
import { isAppOrBrowserBuild } from "../../../dev/server/chat";
import { startServer } from "../server";
import { startFakeTwitch, STREAMER } from ".";

/** Signs a new account up through the public routes, with a channel and quick messages. */
export async function addStreamer(server, { channel = STREAMER, quickMessages = [] } = {}) {
  await server.forgetLimits();
  const email = `${randomUUID()}@example.com`;
  const token = await server.signIn(email);
  const request = (method, path, body) => server.request(method, path, { token, body });
  const save = (...changes) =>
    request("PUT", "/settings", {
      since: 0,
      edits: changes.map((change) => ({ ...change, updatedAt: server.clock.now().getTime() })),
    });
  const channelEdit = (twitchChannel) => ({ collection: "general", id: GENERAL_ID, set: { twitchChannel } });

  await save(
    channelEdit(channel),
    ...quickMessages.map((text, order) => ({
      collection: "quickMessages",
      id: randomUUID(),
      set: { text, order },
    })),
  );
  return {
    email,
    token,
    request,
    setChannel: (name) => save(channelEdit(name)),
    beginLink: async () =>
      (await request("POST", "/twitch/attempts", { returnUrl: APP_RETURN_URL })).body.consentUrl,
    finishLink: (ticket) => request("PUT", "/twitch/link", { ticket }),
  };
}

/** Follows Twitch's redirect to our callback, as the browser does. */
export async function ticketFrom(callbackUrl) {
  const { headers } = await fetch(callbackUrl, { redirect: "manual" });
  return ticketIn(headers.get("location") ?? "");
}

/** The real server with the real Twitch adapter, and a fake Twitch behind it. */
export async function startChatServer({ forBrowser = false } = {}) {
  const twitch = await startFakeTwitch();
  const chatSource = twitch.source();
  if (forBrowser) chatSource.app.mayReturnTo = isAppOrBrowserBuild;
  const server = await startServer({ chatSource });
  const link = async (streamer, login) =>
    streamer.finishLink(await ticketFrom(twitch.consent(await streamer.beginLink(), login)));

  return {
    twitch,
    server,
    link,
    async addStreamer({ linked = false, ...settings } = {}) {
      const streamer = await addStreamer(server, settings);
      if (linked) await link(streamer);
      return streamer;
    },
    async stop() {
      await server.stop();
      twitch.stop();
    },
  };
}
