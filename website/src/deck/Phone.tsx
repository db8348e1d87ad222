import { deckGeometry, type DeckGeometry } from "@scenelamp/contract/deck";
import { useLayoutEffect, useRef, useState, type CSSProperties, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "../account/hooks";
import css from "./Phone.module.css";
import { Keys, SceneColumn, TabBar, TitleBar } from "./PhoneParts";

const SCREENS = { portrait: { width: 390, height: 844 }, landscape: { width: 844, height: 390 } };
const BEZEL = 11;

export const ORIENTATIONS = ["portrait", "landscape"] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

interface PhoneProps {
  orientation: Orientation;
  children: (geometry: DeckGeometry, scale: number) => ReactNode;
}

/** The app's deck at a phone's true size, scaled down to the room that it has. */
export function Phone({ orientation, children }: PhoneProps) {
  const { t } = useTranslation();
  const settings = useSettings();
  const room = useRef<HTMLElement>(null);
  const [roomWidth, setRoomWidth] = useState(0);
  const { width, height } = SCREENS[orientation];
  const geometry = deckGeometry(
    { width, isLandscape: orientation === "landscape", isTablet: false },
    settings,
  );
  const scale = roomWidth / (width + 2 * BEZEL);
  const measures = {
    "--width": width + 2 * BEZEL,
    "--height": height + 2 * BEZEL,
    "--bezel": `${BEZEL}px`,
    "--padding": `${geometry.padding}px`,
    "--keys": `${geometry.keysWidth}px`,
    "--scenes": `${geometry.scenesWidth}px`,
  } as CSSProperties;

  useLayoutEffect(() => {
    const measure = () => setRoomWidth(room.current?.clientWidth ?? 0);
    const observer = new ResizeObserver(measure);
    if (room.current) observer.observe(room.current);
    measure();
    return () => observer.disconnect();
  }, [orientation]);

  return (
    <section ref={room} aria-label={t("deck.preview")} className={css.room} style={measures}>
      <div className={css.phone} data-orientation={orientation} style={{ transform: `scale(${scale})` }}>
        <TitleBar />
        <div className={css.deck}>
          <Keys />
          <div className={css.lists} data-scenes={settings.sceneColumn}>
            {geometry.scenesWidth > 0 && <SceneColumn names={settings.sceneNames} />}
            <div role="group" aria-label={t("deck.tiles")} tabIndex={0} className={css.tiles}>
              {children(geometry, scale)}
            </div>
          </div>
        </div>
        <TabBar />
      </div>
    </section>
  );
}
