import { POST_DEADLINE_MS, postAnswerSchema, type Refusal } from "@scenelamp/contract/chat";
import type { ServerSocket } from "@scenelamp/contract/client";
import { checkInput, messageRule } from "@scenelamp/contract/input";
import { createStore } from "zustand/vanilla";
import type { Core } from "../../shared/core";
import type { Readable } from "../../shared/device";
import { withEntry, withoutEntry } from "../../shared/maps";

const ANSWER_WAIT_MS = POST_DEADLINE_MS + 3000;
/** How long a sent text shows as sent. A second tap within it is a slip of the finger, and posts nothing. */
const SENT_MS = 1500;

type Progress = ReadonlyMap<string, "sending" | "sent">;
type Failure = Refusal | { reason: "offline"; detail?: undefined };

export function createPosting({ newId, toasts }: Core, socket: ServerSocket) {
  const progress = createStore<Progress>(() => new Map());
  const recent = new Map<string, Promise<boolean>>();

  function exchange(text: string) {
    return new Promise<Failure | null>((resolve) => {
      const id = newId();
      const finish = (failure: Failure | null) => {
        clearTimeout(timer);
        stops.forEach((stop) => stop());
        resolve(failure);
      };
      const giveUp = () => finish({ reason: "unconfirmed" });
      const timer = setTimeout(giveUp, ANSWER_WAIT_MS);
      const stops = [
        socket.on(
          postAnswerSchema,
          (answer) => answer.id === id && finish(answer.type === "ack" ? null : answer),
        ),
        socket.store.subscribe(({ status }) => status !== "open" && giveUp()),
      ];
      if (!socket.send({ type: "post", id, text })) finish({ reason: "offline" });
    });
  }

  function report({ reason, detail }: Failure) {
    toasts.show({
      tone: "error",
      topic: "chat.post",
      text: (t) =>
        reason === "unconfirmed"
          ? t("chat.unconfirmed")
          : t("chat.notSent", {
              why: detail ? t("chat.twitchSays", { detail }) : t(`chat.obstacles.${reason}`),
            }),
    });
    return false;
  }

  function forget(text: string) {
    recent.delete(text);
    progress.setState((known) => withoutEntry(known, text), true);
  }

  async function send(text: string) {
    progress.setState((known) => withEntry(known, text, "sending"), true);
    const failure = await exchange(text);
    if (failure) {
      forget(text);
      return report(failure);
    }
    progress.setState((known) => withEntry(known, text, "sent"), true);
    setTimeout(() => forget(text), SENT_MS);
    return true;
  }

  return {
    progress: progress as Readable<Progress>,
    /** Gives true once Twitch has sent the text. Otherwise a toast has said why not. Never tries twice. */
    post(typed: string): Promise<boolean> {
      const text = checkInput(messageRule, typed);
      if (!text.ok)
        return Promise.resolve(report({ reason: text.problem === "tooLong" ? "tooLong" : "empty" }));
      const outcome = recent.get(text.value) ?? send(text.value);
      recent.set(text.value, outcome);
      return outcome;
    },
  };
}
