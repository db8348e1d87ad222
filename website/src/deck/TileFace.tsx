import { memo, type CSSProperties } from "react";
import { useTranslation } from "react-i18next";
import { IoHelp } from "react-icons/io5";
import { TILE_ICONS } from "../icons";
import type { NamedTile } from "./tiles";
import css from "./tiles.module.css";

const hueOf = (name: string) =>
  [...name].reduce((hue, letter) => ((hue + letter.charCodeAt(0)) * 137) % 360, 0);

/** Scene pictures never leave the LAN, so each scene gets a colour of its own in their place. */
export function ScenePicture({ name }: { name: string }) {
  return (
    <span className={css.picture} style={{ "--hue": hueOf(name) } as CSSProperties}>
      <TILE_ICONS.scene aria-hidden />
    </span>
  );
}

export const TileFace = memo(function TileFace({ tile }: { tile: NamedTile }) {
  const { t } = useTranslation();
  const { kind, name, isMissing } = tile;
  const Icon = isMissing ? IoHelp : TILE_ICONS[kind];
  return kind === "scene" && !isMissing ? (
    <span className={css.scene}>
      <ScenePicture name={name} />
      <span className="oneLine">{name}</span>
    </span>
  ) : (
    <span className={css.face} data-missing={isMissing}>
      <Icon aria-hidden />
      <span className={css.words}>
        {isMissing && <span className="oneLine">{t("deck.missing")}</span>}
        <span className={name.includes(" ") && !isMissing ? css.twoLines : "oneLine"}>{name}</span>
      </span>
    </span>
  );
});
