import { sharedGerman } from "@scenelamp/contract/wording";
import type { account as english } from "../en/account";

export const account: typeof english = {
  ...sharedGerman.account,
  title: "Konto",
  signInTitle: "Anmelden",
  invite: {
    title: "Anmelden oder Konto erstellen",
    detail: "Für Twitch-Chat, dein eigenes Deck und dieselben Einstellungen auf jedem Gerät.",
  },
  unavailable: {
    title: "Konten sind nicht eingerichtet",
    detail: "Diesem Build fehlt eine HTTPS-Serveradresse. OBS-Steuerung und Listen funktionieren auch so.",
  },
  lapsed: {
    title: "Erneut anmelden",
    detail: "Deine Anmeldung ist beendet. Einstellungen und Änderungen bleiben auf diesem Gerät.",
  },
  intent: "Anmelden oder Konto erstellen",
  signIn: {
    tab: "Anmelden",
    heading: "Willkommen zurück",
    detail: "Wir mailen dir einen Code. Ein Passwort gibt es nicht.",
  },
  create: {
    tab: "Konto erstellen",
    heading: "Teste alles {{days}} Tage lang",
    detail: "Deine E-Mail-Adresse genügt. Kein Passwort, keine Karte.",
  },
  perks: {
    sync: {
      title: "Auf jedem Gerät gleich",
      detail: "Schnellnachrichten, Links und Sounds bleiben synchron.",
    },
    chat: { title: "Twitch-Chat und Ereignisse", detail: "Lies mit und poste mit einem Tipp." },
    deck: { title: "Dein eigenes Deck", detail: "Ordne die Kacheln auf der Website an." },
  },
  email: "E-Mail",
  emailPlaceholder: "du@example.com",
  sendCode: "Code senden",
  code: {
    heading: "Schau in dein Postfach",
    detail:
      "Gib den sechsstelligen Code ein, den wir an {{email}} gesendet haben. Er gilt {{minutes}} Minuten.",
    label: "Code",
    paste: "Code einfügen",
    notInClipboard: "Es gibt keinen Code zum Einfügen. Kopiere ihn zuerst aus der Mail.",
    submit: "Anmelden",
    resend: "Code erneut senden",
    resendIn: "Erneut senden in {{seconds}} s",
    resent: "Ein neuer Code ist unterwegs.",
    otherEmail: "Adresse ändern",
  },
  signedIn: "Du bist angemeldet.",
  failures: {
    ...sharedGerman.failures,
    demo: "In der Demo gibt es keine echten Konten. Verlasse die Demo, um dich anzumelden.",
  },
  plan: { trial: "Testphase", active: "Aktiv", expired: "Abgelaufen" },
  outlook: {
    trial: "Sie endet am {{date}}. Danach ist der Sync schreibgeschützt, OBS steuerst du weiter.",
    active: "Deine Einstellungen werden zwischen deinen Geräten und der Website synchronisiert.",
    expired:
      "Sie endete am {{date}}. OBS steuerst du weiter. Wer deinen Server betreibt, kann deinen Tarif aktivieren.",
  },
  website: "Website öffnen",
  signOut: {
    ...sharedGerman.account.signOut,
    detail:
      "Deine Einstellungen bleiben im Konto und werden von diesem Gerät entfernt. Gespeicherte OBS-Verbindungen bleiben.",
  },
};
