import { randomUUID } from "node:crypto";
import { RequestError, createDial } from "@scenelamp/contract/client";
import { onTestFinished } from "vitest";
import { WebSocket } from "ws";
import { createSession } from "../../website/src/account/session";

const FAILURES = { 401: "unauthorized", 403: "forbidden" };

/** What the tabs of one browser share, in Node: the cookie, the storage and the network. */
export function openBrowser(server) {
  const items = new Map();
  const headers = () => ({ cookie: browser.cookie, origin: server.url });

  const storage = {
    get length() {
      return items.size;
    },
    key: (index) => [...items.keys()][index],
    getItem: (key) => items.get(key) ?? null,
    removeItem: (key) => items.delete(key),
    setItem(key, value) {
      if (browser.isStorageFull && items.get(key) !== value)
        throw new DOMException("Full", "QuotaExceededError");
      items.set(key, value);
    },
  };

  async function request({ method = "GET", path, query, body, schema }) {
    if (browser.isOffline) throw new RequestError("unreachable");
    const answer = await server.request(method, `${path}?${new URLSearchParams(query)}`, {
      body,
      headers: headers(),
    });
    browser.cookie = answer.headers.get("set-cookie")?.split(";")[0] ?? browser.cookie;
    if (answer.status >= 400) throw new RequestError(FAILURES[answer.status] ?? "refused", answer.body);
    return schema.parse(answer.body);
  }

  function openTab() {
    let [isListening, unanswered] = [false, 0];
    class SocketWithCookie extends WebSocket {
      constructor(url) {
        super(url, { headers: headers() });
        this.once("message", () => (isListening = true));
      }
    }
    function counted(asked) {
      unanswered++;
      return request(asked).finally(() => unanswered--);
    }

    const dial = createDial(server.url, SocketWithCookie);
    const session = createSession({ api: { request: counted }, dial, storage, newId: randomUUID });
    const state = session.store.getState;
    onTestFinished(session.close);
    return {
      session,
      state,
      /** Until then, the tab is still going to ask whose cookie it holds. */
      isAtRest: () => isListening && unanswered === 0,
      syncState: () => state().workspace.sync.state.getState(),
      signIn: async (email) => session.signIn(email, await server.askForCode(email)),
      addMessage: async (text) => state().workspace.sync.edit.add("quickMessages", { text }),
    };
  }

  const endSignInOnServer = () => server.request("POST", "/auth/logout", { headers: headers() });
  const browser = { cookie: "", isOffline: false, isStorageFull: false, storage, openTab, endSignInOnServer };
  return browser;
}
