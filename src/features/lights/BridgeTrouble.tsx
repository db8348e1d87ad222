import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useFormats } from "../../i18n/formats";
import type { BridgeProblem } from "./bridges";
import { useLightsState } from "./hooks";

/** What going through the pairing sheet would do about each problem, where it would help at all. */
export const REMEDIES: Partial<Record<BridgeProblem, "findAgain" | "pairAgain">> = {
  unreachable: "findAgain",
  notABridge: "findAgain",
  otherBridge: "findAgain",
  untrusted: "findAgain",
  keyRevoked: "pairAgain",
};

export function BridgeTrouble({ onRemedy }: { onRemedy: () => void }) {
  const { t } = useTranslation();
  const { stamp } = useFormats();
  const problem = useLightsState((state) => state.problem);
  const readAt = useLightsState((state) => state.readAt);
  if (!problem) return null;
  const advice = t(`lights.problems.${problem}.advice`);
  const remedy = REMEDIES[problem];
  return (
    <Notice
      tone="warning"
      title={t(`lights.problems.${problem}.title`)}
      detail={readAt === null ? advice : t("lights.shownAsOf", { advice, time: stamp(readAt) })}
      action={remedy && { label: t(`lights.settings.${remedy}`), onPress: onRemedy }}
    />
  );
}
