import { useMemo, useRef, useState } from "react";
import { flushSync } from "react-dom";
import { useTranslation } from "react-i18next";
import { IoGrid } from "react-icons/io5";
import { useReadOnly, useSettings, useWorkspace } from "../account/hooks";
import { useTitle } from "../components/Page";
import { Placeholder } from "../components/Placeholder";
import { deckActions } from "./actions";
import css from "./DeckPage.module.css";
import { LayoutPanel } from "./LayoutPanel";
import { Library } from "./Library";
import { Phone, type Orientation } from "./Phone";
import { ArrangedPanel, StarterPanel } from "./StandingPanels";
import { TileGrid } from "./TileGrid";
import { scrollClearOf, TilePanel } from "./TilePanel";
import { shownTiles, type NamedTile } from "./tiles";

export function DeckPage() {
  const { t } = useTranslation();
  const settings = useSettings();
  const isReadOnly = useReadOnly();
  const actions = deckActions(useWorkspace());
  const [orientation, setOrientation] = useState<Orientation>("portrait");
  const tilePanel = useRef<HTMLElement>(null);
  const [selectedId, select] = useState<string | null>(null);
  // A deck without tiles is the starter deck, so an empty one exists only here, until its first tile.
  const [isBlank, setBlank] = useState(false);
  const isArranged = settings.tiles.length > 0;
  if (isBlank && (isArranged || isReadOnly)) setBlank(false);
  const tiles = useMemo(
    () => (isBlank ? [] : shownTiles(settings, t("deck.kinds.light"))),
    [isBlank, settings, t],
  );
  const place = isReadOnly ? -1 : tiles.findIndex(({ id }) => id === selectedId);
  const selected = tiles[place];
  useTitle(t("site.tabs.deck"));

  const move = (tile: NamedTile, to: number) => select(actions.move(tile, to));

  function selectInSight(id: string | null, pressed?: Element | null) {
    flushSync(() => select(id));
    if (pressed && tilePanel.current) scrollClearOf(tilePanel.current, pressed);
  }

  function removeAndGoOn(tile: NamedTile) {
    const index = tiles.indexOf(tile);
    actions.remove(tile);
    select((tiles[index + 1] ?? tiles[index - 1])?.id ?? null);
  }

  return (
    <div className={css.editor}>
      <div className={css.controls}>
        <LayoutPanel orientation={orientation} onTurn={setOrientation} />
        {!isReadOnly && !isArranged && (isBlank || tiles.length > 0) && (
          <StarterPanel isBlank={isBlank} onKeep={actions.keepStarter} onBlank={setBlank} />
        )}
      </div>
      <div className={css.stage}>
        <Phone orientation={orientation}>
          {(geometry, scale) =>
            tiles.length === 0 ? (
              <div className={css.noTiles}>
                <Placeholder
                  icon={IoGrid}
                  title={t("deck.empty.title")}
                  detail={t(isBlank ? "deck.empty.blank" : "deck.empty.nothingAtHand")}
                />
              </div>
            ) : (
              <TileGrid
                tiles={tiles}
                geometry={geometry}
                scale={scale}
                selectedId={selected?.id ?? null}
                onSelect={selectInSight}
                onMove={move}
                onRemove={removeAndGoOn}
              />
            )
          }
        </Phone>
      </div>
      <div className={css.inspector}>
        {selected && (
          <TilePanel
            ref={tilePanel}
            tile={selected}
            place={place}
            total={tiles.length}
            onResize={(size) => select(actions.resize(selected, size))}
            onMove={(to) => move(selected, to)}
            onRemove={() => actions.remove(selected)}
            onClose={() => select(null)}
          />
        )}
        {!isReadOnly && isArranged && <ArrangedPanel count={tiles.length} onClear={actions.clear} />}
      </div>
      <Library
        tiles={tiles}
        onAdd={(tile, name) => select(actions.add(tile, name, { fromBlank: isBlank }))}
      />
    </div>
  );
}
