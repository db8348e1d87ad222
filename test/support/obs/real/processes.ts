import { readdirSync, readFileSync } from "node:fs";
import { createInterface } from "node:readline";
import { execa } from "execa";
import { closeWindows } from "./windows";

const START_LIMIT_MS = 60_000;
const QUIT_LIMIT_MS = 30_000;
const LOG_LINES_SHOWN = 25;

export async function startDisplay() {
  const xvfb = execa({
    reject: false,
    stdin: "ignore",
  })`Xvfb -displayfd 1 -screen 0 1024x768x24 -nolisten tcp -noreset`;
  for await (const number of createInterface(xvfb.stdout)) {
    return {
      name: `:${number}`,
      async stop() {
        xvfb.kill();
        await xvfb;
      },
    };
  }
  throw new Error(`Xvfb did not start. ${(await xvfb).message}`);
}

function hasRunningThread(pid?: number) {
  return readdirSync(`/proc/${pid}/task`).some((thread) => {
    try {
      return !/^State:\s+[TZ]/m.test(readFileSync(`/proc/${pid}/task/${thread}/status`, "utf8"));
    } catch {
      // It has ended since it was listed.
      return false;
    }
  });
}

interface Launch {
  home: string;
  display: string;
  port: number;
  password: string;
}

/** One run of OBS, from the moment it listens. */
export async function launchObs({ home, display, port, password }: Launch) {
  const flags = ["--multi", "--disable-missing-files-check", `--websocket_port=${port}`];
  const obs = execa("obs", password ? [...flags, `--websocket_password=${password}`] : flags, {
    env: {
      DISPLAY: display,
      XDG_CONFIG_HOME: home,
      QT_QPA_PLATFORM: "xcb",
      LIBGL_ALWAYS_SOFTWARE: "1",
      LC_ALL: "C.UTF-8",
    },
    stdin: "ignore",
    all: true,
    buffer: false,
    reject: false,
    killSignal: "SIGKILL",
  });
  const log: string[] = [];
  const listening = new Promise<true>((resolve) =>
    createInterface(obs.all).on("line", (line) => {
      log.push(line);
      if (line.includes("Server started successfully")) resolve(true);
    }),
  );

  async function within<Outcome>(limitMs: number, outcome: Promise<Outcome>) {
    const timer = setTimeout(() => obs.kill(), limitMs);
    return outcome.finally(() => clearTimeout(timer));
  }

  async function fail(what: string): Promise<never> {
    const { signal, exitCode, code } = await obs;
    throw new Error(
      [`OBS ${what} (${signal ?? exitCode ?? code}).`, ...log.slice(-LOG_LINES_SHOWN)].join("\n"),
    );
  }

  if ((await within(START_LIMIT_MS, Promise.race([listening, obs]))) !== true)
    await fail(`never listened on port ${port}`);

  return {
    freeze() {
      obs.kill("SIGSTOP");
      // The signal reaches OBS's threads one by one, and any that still runs could answer.
      while (hasRunningThread(obs.pid)) continue;
    },
    thaw: () => void obs.kill("SIGCONT"),
    /** Rejects if OBS crashed or hung, now or at any time before. */
    async quit() {
      obs.kill("SIGCONT");
      const { exitCode } = await within(
        QUIT_LIMIT_MS,
        closeWindows(display).then(() => obs),
      );
      if (exitCode !== 0) await fail("crashed or hung");
    },
  };
}
