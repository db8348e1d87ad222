import type { App } from "./context";

/** Repeats background work until the server closes. A failure is logged, and the next round tries again. */
export function repeat(app: App, intervalMs: number, chore: () => unknown) {
  async function run() {
    try {
      await chore();
    } catch (err) {
      app.log.error({ err }, "Background work failed");
    }
  }
  const timer = setInterval(() => void run(), intervalMs);
  app.addHook("onClose", () => clearInterval(timer));
}
