import { useDraggable } from "@dnd-kit/core";
import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { Box } from "./landing";
import { TileFace } from "./TileFace";
import type { NamedTile } from "./tiles";
import css from "./tiles.module.css";

const MARGIN = 16;

interface TileButtonProps extends Box {
  tile: NamedTile;
  disabled: boolean;
  isSelected: boolean;
  heldBy?: "pointer" | "keyboard";
}

/** Scrolls the phone alone. `scrollIntoView` would also move the page under the user's finger. */
function reveal(button: HTMLElement | null, top: number, height: number) {
  const screen = button?.parentElement?.parentElement;
  screen?.scrollTo({
    top: Math.min(top, Math.max(screen.scrollTop, top + height + MARGIN - screen.clientHeight)),
  });
}

export const TileButton = memo(function TileButton({
  tile,
  disabled,
  isSelected,
  heldBy,
  ...box
}: TileButtonProps) {
  const { t } = useTranslation();
  const { attributes, listeners, setNodeRef, node, active } = useDraggable({ id: tile.id, disabled });
  const isFollowed = heldBy === "keyboard" || (isSelected && !active);

  useEffect(() => {
    if (isFollowed) reveal(node.current, box.top, box.height);
  }, [isFollowed, node, box.top, box.height]);

  return (
    <button
      {...listeners}
      ref={setNodeRef}
      type="button"
      value={tile.id}
      disabled={disabled}
      aria-label={`${tile.name}, ${t(tile.isMissing ? "deck.missing" : `deck.kinds.${tile.kind}`)}`}
      aria-pressed={isSelected}
      aria-describedby={attributes["aria-describedby"]}
      data-testid="preview-tile"
      data-held-by={heldBy}
      className={css.tile}
      style={box}
    >
      <TileFace tile={tile} />
    </button>
  );
});
