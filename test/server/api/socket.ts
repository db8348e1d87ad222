import { CLOSE_CODES, MAX_FRAME_BYTES } from "@scenelamp/contract/socket";
import { expect, it } from "vitest";
import { openSocket } from "../../support/server";
import { newLink } from "../../support/server/edits";
import { signedIn } from "../../support/server/people";

export function socketCases(server) {
  it("tells an account's devices of a change, and nobody else", async () => {
    const [user, other] = [await signedIn(server), await signedIn(server)];
    const [phone, stranger] = [await user.connect(), await other.connect()];
    await user.save(newLink("a"));
    expect(await phone.next("settingsChanged")).toMatchObject({ revision: 1 });

    await other.call("POST", "/auth/logout");
    await stranger.closed;
    expect(stranger.frames.map(({ type }) => type)).not.toContain("settingsChanged");
  });

  it("answers a ping sent right behind the token, and ignores frames that it does not know", async () => {
    const { token } = await signedIn(server);
    const socket = await openSocket(server.url);
    for (const frame of [{ type: "auth", token }, { type: "fromNextYear" }, { type: "ping" }])
      socket.send(frame);
    await socket.next("heartbeat");
    expect(socket.frames[0]).toEqual({ type: "ready" });
  });

  it.each([
    ["a wrong token", '{"type":"auth","token":"made-up"}', CLOSE_CODES.signedOut],
    ["no token", '{"type":"auth"}', CLOSE_CODES.signedOut],
    ["another first frame", '{"type":"post","text":"Hi"}', CLOSE_CODES.badFrame],
    ["text that is no frame", "null", CLOSE_CODES.badFrame],
    ["an oversized frame", "x".repeat(MAX_FRAME_BYTES + 1), 1009],
  ])("closes on %s, having said nothing", async (_case, text, code) => {
    const socket = await openSocket(server.url);
    socket.raw.send(text);
    expect(await socket.closed).toBe(code);
    expect(socket.frames).toEqual([]);
  });
}
