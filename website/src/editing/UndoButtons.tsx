import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { IoArrowRedo, IoArrowUndo } from "react-icons/io5";
import { useStore } from "zustand";
import { useReadOnly, useWorkspace } from "../account/hooks";
import { IconButton } from "../components/Button";

const OWN_UNDO = "dialog[open], input[type=search]:focus";

export function UndoButtons() {
  const { t } = useTranslation();
  const { history } = useWorkspace();
  const { past, future } = useStore(history.store);
  const isReadOnly = useReadOnly();

  useEffect(() => {
    if (isReadOnly) return;
    function onKey(event: KeyboardEvent) {
      if (!(event.ctrlKey || event.metaKey) || event.altKey || document.querySelector(OWN_UNDO)) return;
      const key = event.key.toLowerCase();
      if (key !== "z" && key !== "y") return;
      event.preventDefault();
      if (key === "y" || event.shiftKey) history.redo();
      else history.undo();
    }
    addEventListener("keydown", onKey);
    return () => removeEventListener("keydown", onKey);
  }, [history, isReadOnly]);

  return (
    <>
      <IconButton
        icon={IoArrowUndo}
        label={t("history.undo")}
        disabled={isReadOnly || past.length === 0}
        onClick={history.undo}
      />
      <IconButton
        icon={IoArrowRedo}
        label={t("history.redo")}
        disabled={isReadOnly || future.length === 0}
        onClick={history.redo}
      />
    </>
  );
}
