import { randomUUID } from "node:crypto";
import { APP_RETURN_URL, ticketIn } from "@scenelamp/contract/chat";
import { isAppOrBrowserBuild } from "../../../dev/server/chat";
import { startServer } from "../server";
import { general, newMessage } from "../server/edits";
import { signedIn } from "../server/people";
import { startFakeTwitch, STREAMER } from ".";

/** Signs a new account up through the public routes, with a channel and quick messages. */
export async function addStreamer(server, { channel = STREAMER, quickMessages = [] } = {}) {
  await server.forgetLimits();
  const { email, token, call: request, save } = await signedIn(server);
  const now = () => server.clock.now().getTime();
  await save(
    general({ twitchChannel: channel }, now()),
    ...quickMessages.map((text, order) => newMessage(randomUUID(), text, order)),
  );
  return {
    email,
    token,
    request,
    save,
    setChannel: (twitchChannel) => save(general({ twitchChannel }, now())),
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
