import { accountSchema } from "@scenelamp/contract/account";
import { expect, it } from "vitest";
import { DAY_MS, MINUTE_MS } from "../../../server/src/time";
import { newLink } from "../../support/server/edits";
import { newAddress, refused, signedIn } from "../../support/server/people";

const SIGNED_OUT = refused(401, "signedOut");

export function accountCases(server) {
  it.each(["GET /me", "GET /settings", "PUT /settings", "POST /auth/logout", "DELETE /account"])(
    "is needed for %s",
    async (route) => {
      expect(await server.request(...route.split(" "))).toMatchObject(SIGNED_OUT);
      expect(await server.request(...route.split(" "), { token: "made-up" })).toMatchObject(SIGNED_OUT);
    },
  );

  it("starts its 14 days at the first sign-in, and only then", async () => {
    const email = newAddress();
    await server.askForCode(email);
    server.clock.advance(30 * DAY_MS);
    const before = server.clock.now().getTime();
    const account = accountSchema.parse(await (await signedIn(server, email)).me());

    expect(account.plan).toBe("trial");
    expect(Date.parse(account.trialStartedAt)).toBeGreaterThanOrEqual(before);
    expect(Date.parse(account.trialEndsAt) - Date.parse(account.trialStartedAt)).toBe(14 * DAY_MS);
    server.clock.advance(DAY_MS);
    expect(await (await signedIn(server, email)).me()).toEqual(account);
  });

  it("is read-only after the trial, until its plan is active", async () => {
    const user = await signedIn(server);
    server.clock.advance(14 * DAY_MS - MINUTE_MS);
    expect(await user.save(newLink("early"))).toMatchObject({ status: 200 });

    server.clock.advance(MINUTE_MS);
    expect(await user.me()).toMatchObject({ plan: "expired" });
    expect(await user.save(newLink("late"))).toMatchObject(refused(403, "trialEnded"));
    expect((await user.settings()).links).toHaveLength(1);

    const socket = await user.connect();
    await server.setPlan(user.email, "active");
    await socket.next("accountChanged");
    expect(await user.me()).toMatchObject({ plan: "active" });
    expect(await user.save(newLink("late"))).toMatchObject({ status: 200 });
  });

  it("stays signed in while in use, and is signed out after 90 idle days", async () => {
    const [busy, idle] = [await signedIn(server), await signedIn(server)];
    server.clock.advance(89 * DAY_MS);
    await busy.me();
    server.clock.advance(DAY_MS);
    expect(await busy.call("GET", "/me")).toMatchObject({ status: 200 });
    expect(await idle.call("GET", "/me")).toMatchObject(SIGNED_OUT);
  });

  it("signs out one device and leaves the other", async () => {
    const tablet = await signedIn(server);
    const phone = await signedIn(server, tablet.email);
    const [tabletSocket, phoneSocket] = [await tablet.connect(), await phone.connect()];

    expect(await tablet.call("POST", "/auth/logout")).toMatchObject({ status: 204 });
    expect(await tabletSocket.closed).toBe(4401);
    expect(await tablet.call("GET", "/me")).toMatchObject(SIGNED_OUT);
    await phone.save(newLink("a"));
    expect(await phoneSocket.next("settingsChanged")).toMatchObject({ revision: 1 });
  });

  it.each(["POST /auth/logout", "DELETE /account"])(
    "takes %s with a JSON content type and no body",
    async (route) => {
      const { token, call } = await signedIn(server);
      const headers = { "content-type": "application/json" };
      expect(await server.request(...route.split(" "), { token, headers })).toMatchObject({ status: 204 });
      expect(await call("GET", "/me")).toMatchObject(SIGNED_OUT);
    },
  );

  it("ends every sign-in when it is deleted, and a new one starts empty", async () => {
    const tablet = await signedIn(server);
    const phone = await signedIn(server, tablet.email);
    const { id } = await tablet.me();
    await tablet.save(newLink("a"));
    const socket = await phone.connect();

    expect(await tablet.call("DELETE", "/account")).toMatchObject({ status: 204 });
    expect(await socket.closed).toBe(4401);
    const successor = await signedIn(server, tablet.email);
    expect(await phone.save(newLink("b"))).toMatchObject(SIGNED_OUT);
    expect((await successor.me()).id).not.toBe(id);
    expect((await successor.settings()).links).toEqual([]);
  });
}
