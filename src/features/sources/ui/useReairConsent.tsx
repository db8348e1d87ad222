import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "../../../components/Confirmation";
import { useCore } from "../../../shared/core";
import { useScenes, useScenesState } from "../../scenes";
import { useSources } from "../hooks";
import type { Address } from "../state";
import type { VisibilityWish } from "../visibility";

interface Change extends VisibilityWish {
  name: string;
  addresses: Address[];
  /** Makes the change, where that is more than showing or hiding the addresses. */
  make?: () => unknown;
}

/** Makes a change at once or, where it would air other edits with it, after `question` is answered. */
export function useReairConsent() {
  const { t } = useTranslation();
  const { toasts } = useCore();
  const { store } = useScenes();
  const { needsConsent, setShown } = useSources();
  const [asked, setAsked] = useState<Change | null>(null);
  const scene = useScenesState((state) => asked && state.program);

  // The question is about one scene on air. Under another, a yes would change or re-air the wrong thing.
  useEffect(() => {
    if (!asked) return;
    return store.subscribe(({ home, program }, before) => {
      if (home === before.home && program === before.program) return;
      setAsked(null);
      toasts.show({
        tone: "error",
        topic: "reair",
        text: (say) => say("sources.reair.overtaken", { name: asked.name }),
      });
    });
  }, [asked, store, toasts]);

  const carryOut = useCallback(
    ({ addresses, isShown, side, make }: Change) => (make ? make() : setShown(addresses, { isShown, side })),
    [setShown],
  );
  const change = useCallback(
    (wanted: Change) =>
      void (needsConsent(wanted.addresses, wanted.side) ? setAsked(wanted) : carryOut(wanted)),
    [needsConsent, carryOut],
  );

  const question = asked && (
    <Confirmation
      danger
      title={t(asked.isShown ? "sources.reair.showTitle" : "sources.reair.hideTitle", { name: asked.name })}
      detail={t("sources.reair.detail", { scene })}
      confirmLabel={t(asked.isShown ? "sources.reair.show" : "sources.reair.hide")}
      onCancel={() => setAsked(null)}
      onConfirm={() => {
        setAsked(null);
        carryOut(asked);
      }}
    />
  );

  return { change, question };
}
