import type { CSSProperties } from "react";
import { useTranslation } from "react-i18next";
import roomDark from "../pictures/control-room-dark.jpg";
import roomLight from "../pictures/control-room-light.jpg";
import deckDark from "../pictures/deck-dark.jpg";
import deckLight from "../pictures/deck-light.jpg";
import { usePreferences } from "../preferences";
import css from "./Shots.module.css";

const SHOTS = {
  tablet: { light: roomLight, dark: roomDark, width: 1180, height: 820 },
  phone: { light: deckLight, dark: deckDark, width: 390, height: 844 },
};
const DARK_WHEN = { system: "(prefers-color-scheme: dark)", dark: "all", light: "not all" };

/** Where the panels lie in the tablet's picture, in its points. */
const PANELS = {
  scenes: { left: 12, top: 388, width: 540, height: 298 },
  sources: { left: 565, top: 72, width: 298, height: 296 },
};

function Shot({ of, alt, style }: { of: keyof typeof SHOTS; alt: string; style?: CSSProperties }) {
  const theme = usePreferences((chosen) => chosen.theme);
  const { light, dark, ...size } = SHOTS[of];
  return (
    <picture>
      <source media={DARK_WHEN[theme]} srcSet={dark} />
      <img {...size} alt={alt} style={style} src={light} />
    </picture>
  );
}

function Device({ kind }: { kind: keyof typeof SHOTS }) {
  const { t } = useTranslation();
  return (
    <div className={css.device}>
      <div className={css[kind]}>
        <Shot of={kind} alt={t(`front.pictures.${kind}`)} />
      </div>
    </div>
  );
}

export const TabletShot = () => <Device kind="tablet" />;
export const PhoneShot = () => <Device kind="phone" />;

export function PanelShot({ panel }: { panel: keyof typeof PANELS }) {
  const { t } = useTranslation();
  const { left, top, width, height } = PANELS[panel];
  const share = (points: number) => `${(100 * points) / width}%`;
  return (
    <div className={css.panel} style={{ maxWidth: width, aspectRatio: width / height }}>
      <Shot
        of="tablet"
        alt={t(`front.pictures.${panel}`)}
        style={{ width: share(SHOTS.tablet.width), marginLeft: share(-left), marginTop: share(-top) }}
      />
    </div>
  );
}
