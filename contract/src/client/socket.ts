import type * as z from "zod";
import { createStore } from "zustand/vanilla";
import { createBackoff } from "../backoff";
import { CLOSE_CODES, parseFrame, SILENCE_LIMIT_MS, type Frame } from "../socket";
import type { Dial, Line } from "./dial";
import type { Readable } from "./readable";

const ANSWER_LIMIT_MS = 10_000;

interface SocketState {
  /** `open` means that the server has accepted the sign-in. */
  status: "closed" | "connecting" | "open" | "reconnecting";
}

export interface ServerSocket {
  store: Readable<SocketState>;
  /** Hears every frame that fits the schema, across reconnects, until the returned function is called. */
  on<Heard>(schema: z.ZodType<Heard>, listener: (frame: Heard) => void): () => void;
  /** False if the socket is not open. Nothing is kept for later. */
  send(frame: Frame): boolean;
}

export interface SocketControl extends ServerSocket {
  /** Connects and stays connected. Without a token, the browser's cookie signs in. */
  open(token?: string): void;
  close(): void;
  /** After a sleep or a change of network: reconnects at once, or checks that the line is still alive. */
  wake(): void;
}

export function createServerSocket(dial: Dial, onSignedOut: () => void): SocketControl {
  const store = createStore<SocketState>(() => ({ status: "closed" }));
  const listeners = new Set<(frame: Frame) => void>();
  const backoff = createBackoff(connect);
  let token: string | undefined;
  let line: Line | undefined;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function become(status: SocketState["status"]) {
    if (store.getState().status !== status) store.setState({ status });
  }

  function hangUp() {
    clearTimeout(watchdog);
    const ended = line;
    line = undefined;
    ended?.close();
  }

  function retry() {
    hangUp();
    backoff.schedule();
    become("reconnecting");
  }

  function close() {
    hangUp();
    backoff.reset();
    token = undefined;
    become("closed");
  }

  function expectFrame(withinMs: number) {
    clearTimeout(watchdog);
    watchdog = setTimeout(retry, withinMs);
  }

  function hear(frame: Frame | undefined) {
    if (!frame) return;
    expectFrame(SILENCE_LIMIT_MS);
    if (frame.type === "ready") {
      backoff.reset();
      become("open");
    }
    listeners.forEach((listener) => listener(frame));
  }

  function lose(code: number) {
    if (code !== CLOSE_CODES.signedOut) return retry();
    close();
    onSignedOut();
  }

  function connect() {
    const dialled: Line = dial({
      // Android cannot cancel a socket that is still connecting, so one that we gave up may yet open.
      onOpen: () =>
        line === dialled ? dialled.send(JSON.stringify({ type: "auth", token })) : dialled.close(),
      onText: (text) => line === dialled && hear(parseFrame(text)),
      onClose: (code) => line === dialled && lose(code),
    });
    line = dialled;
    expectFrame(ANSWER_LIMIT_MS);
  }

  function send(frame: Frame) {
    if (!line || store.getState().status !== "open") return false;
    line.send(JSON.stringify(frame));
    return true;
  }

  return {
    store,
    send,
    close,
    open(newToken) {
      close();
      token = newToken;
      become("connecting");
      connect();
    },
    wake() {
      if (send({ type: "ping" })) expectFrame(ANSWER_LIMIT_MS);
      else backoff.hurry();
    },
    on(schema, listener) {
      const filter = (frame: Frame) => {
        const heard = schema.safeParse(frame);
        if (heard.success) listener(heard.data);
      };
      listeners.add(filter);
      return () => void listeners.delete(filter);
    },
  };
}
