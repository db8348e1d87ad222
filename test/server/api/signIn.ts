import { expect, it } from "vitest";
import { MINUTE_MS } from "../../../server/src/time";
import { times } from "../../support/server/edits";
import { newAddress, refused, signedIn, wrongCode } from "../../support/server/people";

export function signInCases(server) {
  const login = (body) => server.request("POST", "/auth/login", { body });

  it("mails a code that buys a token, whatever the case and spaces", async () => {
    const email = newAddress();
    const asked = await server.request("POST", "/auth/register", {
      body: { email: ` ${email.toUpperCase()} ` },
    });
    expect(asked).toMatchObject({ status: 202, body: { expiresInSeconds: 600 } });

    const { body } = await login({ email: `${email}\n`, code: ` ${server.codeFor(email)}` });
    expect(await server.request("GET", "/me", { token: body.token })).toMatchObject({ body: { email } });
  });

  it("answers alike for an address with and without an account", async () => {
    async function answersFor(email) {
      const answers = [
        await login({ email, code: "123456" }),
        await server.request("POST", "/auth/register", { body: { email } }),
        await login({ email }),
        await login({ email, code: wrongCode(server.codeFor(email)) }),
      ];
      return answers.map(({ status, body }) => ({ status, body }));
    }
    expect(await answersFor((await signedIn(server)).email)).toEqual(await answersFor(newAddress()));
  });

  it("takes a code once, even when it is sent twice at the same moment", async () => {
    const email = newAddress();
    const code = await server.askForCode(email);
    const answers = await Promise.all(times(3, () => login({ email, code })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it("takes a code only for its own address", async () => {
    const code = await server.askForCode(newAddress());
    expect(await login({ email: newAddress(), code })).toMatchObject(refused(400, "codeExpired"));
  });

  it("makes a new code each time, and takes only the latest", async () => {
    const email = newAddress();
    const codes = [
      await server.askForCode(email),
      await server.askForCode(email),
      await server.askForCode(email),
    ];
    const earlier = codes.find((code) => code !== codes[2]);
    expect(await login({ email, code: earlier })).toMatchObject(refused(400, "codeWrong"));
    expect(await login({ email, code: codes[2] })).toMatchObject({ status: 200 });
  });

  it.each([
    [9, { status: 200 }],
    [10, refused(400, "codeExpired")],
  ])("answers a code that is %i minutes old with %j", async (minutes, answer) => {
    const email = newAddress();
    const code = await server.askForCode(email);
    server.clock.advance(minutes * MINUTE_MS);
    expect(await login({ email, code })).toMatchObject(answer);
  });

  it.each([
    [4, { status: 200 }],
    [5, refused(400, "codeExpired")],
  ])("answers the right code after %i wrong ones, sent side by side, with %j", async (tries, answer) => {
    const email = newAddress();
    const code = await server.askForCode(email);
    await Promise.all(times(tries, () => login({ email, code: wrongCode(code) })));
    expect(await login({ email, code })).toMatchObject(answer);
  });

  it.each(["text/plain", "application/x-www-form-urlencoded"])(
    "says what to send in place of %s",
    async (type) => {
      const sent = { body: { email: newAddress() }, headers: { "content-type": type } };
      expect((await server.request("POST", "/auth/login", sent)).body.message).toContain("application/json");
    },
  );

  it.each([
    {},
    { email: "nobody" },
    { email: "a@example.com\r\nBcc: b@example.com" },
    { email: ["a@example.com"] },
    { email: "a@example.com", code: "" },
    { email: "a@example.com", code: 123456 },
    "{not json",
  ])("refuses %j and mails nothing", async (body) => {
    const mailed = server.mails.length;
    expect(await login(body)).toMatchObject(refused(400, "invalidRequest"));
    expect(server.mails).toHaveLength(mailed);
  });
}
