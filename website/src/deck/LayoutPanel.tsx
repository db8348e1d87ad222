import { MAX_COLUMNS, MIN_COLUMNS, SCENE_COLUMNS } from "@scenelamp/contract/settings";
import { useTranslation } from "react-i18next";
import { IoPhoneLandscapeOutline, IoPhonePortraitOutline } from "react-icons/io5";
import { useReadOnly, useSettings, useWorkspace } from "../account/hooks";
import { Segmented } from "../components/Segmented";
import { deckActions } from "./actions";
import css from "./DeckPage.module.css";
import { ORIENTATIONS, type Orientation } from "./Phone";

const COLUMN_COUNTS = Array.from({ length: MAX_COLUMNS - MIN_COLUMNS + 1 }, (_, more) => MIN_COLUMNS + more);
const PHONES = {
  portrait: <IoPhonePortraitOutline aria-hidden />,
  landscape: <IoPhoneLandscapeOutline aria-hidden />,
};

interface LayoutPanelProps {
  orientation: Orientation;
  onTurn: (orientation: Orientation) => void;
}

export function LayoutPanel({ orientation, onTurn }: LayoutPanelProps) {
  const { t } = useTranslation();
  const { columns, sceneColumn } = useSettings();
  const { setLayout } = deckActions(useWorkspace());
  const isReadOnly = useReadOnly();
  return (
    <section className={css.panel}>
      <h1>{t("deck.title")}</h1>
      <Segmented
        label={t("deck.columns")}
        options={COLUMN_COUNTS}
        value={columns}
        nameOf={String}
        disabled={isReadOnly}
        onChange={(count) => setLayout("columns", count, t("deck.columns"))}
      />
      <Segmented
        label={t("deck.sceneColumn")}
        options={SCENE_COLUMNS}
        value={sceneColumn}
        nameOf={(side) => t(`deck.sides.${side}`)}
        disabled={isReadOnly}
        onChange={(side) => setLayout("sceneColumn", side, t("deck.sceneColumn"))}
      />
      <Segmented
        label={t("deck.orientation")}
        options={ORIENTATIONS}
        value={orientation}
        nameOf={(way) => t(`deck.orientations.${way}`)}
        pictureOf={(way) => PHONES[way]}
        onChange={onTurn}
      />
    </section>
  );
}
