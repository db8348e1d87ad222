import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { TileFace, type TileFaceProps } from "./TileFace";

const OUTCOME_MS = 1400;

interface ActionTileProps extends Pick<TileFaceProps, "box" | "icon" | "title"> {
  /** Resolves with whether it worked, and has said why if it did not. */
  run: () => Promise<boolean>;
  doneText: string;
  /** Why it cannot be used now. */
  obstacle?: string | null;
}

export function ActionTile({ run, doneText, obstacle, ...face }: ActionTileProps) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<Pick<TileFaceProps, "icon" | "tone" | "caption"> | null>(null);

  useEffect(() => {
    if (!outcome?.tone) return;
    const timer = setTimeout(() => setOutcome(null), OUTCOME_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  async function press() {
    setOutcome({ icon: "ellipsis-horizontal" });
    if (!(await run()))
      return setOutcome({ icon: "alert-circle", tone: "neutral", caption: t("deck.failed") });
    setOutcome({ icon: "checkmark-circle", tone: "healthy", caption: doneText });
    AccessibilityInfo.announceForAccessibility(doneText);
  }

  return <TileFace {...face} caption={obstacle} {...outcome} disabled={Boolean(obstacle)} onPress={press} />;
}
