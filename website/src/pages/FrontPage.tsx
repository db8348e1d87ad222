import { TRIAL_DAYS } from "@scenelamp/contract/account";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  IoBulb,
  IoChatbubbles,
  IoCopy,
  IoDesktop,
  IoGrid,
  IoHandLeft,
  IoMusicalNotes,
  IoOptions,
  IoPhoneLandscape,
  IoPulse,
  IoTrophy,
} from "react-icons/io5";
import { ButtonLink } from "../components/Button";
import { Mark } from "../components/Mark";
import { PublicFrame } from "../frame/PublicFrame";
import { PATHS } from "../paths";
import css from "./FrontPage.module.css";
import { Hero } from "./Hero";
import { Points } from "./Points";
import { PanelShot, PhoneShot } from "./Shots";

const SECTIONS = ["room", "deck", "start"] as const;
const STEPS = ["obs", "connect", "account"] as const;
const DECK_ICONS = { hold: IoHandLeft, tiles: IoGrid, turn: IoPhoneLandscape };
const MORE_ICONS = {
  health: IoPulse,
  mixer: IoOptions,
  studio: IoCopy,
  chat: IoChatbubbles,
  pc: IoDesktop,
  music: IoMusicalNotes,
  lights: IoBulb,
  rank: IoTrophy,
};

function Lead({ of }: { of: (typeof SECTIONS)[number] | "more" }) {
  const { t } = useTranslation();
  return (
    <header className={css.lead}>
      <p className="overline">{t(`front.${of}.name`)}</p>
      <h2>{t(`front.${of}.title`)}</h2>
      <p className="quiet">{t(`front.${of}.detail`)}</p>
    </header>
  );
}

export function FrontPage() {
  const { t } = useTranslation();
  // The section that an address names did not exist yet when the browser looked for it.
  useEffect(() => void document.getElementById(location.hash.slice(1))?.scrollIntoView(), []);

  return (
    <PublicFrame
      title={t("front.title")}
      sections={SECTIONS.map((id) => (
        <a key={id} href={`#${id}`}>
          {t(`front.${id}.name`)}
        </a>
      ))}
    >
      <Hero />

      <section id="room" className={css.section}>
        <Lead of="room" />
        <div className={css.closeUps}>
          {(["scenes", "sources"] as const).map((panel) => (
            <article key={panel}>
              <h3>{t(`front.room.${panel}.title`)}</h3>
              <p className="quiet">{t(`front.room.${panel}.detail`)}</p>
              <PanelShot panel={panel} />
            </article>
          ))}
        </div>
      </section>

      <section id="deck" className={`${css.section} ${css.deck}`}>
        <div>
          <Lead of="deck" />
          <Points icons={DECK_ICONS} texts={t("front.deck.points", { returnObjects: true })} />
        </div>
        <div className={css.deckShot}>
          <PhoneShot />
        </div>
      </section>

      <section className={css.section}>
        <Lead of="more" />
        <Points across icons={MORE_ICONS} texts={t("front.more.points", { returnObjects: true })} />
      </section>

      <section id="start" className={css.section}>
        <Lead of="start" />
        <ol className={css.steps}>
          {STEPS.map((step) => (
            <li key={step}>
              <h3>{t(`front.start.${step}.title`)}</h3>
              <p className="quiet">{t(`front.start.${step}.detail`)}</p>
            </li>
          ))}
        </ol>
        <p className="caption">{t("front.start.getting")}</p>
      </section>

      <section className={css.closing}>
        <Mark width={72} />
        <h2>{t("signIn.create.heading", { days: TRIAL_DAYS })}</h2>
        <p className="quiet">{t("front.trial")}</p>
        <ButtonLink large href={PATHS.create}>
          {t("front.create")}
        </ButtonLink>
      </section>
    </PublicFrame>
  );
}
