import type { Readable } from "./device";

export const sleep = (milliseconds: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, milliseconds));

/** Resolves with true once the store's state passes the check, or with false when the time is up. */
export function until<State>(store: Readable<State>, check: (state: State) => boolean, timeoutMs: number) {
  if (check(store.getState())) return Promise.resolve(true);
  return new Promise<boolean>((resolve) => {
    const finish = (passed: boolean) => {
      clearTimeout(timer);
      unsubscribe();
      resolve(passed);
    };
    const timer = setTimeout(() => finish(false), timeoutMs);
    const unsubscribe = store.subscribe((state) => check(state) && finish(true));
  });
}
