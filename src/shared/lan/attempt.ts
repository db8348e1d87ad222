type Attempt<Answer> =
  { outcome: "answered"; answer: Answer } | { outcome: "failed" | "silent"; answer: null };

/** Gives network work a time limit. Its signal aborts once the attempt is over, however it ended. */
export function attempt<Answer>(
  limitMs: number,
  work: (signal: AbortSignal) => Promise<Answer>,
  outer?: AbortSignal,
) {
  return new Promise<Attempt<Answer>>((resolve) => {
    if (outer?.aborted) return resolve({ outcome: "silent", answer: null });
    const controller = new AbortController();
    const finish = (result: Attempt<Answer>) => {
      clearTimeout(timer);
      outer?.removeEventListener("abort", giveUp);
      resolve(result);
      controller.abort();
    };
    const giveUp = () => finish({ outcome: "silent", answer: null });
    const timer = setTimeout(giveUp, limitMs);
    outer?.addEventListener("abort", giveUp);
    work(controller.signal).then(
      (answer) => finish({ outcome: "answered", answer }),
      () => finish({ outcome: "failed", answer: null }),
    );
  });
}
