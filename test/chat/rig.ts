import { chatFrameSchema } from "@scenelamp/contract/chat";
import { afterAll, afterEach } from "vitest";
import { NO_CHAT, reduceChat } from "../../src/features/chat/state";
import { startChatServer } from "../support/twitch/chatServer";
import { waitUntil } from "../support/waiting";

/** A socket whose frames go through the app's own schema and reducer. */
export async function openDevice(server, { token }) {
  const socket = await server.connect(token);
  const sees = () =>
    socket.frames.flatMap((frame) => chatFrameSchema.safeParse(frame).data ?? []).reduce(reduceChat, NO_CHAT);
  await waitUntil(() => sees().status && (sees().status.feed !== "joining" || !sees().status.channel));
  return {
    ...socket,
    sees,
    texts: () => sees().messages.map(({ text }) => text),
    async post(text) {
      const id = crypto.randomUUID();
      socket.send({ type: "post", id, text });
      const { type, reason, detail } = await waitUntil(() => socket.frames.find((frame) => frame.id === id));
      return [type, reason, detail].filter(Boolean).join(": ");
    },
  };
}

/** One server and one fake Twitch for a test file. Each test's accounts leave Twitch when it ends. */
export async function setStage() {
  const stage = await startChatServer();
  const { server, twitch } = stage;
  const streamers = [];

  async function addStreamer(options) {
    streamers.push(await stage.addStreamer(options));
    return streamers.at(-1);
  }

  afterEach(async () => {
    for (const { setChannel, request } of streamers.splice(0)) {
      await setChannel("");
      await request("DELETE", "/twitch/link");
    }
    await waitUntil(() => twitch.readers().length + twitch.eventSockets() === 0);
    twitch.forget();
  });
  afterAll(stage.stop);

  return {
    ...stage,
    addStreamer,
    async goLive(options) {
      const streamer = await addStreamer(options);
      const device = await openDevice(server, streamer);
      return { streamer, device };
    },
    /** Linked, and with every call that opening the chat makes behind it. */
    async goLiveLinked() {
      const streamer = await addStreamer({ linked: true });
      const validations = twitch.calls("validate");
      const device = await openDevice(server, streamer);
      await waitUntil(() => twitch.calls("validate") > validations && twitch.calls("followers") > 0);
      await waitUntil(() => device.sees().badges["moderator/1"]);
      return { streamer, device };
    },
  };
}
