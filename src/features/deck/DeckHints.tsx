import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRoutes } from "../../app/navigation/routes";
import { Notice } from "../../components/Notice";
import { useCompanionHint } from "../companion";
import { LayoutSheet } from "../settings";

/** Under the tiles: why some are disabled, and where to arrange them. */
export function DeckHints({ isArranged, needsPc }: { isArranged: boolean; needsPc: boolean }) {
  const { t } = useTranslation();
  const routes = useRoutes();
  const pcHint = useCompanionHint();
  const [hasLayoutOpen, setLayoutOpen] = useState(false);
  return (
    <>
      {needsPc && pcHint !== null && (
        <Notice
          icon="desktop"
          title={pcHint}
          detail={t("deck.pcDetail")}
          action={{
            label: t("deck.openSettings"),
            onPress: () => routes.navigate("Main", { screen: "Settings" }),
          }}
        />
      )}
      {!isArranged && (
        <Notice
          icon="grid"
          title={t("deck.arrange")}
          detail={t("deck.arrangeDetail")}
          action={{ label: t("deck.arrangeAction"), onPress: () => setLayoutOpen(true) }}
        />
      )}
      {hasLayoutOpen && <LayoutSheet onClose={() => setLayoutOpen(false)} />}
    </>
  );
}
