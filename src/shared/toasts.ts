import { createStore } from "zustand/vanilla";
import type { Phrase } from "../i18n/translator";
import type { Readable } from "./device";

const SHOWN_AT_MOST = 3;
const BRIEF_MS = 3500;
const LONG_MS = 7000;

export interface Toast {
  tone: "info" | "success" | "error";
  text: Phrase;
  action?: { label: Phrase; run: () => void };
  /** A toast replaces the one with the same topic, so repeats do not pile up. */
  topic?: string;
  /** Called when the toast goes without its action having run. */
  onExpire?: () => void;
}

export type ShownToast = Toast & { id: number };

export interface Toasts {
  store: Readable<{ shown: ShownToast[] }>;
  show(toast: Toast): void;
  dismiss(id: number): void;
  runAction(id: number): void;
}

export function createToasts(onError: () => void): Toasts {
  const store = createStore(() => ({ shown: [] as ShownToast[] }));
  let lastId = 0;

  function take(id: number) {
    const { shown } = store.getState();
    const toast = shown.find((candidate) => candidate.id === id);
    if (toast) store.setState({ shown: shown.filter((other) => other !== toast) });
    return toast;
  }

  const dismiss = (id: number) => take(id)?.onExpire?.();

  function show(toast: Toast) {
    const { shown } = store.getState();
    const replaced = shown.find(({ topic }) => topic && topic === toast.topic) ?? shown.at(-SHOWN_AT_MOST);
    if (replaced) dismiss(replaced.id);
    const id = ++lastId;
    store.setState((state) => ({ shown: [...state.shown, { ...toast, id }] }));
    setTimeout(() => dismiss(id), toast.action || toast.tone === "error" ? LONG_MS : BRIEF_MS);
    if (toast.tone === "error") onError();
  }

  return { store, show, dismiss, runAction: (id) => take(id)?.action?.run() };
}
