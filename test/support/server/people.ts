import { settingsIn } from "./edits";

let count = 0;

export const newAddress = () => `streamer${++count}@example.com`;

export const wrongCode = (code: string) => (code === "000000" ? "000001" : "000000");

/** One signed-in device, of a new account unless an address is given. */
export async function signedIn(server, email = newAddress()) {
  const token = await server.signIn(email);
  const call = (method: string, path: string, body?) => server.request(method, path, { token, body });
  return {
    email,
    token,
    call,
    me: async () => (await call("GET", "/me")).body,
    save: (...edits) => call("PUT", "/settings", { edits }),
    settings: async () => settingsIn((await call("GET", "/settings")).body),
    connect: (through = server) => through.connect(token),
  };
}

/** For `toMatchObject` on an answer. */
export const refused = (status: number, code: string) => ({ status, body: { code } });
