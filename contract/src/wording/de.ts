import type { en } from "./en";

export const de: typeof en = {
  problems: {
    required: "Fülle dieses Feld aus.",
    tooLong: "Das ist zu lang.",
    emailInvalid: "Gib eine E-Mail-Adresse ein, etwa du@example.com.",
    codeInvalid: "Der Code hat sechs Ziffern.",
    channelInvalid:
      "Gib einen Kanalnamen oder seinen twitch.tv-Link ein. Namen haben nur Buchstaben, Ziffern und _.",
    urlInvalid: "Gib eine Webadresse ein, etwa example.com/seite.",
    urlNotWeb: "Nur http- und https-Adressen lassen sich öffnen.",
    pathNotAbsolute: "Gib den ganzen Pfad der Datei ein, etwa C:\\Users\\Du\\Music\\Tröte.mp3.",
    pathOnNetwork: "Dateien auf Netzwerkfreigaben werden nicht abgespielt. Kopiere sie zuerst auf den PC.",
    playerIdInvalid: "Gib die Nummer deines Profils oder einen Link dorthin ein.",
    playerIdIsSteam: "Das ist eine Steam-ID. Nimm die kürzere Nummer deines Age-of-Empires-Profils.",
  },
  failures: {
    unreachable: "Der Server ist nicht erreichbar. Prüfe deine Internetverbindung und versuche es erneut.",
    server: "Der Server konnte das gerade nicht erledigen. Versuche es gleich noch einmal.",
    codeWrong: "Der Code stimmt nicht. Prüfe die neueste Mail und versuche es erneut.",
    codeExpired: "Der Code gilt nicht mehr. Fordere einen neuen an.",
    mailFailed: "Die Mail konnte nicht gesendet werden. Prüfe die Adresse und versuche es erneut.",
    unauthorized: "Deine Anmeldung ist beendet. Melde dich zuerst erneut an.",
    wait_one: "Zu viele Versuche. Versuche es in einer Minute erneut.",
    wait_other: "Zu viele Versuche. Versuche es in {{count}} Minuten erneut.",
  },
  account: {
    daysLeft_one: "Noch 1 Tag in deiner Testphase",
    daysLeft_other: "Noch {{count}} Tage in deiner Testphase",
    standing: { active: "Dein Tarif ist aktiv", expired: "Deine Testphase ist beendet" },
    signOut: {
      title: "Abmelden",
      question: "Abmelden?",
      unsent_one:
        "1 Änderung hat dein Konto noch nicht erreicht. Wenn du dich jetzt abmeldest, geht sie verloren.",
      unsent_other:
        "{{count}} Änderungen haben dein Konto noch nicht erreicht. Wenn du dich jetzt abmeldest, gehen sie verloren.",
      anyway: "Abmelden und verwerfen",
      done: "Du bist abgemeldet.",
    },
    deletion: {
      title: "Konto löschen",
      question: "Dein Konto löschen?",
      detail:
        "Das entfernt {{email}} samt Schnellnachrichten, Links, Sounds, Deck-Layout und Twitch-Verbindung und meldet alle Geräte ab. Es lässt sich nicht rückgängig machen.",
      confirm: "Endgültig löschen",
      done: "Dein Konto wurde gelöscht.",
    },
  },
};
