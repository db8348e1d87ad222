import type { RowValues } from "@scenelamp/contract/client";
import { MAX_LIST_LENGTH, type Tile } from "@scenelamp/contract/settings";
import { shorten } from "@scenelamp/contract/wording";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IoAdd, IoSearch } from "react-icons/io5";
import { useReadOnly, useSettings } from "../account/hooks";
import { Button } from "../components/Button";
import { useShowDialog } from "../components/Dialog";
import { Row } from "../components/Row";
import { TILE_ICONS } from "../icons";
import { LinkForm } from "../lists/Links";
import { QuickMessageForm } from "../lists/QuickMessages";
import { SoundForm } from "../lists/Sounds";
import page from "./DeckPage.module.css";
import css from "./Library.module.css";
import { offersOf } from "./tiles";

const KINDS = ["scene", "sound", "quickMessage", "link", "light"] as const;
const FORMS = {
  scene: null,
  light: null,
  sound: <SoundForm />,
  quickMessage: <QuickMessageForm />,
  link: <LinkForm />,
};
const SHOWN_AT_FIRST = 8;

const plain = (text: string) => text.normalize("NFKD").replace(/\p{M}/gu, "").trim().toLowerCase();

interface LibraryProps {
  tiles: Tile[];
  onAdd: (tile: RowValues<"tiles">, name: string) => void;
}

function Shelf({
  kind,
  offers,
  tiles,
  onAdd,
}: LibraryProps & { kind: Tile["kind"]; offers: [string, string][] }) {
  const { t } = useTranslation();
  const show = useShowDialog();
  const isReadOnly = useReadOnly();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? offers : offers.slice(0, SHOWN_AT_FIRST);
  const used = new Set(tiles.filter((tile) => tile.kind === kind).map(({ refId }) => refId));
  return (
    <section>
      <header>
        <h3 className="overline">{t(`deck.groups.${kind}`)}</h3>
        {FORMS[kind] && (
          <Button
            look="plain"
            aria-label={`${t("deck.library.new")}: ${t(`deck.kinds.${kind}`)}`}
            disabled={isReadOnly}
            onClick={() => show(FORMS[kind])}
          >
            {t("deck.library.new")}
          </Button>
        )}
      </header>
      {offers.length === 0 && <p className="caption">{t(`deck.library.none.${kind}`)}</p>}
      {shown.map(([refId, name]) => (
        <Row
          key={refId}
          icon={TILE_ICONS[kind]}
          title={name}
          detail={used.has(refId) ? t("deck.library.used") : undefined}
          label={t("deck.library.add", { name: shorten(name) })}
          disabled={isReadOnly || tiles.length >= MAX_LIST_LENGTH}
          onClick={() => onAdd({ kind, refId, size: "1x1" }, name)}
        >
          <IoAdd aria-hidden />
        </Row>
      ))}
      {shown.length < offers.length && (
        <Button look="plain" onClick={() => setShowsAll(true)}>
          {t("deck.library.showAll", { total: offers.length })}
        </Button>
      )}
    </section>
  );
}

/** Everything that a tile can stand for. */
export function Library({ tiles, onAdd }: LibraryProps) {
  const { t } = useTranslation();
  const offers = offersOf(useSettings());
  const [search, setSearch] = useState("");
  const wanted = plain(search);
  const shelves = KINDS.map((kind) => ({
    kind,
    offers: [...offers[kind]].filter(([, name]) => !wanted || plain(name).includes(wanted)),
  })).filter((shelf) => !wanted || shelf.offers.length > 0);

  return (
    <section aria-label={t("deck.library.title")} className={`${page.panel} ${page.library}`}>
      <h2>{t("deck.library.title")}</h2>
      <div className={css.search}>
        <IoSearch aria-hidden />
        <input
          type="search"
          aria-label={t("deck.library.search")}
          placeholder={t("deck.library.search")}
          value={search}
          onChange={(event) => setSearch(event.target.value)}
        />
      </div>
      {tiles.length >= MAX_LIST_LENGTH && (
        <p className="caption">{t("deck.library.full", { max: MAX_LIST_LENGTH })}</p>
      )}
      <div role="group" aria-label={t("deck.library.all")} tabIndex={0} className={css.shelves}>
        {shelves.map((shelf) => (
          <Shelf key={shelf.kind} {...shelf} tiles={tiles} onAdd={onAdd} />
        ))}
        {shelves.length === 0 && (
          <p className="caption">{t("deck.library.noMatch", { search: search.trim() })}</p>
        )}
      </div>
    </section>
  );
}
