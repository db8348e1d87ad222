import type { Account } from "@scenelamp/contract/account";
import { createBackoff } from "@scenelamp/contract/backoff";
import {
  RequestError,
  createServerSocket,
  createSync,
  failureOf,
  routes,
  type Api,
  type Dial,
  type SignInIntent,
  type Sync,
} from "@scenelamp/contract/client";
import { serverFrameSchema } from "@scenelamp/contract/socket";
import { createStore } from "zustand/vanilla";
import { createHistory, type History } from "../editing/history";
import { hasUnsent, openOutbox, type Outbox } from "../editing/outbox";
import { SIGNED_IN_KEY, UNKNOWN_ACCOUNT } from "./signedInAs";

interface Workspace {
  sync: Sync;
  history: History;
  outbox: Outbox;
}

export interface SignedIn {
  /** `lapsed`: the sign-in has ended under the user's hands. Edits wait for a new one. */
  status: "signedIn" | "lapsed";
  profile: Account;
  workspace: Workspace;
}

export type Farewell = "signOut" | "deletion";
type SessionState =
  | { status: "checking" }
  | { status: "unreachable" }
  | { status: "signedOut"; farewell?: Farewell }
  | SignedIn;

interface SessionNeeds {
  api: Api;
  dial: Dial;
  storage: Storage;
  newId(): string;
}

/** One tab's sign-in, and the synced settings that go with it. */
export function createSession({ api, dial, storage, newId }: SessionNeeds) {
  const store = createStore<SessionState>(() => ({ status: "checking" }));
  const socket = createServerSocket(dial, lapse);
  const backoff = createBackoff(() => void check());
  let latestCheck = 0;

  const become = (state: SessionState) => store.setState(state, true);
  const unsent = () => current()?.workspace.sync.state.getState().unsent ?? 0;

  function current() {
    const state = store.getState();
    return "profile" in state ? state : undefined;
  }

  const apiOf = (accountId: string): Api => ({
    async request(asked) {
      // Tabs share the cookie. One account's edits must not reach another that has signed in since.
      if (storage.getItem(SIGNED_IN_KEY) !== accountId) {
        void check();
        throw new RequestError("unreachable");
      }
      return api.request(asked).catch((error: unknown) => {
        if (["unauthorized", "forbidden"].includes(failureOf(error))) void check();
        throw error;
      });
    },
  });

  function openWorkspace(accountId: string): Workspace {
    const outbox = openOutbox(storage, accountId, newId());
    const sync = createSync({ api: apiOf(accountId), socket, newId, data: outbox.data });
    return { sync, outbox, history: createHistory(sync) };
  }

  function halt() {
    latestCheck++;
    backoff.reset();
    current()?.workspace.sync.stop();
    socket.close();
  }

  function resume(profile: Account, workspace = openWorkspace(profile.id)) {
    halt();
    become({ status: "signedIn", profile, workspace });
    socket.open();
    workspace.sync.start(profile.id);
  }

  function enter(profile: Account) {
    storage.setItem(SIGNED_IN_KEY, profile.id);
    const known = current();
    if (known?.profile.id !== profile.id) resume(profile);
    else if (known.status === "lapsed") resume(profile, known.workspace);
    else become({ ...known, profile });
  }

  function lapse() {
    halt();
    const known = current();
    if (known) return become({ ...known, status: "lapsed" });
    if (storage.getItem(SIGNED_IN_KEY)) storage.setItem(SIGNED_IN_KEY, UNKNOWN_ACCOUNT);
    if (store.getState().status !== "signedOut") become({ status: "signedOut" });
  }

  function leave(farewell: Farewell) {
    halt();
    current()?.workspace.outbox.discard();
    storage.removeItem(SIGNED_IN_KEY);
    become({ status: "signedOut", farewell });
  }

  /** Asks the server whose cookie this browser holds. */
  async function check() {
    const turn = ++latestCheck;
    try {
      const { account } = await api.request(routes.session());
      if (turn !== latestCheck) return;
      if (account) enter(account);
      else lapse();
    } catch {
      if (turn !== latestCheck) return;
      if (store.getState().status === "checking") become({ status: "unreachable" });
      backoff.schedule();
    }
  }

  socket.on(serverFrameSchema, ({ type }) => (type === "ready" || type === "accountChanged") && void check());
  void check();

  return {
    store,
    unsent,
    close: halt,
    hasWaitingEdits: () => hasUnsent(storage),
    wake() {
      socket.wake();
      void check();
      void current()?.workspace.sync.refresh();
    },
    followOtherTab() {
      if (storage.getItem(SIGNED_IN_KEY) !== null || unsent() > 0) return void check();
      halt();
      become({ status: "signedOut" });
    },
    requestCode: (email: string, intent: SignInIntent, language: string) =>
      api.request(routes.requestCode(email, intent, language)),
    async signIn(email: string, code: string) {
      await api.request(routes.signInWithCookie(email, code));
      // Until the server has said whose the new cookie is, no tab may use it.
      storage.setItem(SIGNED_IN_KEY, UNKNOWN_ACCOUNT);
      await check();
    },
    async signOut() {
      await api.request(routes.signOut()).catch((error: unknown) => {
        if (failureOf(error) !== "unauthorized") throw error;
      });
      leave("signOut");
    },
    async deleteAccount() {
      const known = current();
      if (!known) return;
      await apiOf(known.profile.id).request(routes.deleteAccount());
      known.workspace.outbox.discardEveryTab();
      leave("deletion");
    },
    discardUnsent() {
      const known = current();
      if (!known) return;
      known.workspace.outbox.discard();
      resume(known.profile);
    },
  };
}

export type Session = ReturnType<typeof createSession>;
