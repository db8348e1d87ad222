import { shorten } from "@scenelamp/contract/wording";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useReadOnly, useWorkspace } from "../account/hooks";
import { Button } from "../components/Button";
import css from "./editing.module.css";

const SHOWN_MS = 6000;
const LOSSES = ["deleted", "removed", "cleared"];

/** Tells a screen reader of every step, and everybody of those whose result may be out of sight. */
export function StepToast() {
  const { t } = useTranslation();
  const { history } = useWorkspace();
  const latest = useStore(history.store, (state) => state.latest);
  const isReadOnly = useReadOnly();

  useEffect(() => {
    const timer = setTimeout(history.dismissLatest, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [history, latest]);

  const isLoss = latest?.outcome === "done" && LOSSES.includes(latest.deed.verb);
  const isShown = isLoss || (latest && latest.outcome !== "done");
  const deed = latest && t(`history.deeds.${latest.deed.verb}`, { name: shorten(latest.deed.name ?? "") });
  return (
    <div aria-live="polite" data-testid="toast" className={isShown ? css.toast : "unseen"}>
      {latest && <span>{t(`history.outcomes.${latest.outcome}`, { deed })}</span>}
      {isLoss && !isReadOnly && (
        <Button look="plain" onClick={history.undo}>
          {t("history.undo")}
        </Button>
      )}
    </div>
  );
}
