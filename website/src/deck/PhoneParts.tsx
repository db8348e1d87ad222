import { memo } from "react";
import { useTranslation } from "react-i18next";
import type { IconType } from "react-icons";
import {
  IoChatbubblesOutline,
  IoGrid,
  IoMic,
  IoRadio,
  IoRadioButtonOn,
  IoSettingsOutline,
  IoTvOutline,
  IoVolumeHigh,
} from "react-icons/io5";
import css from "./Phone.module.css";
import { ScenePicture } from "./TileFace";

const KEYS = { live: IoRadio, rec: IoRadioButtonOn, mic: IoMic, desktop: IoVolumeHigh };
const TABS = { deck: IoGrid, studio: IoTvOutline, chat: IoChatbubblesOutline, settings: IoSettingsOutline };
const BLANK_SCENES = 4;

type Part = keyof typeof KEYS | keyof typeof TABS;

/** What the app draws and the layout cannot change. */
function Fixtures({ className, icons }: { className?: string; icons: Partial<Record<Part, IconType>> }) {
  const { t } = useTranslation();
  return (
    <div aria-hidden className={className}>
      {Object.entries(icons).map(([part, Icon]) => (
        <span key={part}>
          <Icon />
          {t(`deck.phone.${part as Part}`)}
        </span>
      ))}
    </div>
  );
}

export const Keys = () => <Fixtures className={css.keys} icons={KEYS} />;
export const TabBar = () => <Fixtures className={css.tabBar} icons={TABS} />;

export function TitleBar() {
  const { t } = useTranslation();
  return (
    <div className={css.titleBar}>
      <strong>{t("deck.phone.title")}</strong>
      <span className="oneLine quiet">{t("deck.phone.detail")}</span>
    </div>
  );
}

export const SceneColumn = memo(function SceneColumn({ names }: { names: string[] }) {
  const { t } = useTranslation();
  return (
    <div role="group" aria-label={t("deck.groups.scene")} tabIndex={0} className={css.scenes}>
      {names.map((name) => (
        <div key={name}>
          <ScenePicture name={name} />
          <span className="oneLine">{name}</span>
        </div>
      ))}
      {names.length === 0 &&
        Array.from({ length: BLANK_SCENES }, (_, place) => <span key={place} className={css.blankScene} />)}
    </div>
  );
});
