import { RequestError, createApi, createDial } from "@scenelamp/contract/client";
import WebSocket from "ws";
import { createAccount } from "../../../src/features/account/account";
import { createSettings } from "../../../src/features/settings/settings";
import { createTestCore } from "./core";

/** The app's account and settings, with their real clients, on a device in memory. */
export async function openAccountDevice(server, device = {}) {
  const core = createTestCore(device);
  const { storage, secrets, online } = core;
  const api = createApi(server.url);
  const requests = [];

  function request(asked) {
    requests.push(`${asked.method ?? "GET"} ${asked.path}`);
    return online.getState() ? api.request(asked) : Promise.reject(new RequestError("unreachable"));
  }

  const backend = { websiteUrl: server.url, api: { request }, dial: createDial(server.url, WebSocket) };
  const account = await createAccount({ backend, ...core });
  const settings = await createSettings({ ...core, account });

  return {
    ...core,
    account,
    settings,
    requests,
    /** Offline, every request fails. The socket is left alone. */
    setOnline: (isOnline) => online.setState(isOnline),
    async signIn(email) {
      await account.requestCode(email, "signIn", "en");
      await account.signIn(email, server.codeFor(email));
      await settings.refresh();
    },
    /** Quits the app, and opens it again on what it stored. */
    async restart() {
      await new Promise(setImmediate);
      core.dispose();
      return openAccountDevice(server, { ...device, storage, secrets, online });
    },
  };
}
