import { openSocket } from "./socket";

/** What a test does to a server, real or in memory, through its public routes and its mails alone. */
export function visitor(url: string, mails) {
  async function request(method: string, path: string, { token = "", body = undefined, headers = {} } = {}) {
    const response = await fetch(url + path, {
      method,
      redirect: "manual",
      body: typeof body === "string" ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  /** The code in the latest mail. It is there as soon as the server has answered the request for it. */
  const codeFor = (email: string) => mails.findLast(({ to }) => to === email)?.text.match(/\b\d{6}\b/)[0];

  async function askForCode(email: string) {
    const { status, body } = await request("POST", "/auth/login", { body: { email } });
    if (status !== 202) throw new Error(`No code was mailed: ${body.message}`);
    return codeFor(email);
  }

  return {
    url,
    mails,
    request,
    codeFor,
    askForCode,
    /** Gives the token. */
    async signIn(email: string) {
      const code = await askForCode(email);
      return (await request("POST", "/auth/login", { body: { email, code } })).body.token;
    },
    /** Gives a socket that has had its `ready` frame. */
    async connect(token: string) {
      const socket = await openSocket(url);
      socket.send({ type: "auth", token });
      await socket.next("ready");
      return socket;
    },
  };
}
