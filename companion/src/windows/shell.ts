import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { win32 } from "node:path";
import { createInterface } from "node:readline";
import type { RefusalReason } from "@scenelamp/contract/companion";
import { z } from "zod";
import { Refusal } from "../refusal";

/** Starting PowerShell is costly, and the PC is busy streaming. */
const REST_AFTER_FAILED_START_MS = 30_000;

export type StartScript = (script: string) => ChildProcessWithoutNullStreams;

/** Windows PowerShell 5.1 by its full path: later versions cannot load the Windows Runtime. */
export const startPowerShell: StartScript = (script) =>
  spawn(
    win32.join(process.env.SystemRoot ?? "C:\\Windows", "System32/WindowsPowerShell/v1.0/powershell.exe"),
    [
      "-NoProfile",
      "-NonInteractive",
      "-Sta",
      "-InputFormat",
      "None",
      "-EncodedCommand",
      Buffer.from(script, "utf16le").toString("base64"),
    ],
    { windowsHide: true },
  );

const lineSchema = z
  .object({ ready: z.boolean(), id: z.number(), result: z.unknown(), failed: z.boolean(), ended: z.number() })
  .partial();
type Line = z.infer<typeof lineSchema>;

function parseLine(text: string): Line {
  try {
    return lineSchema.parse(JSON.parse(text));
  } catch {
    // PowerShell prints its own warnings here too.
    return {};
  }
}

interface ShellOptions {
  start: StartScript;
  script: string;
  timeoutMs: number;
  /** What a request is refused with when the script fails, dies or hangs. */
  unavailable: RefusalReason;
  onEnded?(sound: number): void;
  onGone?(): void;
}

/** One long-lived script that answers JSON lines. After a crash or a hang, the next request starts it anew. */
export function createShell({ start, script, timeoutMs, unavailable, onEnded, onGone }: ShellOptions) {
  const waiting = new Map<number, { text: string; settle(line: Line): void }>();
  let child: ReturnType<StartScript> | null = null;
  let isReady = false;
  let restUntil = 0;
  let lastId = 0;

  function close() {
    child?.kill();
    child = null;
    isReady = false;
    waiting.forEach(({ settle }) => settle({ failed: true }));
    onGone?.();
  }

  function hear(line: Line) {
    if (line.ready) {
      isReady = true;
      waiting.forEach(({ text }) => child?.stdin.write(text));
    }
    if (line.id !== undefined) waiting.get(line.id)?.settle(line);
    if (line.ended !== undefined) onEnded?.(line.ended);
  }

  function launch() {
    const started = (child = start(script));
    function lose() {
      if (child !== started) return;
      if (!isReady) restUntil = Date.now() + REST_AFTER_FAILED_START_MS;
      close();
    }
    started.on("error", lose).on("close", lose).stdin.on("error", lose);
    started.stderr.on("data", (complaint: Buffer) => process.stderr.write(complaint));
    createInterface(started.stdout).on("line", (text) => child === started && hear(parseLine(text)));
  }

  const ask = (request: object) =>
    new Promise<unknown>((resolve, reject) => {
      if (Date.now() < restUntil) throw new Refusal(unavailable);
      if (!child) launch();
      const id = ++lastId;
      const text = `${JSON.stringify({ ...request, id })}\n`;
      // A slow start may go on, but the request is dropped: it must not run late.
      const timer = setTimeout(isReady ? close : () => settle({ failed: true }), timeoutMs);
      function settle({ failed, result }: Line) {
        clearTimeout(timer);
        waiting.delete(id);
        if (failed) reject(new Refusal(unavailable));
        else resolve(result ?? null);
      }
      waiting.set(id, { text, settle });
      if (isReady) child?.stdin.write(text);
    });

  // At once, so that the first tap does not wait for PowerShell to load.
  launch();
  return { ask, close };
}
