import type { Account as Profile } from "@scenelamp/contract/account";
import {
  RequestError,
  createServerSocket,
  failureOf,
  routes,
  type Api,
  type ApiRequest,
  type ServerSocket,
  type SignInIntent,
} from "@scenelamp/contract/client";
import { serverFrameSchema } from "@scenelamp/contract/socket";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { openCredentials } from "./credentials";
import { openRevocations } from "./revocations";
import type { AccountServices, Backend } from "./services";

export type AccountState =
  /** `unavailable`: this build has no server. */
  | { status: "unavailable" | "signedOut"; profile: null }
  /** `lapsed`: the server has ended the sign-in. The account's data waits on the device for a new one. */
  | { status: "signedIn" | "lapsed"; profile: Profile };

export interface Account {
  store: Readable<AccountState>;
  /** Calls as the signed-in user. Without one it refuses, and nothing is sent. */
  api: Api;
  /** Connected for as long as somebody is signed in. */
  socket: ServerSocket;
  websiteUrl: string | null;
  requestCode(email: string, intent: SignInIntent, language: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  signOut(): void;
  deleteAccount(): Promise<void>;
  /** Calls back when the device has a network again or the app returns to the foreground. */
  onWake(listener: () => void): void;
}

const NO_BACKEND: Backend = {
  websiteUrl: null,
  api: { request: () => Promise.reject(new RequestError("unreachable")) },
  dial: () => ({ send: () => undefined, close: () => undefined }),
};

export async function createAccount(needs: Core & AccountServices): Promise<Account> {
  const { api: server, dial, websiteUrl } = needs.backend ?? NO_BACKEND;
  const credentials = await openCredentials(needs);
  const revocations = await openRevocations(needs, server);
  const socket = createServerSocket(dial, lapse);
  let token = needs.backend && credentials.token;
  /** A code works once, so the token that it bought is kept in case the rest of the sign-in fails. */
  let bought: { email: string; code: string; token: string } | undefined;

  const store = createStore<AccountState>(() => {
    if (!needs.backend) return { status: "unavailable", profile: null };
    const { profile } = credentials;
    return profile ? { status: token ? "signedIn" : "lapsed", profile } : { status: "signedOut", profile };
  });

  function end(state: AccountState) {
    token = null;
    credentials.dropToken();
    socket.close();
    store.setState(state);
  }

  function lapse() {
    const { profile } = store.getState();
    if (profile) end({ status: "lapsed", profile });
  }

  const forget = () => end({ status: "signedOut", profile: null });

  async function request<Answer>(asked: ApiRequest<Answer>) {
    const usedToken = token;
    if (!usedToken) throw new RequestError("unauthorized");
    const answer = await server.request({ ...asked, token: usedToken }).catch((error: unknown) => {
      if (token === usedToken && failureOf(error) === "unauthorized") lapse();
      if (failureOf(error) === "forbidden" && asked.method === "PUT") readProfile();
      throw error;
    });
    return { answer, isCurrent: token === usedToken };
  }

  const api: Api = {
    async request(asked) {
      const { answer, isCurrent } = await request(asked);
      // A late answer must not reach whoever has signed in since.
      if (!isCurrent) throw new RequestError("unauthorized");
      return answer;
    },
  };

  function readProfile() {
    api.request(routes.me()).then(
      (profile) => shallow(profile, store.getState().profile) || store.setState({ profile }),
      // The stored profile serves until the next reconnect or wake.
      () => undefined,
    );
  }

  async function signIn(email: string, code: string) {
    if (bought?.email !== email || bought.code !== code)
      bought = { email, code, ...(await server.request(routes.signIn(email, code))) };
    const newToken = bought.token;
    const profile = await server.request({ ...routes.me(), token: newToken });
    await credentials.keepToken(newToken);
    bought = undefined;
    token = newToken;
    store.setState({ status: "signedIn", profile });
    socket.open(newToken);
  }

  function onWake(listener: () => void) {
    for (const signal of [needs.online, needs.foreground])
      needs.onDispose(signal.subscribe((isOn) => isOn && listener()));
  }

  store.subscribe(({ profile }) => credentials.keepProfile(profile));
  socket.on(
    serverFrameSchema,
    ({ type }) => (type === "ready" || type === "accountChanged") && readProfile(),
  );
  onWake(socket.wake);
  onWake(readProfile);
  onWake(revocations.retry);
  needs.onDispose(() => {
    token = null;
    socket.close();
  });
  if (token) socket.open(token);
  revocations.retry();

  return {
    store,
    api,
    socket,
    onWake,
    signIn,
    websiteUrl,
    async requestCode(email, intent, language) {
      await server.request(routes.requestCode(email, intent, language));
    },
    signOut() {
      if (token) revocations.revoke(token);
      forget();
    },
    async deleteAccount() {
      await request(routes.deleteAccount());
      forget();
    },
  };
}
