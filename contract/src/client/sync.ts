import { createStore, type StoreApi } from "zustand/vanilla";
import { createBackoff } from "../backoff";
import { MAX_EDITS_PER_REQUEST, type Settings } from "../settings";
import { serverFrameSchema } from "../socket";
import { failureOf, type Api } from "./api";
import { createEditor, type SettingsEditor } from "./editor";
import { NO_SYNC_DATA, type SyncData } from "./queue";
import type { Readable } from "./readable";
import { createReplica } from "./replica";
import { routes } from "./routes";
import type { ServerSocket } from "./socket";
import { backlogOf, type SyncPhase, type SyncState } from "./syncState";

interface SyncNeeds {
  api: Api;
  socket: ServerSocket;
  newId(): string;
  /** Hand in a store that saves itself, and the settings and the queue outlive a restart. */
  data?: StoreApi<SyncData>;
  now?(): number;
}

export interface Sync {
  store: Readable<Settings>;
  state: Readable<SyncState>;
  edit: SettingsEditor;
  /** Syncs with this account. Settings made without one join it, and another account's are dropped. */
  start(accountId: string): void;
  /** Stops calling the server, and keeps everything. */
  stop(): void;
  /** Stops, and forgets the account's settings and unsent edits. */
  leave(): void;
  /** Reads and sends now. Resolves when that has worked or failed, and `state` says which. */
  refresh(): Promise<void>;
}

/** One stretch of syncing with one account. Answers to an earlier stretch are ignored. */
interface Run {
  working?: Promise<void>;
  /** After any gap a read comes first, which also tells the server's time. */
  mustRead: boolean;
  mustSend: boolean;
  /** The first read asks for everything, since a server restored from a backup reuses revisions. */
  hasReadAll?: boolean;
  announcedRevision: number;
  isReadOnly: boolean;
  unsubscribe: (() => void)[];
}

export function createSync(needs: SyncNeeds): Sync {
  const { api, socket, newId, data = createStore(() => NO_SYNC_DATA), now = () => Date.now() } = needs;
  const state = createStore<SyncState>(() => ({ phase: "off", ...backlogOf(data.getState()) }));
  const replica = createReplica(data, now, () => void work({ mustSend: true }));
  const backoff = createBackoff(() => void refresh());
  let run: Run | undefined;

  const become = (phase: SyncPhase) => state.setState({ phase });
  const refresh = () => work({ mustRead: true, mustSend: true, isReadOnly: false });

  async function read(current: Run) {
    Object.assign(current, { mustRead: false, announcedRevision: 0 });
    const answer = await api.request(routes.readSettings(current.hasReadAll ? data.getState().revision : 0));
    current.hasReadAll = true;
    if (run === current) replica.accept(answer, []);
  }

  async function send(current: Run) {
    current.mustSend = false;
    const waiting = replica.outgoing();
    try {
      while (waiting.length > 0 && run === current) {
        const batch = waiting.splice(0, MAX_EDITS_PER_REQUEST);
        const edits = batch.map(({ edit }) => edit);
        const answer = await api.request(routes.saveSettings(data.getState().revision, edits));
        if (run === current) replica.accept(answer, batch);
      }
    } catch (error) {
      if (failureOf(error) !== "forbidden") throw error;
      // A refresh that came in meanwhile may be about a plan that has just turned active.
      current.isReadOnly = !current.mustRead;
    }
  }

  function nextStep(current: Run) {
    if (run !== current) return undefined;
    if (current.mustRead || current.announcedRevision > data.getState().revision) return read;
    return current.mustSend && !current.isReadOnly ? send : undefined;
  }

  /** One request at a time, so that answers arrive in order. */
  async function drain(current: Run) {
    let phase: SyncPhase;
    try {
      for (let step = nextStep(current); step; step = nextStep(current)) await step(current);
      phase = current.isReadOnly ? "readOnly" : "synced";
    } catch (error) {
      Object.assign(current, { mustRead: true, mustSend: true });
      phase = failureOf(error) === "unauthorized" ? "signedOut" : "offline";
    }
    current.working = undefined;
    if (run !== current) return;
    if (phase === "offline") backoff.schedule();
    else backoff.reset();
    become(phase);
  }

  function work(news: Partial<Run>) {
    const current = run && Object.assign(run, news);
    if (current && !current.working && nextStep(current)) {
      // Edits made in one go travel in one request.
      current.working = Promise.resolve(current).then(drain);
      // Trouble stays on show until an attempt has ended it.
      if (["off", "synced"].includes(state.getState().phase)) become("syncing");
    }
    return current?.working ?? Promise.resolve();
  }

  const listen = () => [
    socket.on(serverFrameSchema, (frame) => {
      if (frame.type === "settingsChanged") void work({ announcedRevision: frame.revision });
      else if (frame.type !== "heartbeat") void refresh();
    }),
    // A request tells whether only the socket is gone, or the server, or the sign-in.
    socket.store.subscribe(({ status }) => status === "reconnecting" && void refresh()),
  ];

  function stop() {
    run?.unsubscribe.forEach((unsubscribe) => unsubscribe());
    run = undefined;
    backoff.reset();
    become("off");
  }

  function leave() {
    stop();
    if (data.getState().accountId !== null) replica.clear();
  }

  function start(accountId: string) {
    if (data.getState().accountId === accountId) stop();
    else leave();
    data.setState({ accountId });
    run = { mustRead: true, mustSend: true, announcedRevision: 0, isReadOnly: false, unsubscribe: listen() };
    void refresh();
  }

  data.subscribe((changed) => state.setState(backlogOf(changed)));
  // The offer to undo did not outlive the restart.
  replica.confirmDeletions();

  const edit = createEditor(replica, newId);
  return { store: replica.settings, state, edit, start, stop, leave, refresh };
}
