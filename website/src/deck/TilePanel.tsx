import { TILE_SIZES, type Tile } from "@scenelamp/contract/settings";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { IoArrowBack, IoArrowForward, IoClose, IoTrashOutline } from "react-icons/io5";
import { useSyncState } from "../account/hooks";
import { Button, IconButton } from "../components/Button";
import { ErrorText } from "../components/Field";
import { IconWell } from "../components/Row";
import { Segmented } from "../components/Segmented";
import { TILE_ICONS } from "../icons";
import css from "./DeckPage.module.css";
import type { NamedTile } from "./tiles";

const CLEARANCE = 16;

/** On a phone the panel floats over the page, and may come up over the very tile that was tapped. */
export function scrollClearOf(panel: Element, tile: Element) {
  const [above, below] = [panel.getBoundingClientRect(), tile.getBoundingClientRect()];
  const covered = below.bottom + CLEARANCE - above.top;
  if (covered > 0 && above.left < below.right && below.left < above.right) scrollBy({ top: covered });
}

interface TilePanelProps {
  ref: Ref<HTMLElement>;
  tile: NamedTile;
  place: number;
  total: number;
  onResize: (size: Tile["size"]) => void;
  onMove: (to: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function TilePanel({ ref, tile, place, total, onResize, onMove, onRemove, onClose }: TilePanelProps) {
  const { t } = useTranslation();
  const refusal = useSyncState((state) => state.refused.get(tile.id));
  return (
    <section ref={ref} aria-label={t("deck.selected")} className={`${css.panel} ${css.tilePanel}`}>
      <div className={css.tileHeading}>
        <IconWell icon={TILE_ICONS[tile.kind]} />
        <div>
          <h2 className="oneLine">{tile.name}</h2>
          <span className="caption oneLine">
            {t("deck.place", { kind: t(`deck.kinds.${tile.kind}`), place: place + 1, total })}
          </span>
        </div>
        <IconButton icon={IoClose} label={t("common.close")} onClick={onClose} />
      </div>
      {tile.isMissing && <p className="caption">{t("deck.missingDetail")}</p>}
      <ErrorText>{refusal && t(`saving.reasons.${refusal}`)}</ErrorText>
      <Segmented
        label={t("deck.size")}
        options={TILE_SIZES}
        value={tile.size}
        nameOf={(size) => size.replace("x", "×")}
        pictureOf={(size) => <span className={css.shape} data-size={size} />}
        onChange={onResize}
      />
      <div className={css.tileActions}>
        <Button
          look="quiet"
          icon={IoArrowBack}
          aria-label={t("deck.earlier")}
          title={t("deck.earlier")}
          disabled={place === 0}
          onClick={() => onMove(place - 1)}
        />
        <Button
          look="quiet"
          icon={IoArrowForward}
          aria-label={t("deck.later")}
          title={t("deck.later")}
          disabled={place === total - 1}
          onClick={() => onMove(place + 1)}
        />
        <Button look="quiet" icon={IoTrashOutline} onClick={onRemove}>
          {t("deck.remove")}
        </Button>
      </div>
    </section>
  );
}
