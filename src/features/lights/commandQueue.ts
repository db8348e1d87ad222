import { createStore } from "zustand/vanilla";
import type { Readable } from "../../shared/device";
import { sleep } from "../../shared/waiting";
import { problemOf } from "./bridges";
import type { LightChange, LightTarget } from "./lighting";

// A bridge takes ten light commands a second, and one room command.
const AFTER_ANY_MS = 100;
const BETWEEN_ROOMS_MS = 1000;
const AFTER_BUSY_MS = 1000;

interface Command {
  target: LightTarget;
  change: LightChange;
  settle(isDone: boolean | Promise<boolean>): void;
}

interface QueueNeeds {
  /** Sends one command, and writes the confirmed value to the true state before it resolves. */
  deliver(target: LightTarget, change: LightChange): Promise<void>;
  onRefused(target: LightTarget, error: unknown): void;
}

const overrules = (later: LightChange, earlier: LightChange) =>
  Object.keys(earlier).every((field) => field in later);

/**
 * Sends commands one at a time, within a bridge's rate. Rooms and lamps overlap, so unlike other
 * controls they share one line, which keeps the order in which they were touched.
 */
export function createCommandQueue({ deliver, onRefused }: QueueNeeds) {
  const store = createStore<readonly Command[]>(() => []);
  let sending: Command | undefined;
  let isWorking = false;
  let roomPause: Promise<void> | undefined;

  function remove(commands: readonly Command[], outcome: boolean) {
    store.setState((line) => line.filter((command) => !commands.includes(command)), true);
    commands.forEach((command) => command.settle(outcome));
  }

  async function send(command: Command) {
    const { target, change } = command;
    try {
      await deliver(target, change).catch(async (error: unknown) => {
        if (problemOf(error) !== "busy") throw error;
        await sleep(AFTER_BUSY_MS);
        await deliver(target, change);
      });
      remove([command], true);
    } catch (error) {
      // Behind a bridge that hangs, the others would each time out, or switch a lamp much later.
      remove(problemOf(error) === "refused" ? [command] : store.getState(), false);
      onRefused(target, error);
    }
  }

  async function work() {
    isWorking = true;
    for (let [next] = store.getState(); next; [next] = store.getState()) {
      const isRoom = next.target.kind === "room";
      if (isRoom && roomPause) {
        // The finger may move on meanwhile, so the line is looked at again.
        await roomPause;
        roomPause = undefined;
        continue;
      }
      sending = next;
      await send(next);
      if (isRoom) roomPause = sleep(BETWEEN_ROOMS_MS);
      await sleep(AFTER_ANY_MS);
    }
    isWorking = false;
  }

  /** Resolves with true once the change, or a newer one that replaced it, is made. */
  function add(target: LightTarget, change: LightChange) {
    const line = store.getState();
    const outdated = line.filter(
      (command) =>
        command !== sending && command.target.id === target.id && overrules(change, command.change),
    );
    const rest = line.filter((command) => !outdated.includes(command));
    const outcome = new Promise<boolean>((settle) =>
      store.setState([...rest, { target, change, settle }], true),
    );
    outdated.forEach((command) => command.settle(outcome));
    if (!isWorking) void work();
    return outcome;
  }

  return { store: store as Readable<readonly Command[]>, add, clear: () => remove(store.getState(), false) };
}
