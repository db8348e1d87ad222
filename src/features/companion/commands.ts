import { fileNameOf } from "@scenelamp/contract/wording";
import type { Core } from "../../shared/core";
import type { CompanionClient } from "./client";
import { reasonOf } from "./failure";
import type { PcLink } from "./pcLink";

export function toastFailure({ toasts }: Pick<Core, "toasts">, error: unknown, file?: string) {
  const reason = reasonOf(error);
  toasts.show({
    tone: "error",
    topic: "companion",
    text: (t) => t(`companion.failures.${reason}`, { file }),
  });
}

/** Each command resolves to whether it worked, and has said why if it did not. */
export function createCommands(core: Core, link: PcLink) {
  async function run(call: (client: CompanionClient) => Promise<unknown>, file?: string) {
    try {
      await link.send(call);
      return true;
    } catch (error) {
      toastFailure(core, error, file);
      return false;
    }
  }

  async function playSound({ pcFilePath }: { pcFilePath: string }) {
    const worked = await run((client) => client.playSound(pcFilePath), fileNameOf(pcFilePath));
    if (worked && !link.readings.getState().latest?.soundsPlaying) void link.refresh();
    return worked;
  }

  async function stopSounds() {
    const worked = await run((client) => client.stopSounds());
    if (worked) void link.refresh();
    return worked;
  }

  /** For a control that shows its success itself. */
  const openLinkQuietly = (url: string) => run((client) => client.openLink(url));

  async function openLink(url: string) {
    const worked = await openLinkQuietly(url);
    const name = link.store.getState().pc?.name;
    if (worked)
      core.toasts.show({
        tone: "success",
        topic: "companion",
        text: (t) => t("companion.links.opened", { name }),
      });
    return worked;
  }

  return { playSound, stopSounds, openLink, openLinkQuietly };
}
