import { sharedGerman } from "@scenelamp/contract/wording";
import type * as english from "../en";

export const signIn: typeof english.signIn = {
  signIn: {
    action: "Anmelden",
    heading: "Bei Scenelamp anmelden",
    detail: "Wir mailen dir einen Code. Ein Passwort gibt es nicht.",
  },
  create: {
    action: "Konto erstellen",
    heading: "Teste alles {{days}} Tage lang",
    detail: "Deine E-Mail-Adresse genügt. Kein Passwort, keine Karte.",
  },
  withAccount: "Mit einem Konto",
  perks: {
    deck: { title: "Dein eigenes Deck", detail: "Ordne es hier an, dein Handy zieht mit." },
    sync: { title: "Auf jedem Gerät gleich", detail: "Nachrichten, Links und Sounds bleiben synchron." },
    chat: { title: "Twitch-Chat und Ereignisse", detail: "Lies mit und poste mit einem Tipp." },
  },
  waiting: {
    title: "Einige Änderungen sind noch nicht gespeichert",
    detail:
      "Sie bleiben in diesem Browser und werden gesendet, sobald du dich mit demselben Konto anmeldest.",
  },
  email: "E-Mail",
  emailPlaceholder: "du@example.com",
  sendCode: "Code senden",
  code: {
    detail:
      "Gib den sechsstelligen Code ein, den wir an {{email}} gesendet haben. Er gilt {{minutes}} Minuten.",
    label: "Code",
    resend: "Code erneut senden",
    resendIn: "Erneut senden in {{seconds}} s",
    resent: "Ein neuer Code ist unterwegs.",
    otherEmail: "Adresse ändern",
  },
};

export const account: typeof english.account = {
  ...sharedGerman.account,
  outlook: {
    trial: "Sie endet am {{date}}. Danach sind deine Einstellungen schreibgeschützt, OBS steuerst du weiter.",
    active: "Deine Einstellungen werden zwischen deinen Geräten und dieser Website synchronisiert.",
    expired: "Sie endete am {{date}}. Es wurde nichts gelöscht.",
  },
  chatAndRank: "Chat und Rang",
  thisBrowser: "Dieser Browser",
  yourData: "Deine Daten",
  notSet: "Nicht festgelegt",
  twitchChannel: {
    title: "Twitch-Kanal",
    label: "Kanalname oder Link",
    hint: "Die App zeigt Chat und Ereignisse dieses Kanals. Ein leeres Feld heißt: kein Kanal.",
  },
  aoePlayerId: {
    title: "Profil in Age of Empires\u00a0IV",
    label: "Spieler-ID oder Profil-Link",
    hint: "Füge den Link zu deinem Profil auf aoe4world.com oder ageofempires.com ein. Ein leeres Feld blendet die Rang-Karte aus.",
  },
  signOut: {
    ...sharedGerman.account.signOut,
    detail: "Das meldet nur diesen Browser ab. Deine Einstellungen bleiben im Konto.",
  },
};
