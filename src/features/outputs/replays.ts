import { fileNameOf } from "@scenelamp/contract/wording";
import { createStore } from "zustand/vanilla";
import type { Toast, Toasts } from "../../shared/toasts";
import { until } from "../../shared/waiting";
import { failureToast, type ObsLink } from "../obs";

const LONGEST_SAVE_MS = 20_000;

/** OBS accepts a save that it cannot perform, so only its later event counts as success. */
export function createReplaySaver(obs: ObsLink, toasts: Toasts) {
  const savedCount = createStore(() => 0);
  const tell = (toast: Toast) => toasts.show({ ...toast, topic: "replay" });

  obs.on("ReplayBufferSaved", ({ savedReplayPath }) => {
    const file = fileNameOf(savedReplayPath);
    savedCount.setState((count) => count + 1);
    tell({ tone: "success", text: (t) => t("outputs.replay.saved", { file }) });
  });

  return async function saveReplay() {
    const countBefore = savedCount.getState();
    tell({ tone: "info", text: (t) => t("outputs.replay.saving") });
    try {
      await obs.request("SaveReplayBuffer");
      const isSaved = await until(savedCount, (count) => count > countBefore, LONGEST_SAVE_MS);
      if (!isSaved) tell({ tone: "error", text: (t) => t("outputs.replay.unconfirmed") });
    } catch (error) {
      tell(failureToast(error, (t) => t("outputs.replay.saveFailed")));
    }
  };
}
