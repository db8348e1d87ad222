import { DndContext, DragOverlay, MouseSensor, TouchSensor, useSensor, useSensors } from "@dnd-kit/core";
import { packTiles, tileBox } from "@scenelamp/contract/deck";
import { useEffect, useRef, type KeyboardEvent, type SyntheticEvent } from "react";
import { createPortal } from "react-dom";
import { useTranslation } from "react-i18next";
import { useReadOnly } from "../account/hooks";
import { TileButton } from "./TileButton";
import { TileFace } from "./TileFace";
import type { NamedTile } from "./tiles";
import css from "./tiles.module.css";
import { useCarrying, type Carried } from "./useCarrying";

const BY_MOUSE = { activationConstraint: { distance: 4 } };
// A finger that moves at once scrolls.
const BY_TOUCH = { activationConstraint: { delay: 200, tolerance: 8 } };
const NEAR_EDGES = { threshold: { x: 0, y: 0.1 } };
const silent = () => undefined;
const NO_ANNOUNCEMENTS = { onDragStart: silent, onDragOver: silent, onDragEnd: silent, onDragCancel: silent };

const buttonOf = ({ target }: SyntheticEvent) => (target as Element).closest("button");

interface TileGridProps extends Carried {
  selectedId: string | null;
  onSelect: (id: string | null, pressed?: Element | null) => void;
  onRemove: (tile: NamedTile) => void;
}

export function TileGrid({ selectedId, onSelect, onRemove, ...carried }: TileGridProps) {
  const { tiles, geometry, scale } = carried;
  const { t } = useTranslation();
  const isReadOnly = useReadOnly();
  const grid = useRef<HTMLDivElement>(null);
  const sensors = useSensors(useSensor(MouseSensor, BY_MOUSE), useSensor(TouchSensor, BY_TOUCH));
  const { order, held, byPointer, takeKey, onBlur } = useCarrying(carried, grid);
  const boxes = new Map(
    packTiles(order, geometry.columns).map((placed) => [placed.tile, tileBox(placed, geometry)]),
  );
  const heldBox = held && boxes.get(held.tile);

  useEffect(() => {
    const selected = grid.current?.querySelector<HTMLElement>("[aria-pressed=true]");
    // Focus is lost with the tile that had it, which was removed or stored under a new id.
    if (document.activeElement === document.body) selected?.focus({ preventScroll: true });
  }, [selectedId]);

  const tileOf = (event: SyntheticEvent) => tiles.find(({ id }) => id === buttonOf(event)?.value);

  function onKeyDown(event: KeyboardEvent) {
    const tile = tileOf(event);
    if (!tile || takeKey(event, tile.id)) return;
    if (event.key === "Delete" || event.key === "Backspace") onRemove(tile);
    if (event.key === "Escape") onSelect(null);
  }

  return (
    <DndContext
      {...byPointer}
      sensors={sensors}
      autoScroll={NEAR_EDGES}
      accessibility={{
        container: document.body,
        announcements: NO_ANNOUNCEMENTS,
        screenReaderInstructions: { draggable: t("dragging.instructions") },
      }}
    >
      <div
        ref={grid}
        data-testid="preview-grid"
        className={css.grid}
        style={{ height: Math.max(0, ...[...boxes.values()].map(({ top, height }) => top + height)) }}
        onClick={(event) => onSelect(tileOf(event)?.id ?? null, buttonOf(event))}
        onKeyDown={onKeyDown}
        onBlur={onBlur}
      >
        {/* In the saved order, since a browser ends a touch and drops the focus when their element is moved. */}
        {tiles.map((tile) => {
          const box = boxes.get(tile);
          return (
            box && (
              <TileButton
                key={tile.id}
                {...box}
                tile={tile}
                disabled={isReadOnly}
                isSelected={tile.id === selectedId}
                heldBy={held?.tile === tile ? held.by : undefined}
              />
            )
          );
        })}
      </div>
      <p aria-live="assertive" className="unseen">
        {held && t("dragging.held", { name: held.tile.name, place: held.to + 1, total: tiles.length })}
      </p>
      {createPortal(
        <DragOverlay dropAnimation={null}>
          {heldBox && (
            <div className={css.lifted} style={{ width: heldBox.width, height: heldBox.height, scale }}>
              <TileFace tile={held.tile} />
            </div>
          )}
        </DragOverlay>,
        document.body,
      )}
    </DndContext>
  );
}
