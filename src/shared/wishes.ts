import { createStore } from "zustand/vanilla";
import type { Readable } from "./device";
import { withEntry, withoutEntry } from "./maps";

export interface Wishes<Value> {
  /** What the user asked of each control and is not confirmed yet. Screens lay it over the true state. */
  store: Readable<ReadonlyMap<string, Value>>;
  /** Resolves once the control has settled: true if its newest wish was granted. */
  wish(key: string, value: Value): Promise<boolean>;
}

interface WishHandlers<Value> {
  /** Sends one command, and writes the confirmed value to the true state before it resolves. */
  send(key: string, value: Value): Promise<unknown>;
  onRefused(key: string, value: Value, error: unknown): void;
}

/** One command in flight per control, since unawaited ones overtake each other. The newest wish wins. */
export function createWishes<Value>({ send, onRefused }: WishHandlers<Value>): Wishes<Value> {
  const store = createStore<ReadonlyMap<string, Value>>(() => new Map());
  const settling = new Map<string, Promise<boolean>>();

  async function settle(key: string, value: Value): Promise<boolean> {
    const refusal = await send(key, value).then(
      () => null,
      (error: unknown) => ({ error }),
    );
    const newest = store.getState().get(key) as Value;
    if (newest !== value) return settle(key, newest);
    settling.delete(key);
    store.setState((wishes) => withoutEntry(wishes, key), true);
    if (refusal) onRefused(key, value, refusal.error);
    return !refusal;
  }

  function wish(key: string, value: Value) {
    store.setState((wishes) => withEntry(wishes, key, value), true);
    const outcome = settling.get(key) ?? settle(key, value);
    settling.set(key, outcome);
    return outcome;
  }

  return { store, wish };
}
