import type * as english from "../en";

const untilDeletion = "Gespeichert, bis du dein Konto löschst.";

export const privacy: typeof english.privacy = {
  title: "Datenschutz",
  about:
    "Scenelamp speichert, was nötig ist, um deine Geräte synchron zu halten. Es gibt keine Werbung, keine Analyse und keine Tracker, und OBS steuerst du auch ohne Konto.",
  storedTitle: "Was der Server speichert",
  stored: {
    account: {
      name: "Konto",
      what: "Deine E-Mail-Adresse, deinen Tarif sowie Beginn und Ende deiner Testphase.",
      kept: untilDeletion,
    },
    settings: {
      name: "Einstellungen",
      what: "Twitch-Kanal, Spieler-ID, Schnellnachrichten, Links, Deck-Layout, Titel und Dateipfade deiner Sounds sowie die Namen deiner Szenen und Lichter samt den IDs der Lichter.",
      kept: "Gespeichert, bis du sie oder dein Konto löschst. Von einem gelöschten Eintrag bleibt nur die ID.",
    },
    code: {
      name: "Anmeldecode",
      what: "Deine E-Mail-Adresse und einen schlüsselabhängigen Hash des Codes.",
      kept: "Gespeichert, bis er benutzt wird, höchstens bis eine Stunde nach seinem Ablauf.",
    },
    signIn: {
      name: "Anmeldungen",
      what: "Einen Hash des Tokens für jedes Gerät und jeden Browser.",
      kept: "Gespeichert bis zur Abmeldung oder bis 90 Tage nach der letzten Nutzung.",
    },
    twitch: {
      name: "Twitch-Verbindung",
      what: "Wenn du Twitch verbindest: Nutzer-ID, Login und verschlüsselte Zugangstokens.",
      kept: "Gespeichert, bis du Twitch trennst oder dein Konto löschst. Beides widerruft auch die Tokens.",
    },
    events: {
      name: "Stream-Ereignisse",
      what: "Die letzten 30 Follows, Abos, Raids und Bits deines Kanals, mit den Namen dazu.",
      kept: untilDeletion,
    },
    track: {
      name: "Letzter Titel",
      what: "Titel, Interpret und Album, die dein PC zuletzt gespielt hat, und wann.",
      kept: untilDeletion,
    },
    rank: {
      name: "Rang",
      what: "Den öffentlichen Ranglistenplatz zu einer Spieler-ID. Er ist nicht mit deinem Konto verknüpft.",
      kept: "Gespeichert bis 90 Tage nach der letzten Abfrage.",
    },
    limits: {
      name: "Anfragelimits",
      what: "Schlüsselabhängige Hashes von E-Mail- und IP-Adressen, um Missbrauch zu bremsen.",
      kept: "Gespeichert für etwa einen Tag.",
    },
    logs: {
      name: "Anfrageprotokoll",
      what: "Zeit, Methode, Pfad und IP-Adresse jeder Anfrage, ohne ihren Inhalt.",
      kept: "Wer diesen Server betreibt, bestimmt, wie lange Protokolle und Sicherungen bleiben.",
    },
  },
  topics: {
    home: {
      title: "Was zu Hause bleibt",
      text: "Die App spricht in deinem Netzwerk direkt mit OBS, dem Companion und deiner Hue Bridge. Video, Szenenbilder, Ton, Sounddateien, OBS-Passwörter und Kopplungsschlüssel erreichen diesen Server nie. Chatnachrichten reicht er durch, ohne sie zu speichern.",
    },
    others: {
      title: "Wer noch beteiligt ist",
      text: "Ein Mailserver stellt deine Anmeldecodes zu. Legst du einen Kanal fest, liest dieser Server dessen Chat bei Twitch und postet dort deine Nachrichten, und die App lädt Emotes und Abzeichen von Twitch. Legst du eine Spieler-ID fest, fragt dieser Server die Rangliste des Spiels danach. Diese Website lädt nichts von Dritten.",
    },
    browser: {
      title: "Was dieser Browser behält",
      text: "Ein Cookie hält dich angemeldet. Skripte können es nicht lesen und andere Websites nicht nutzen. Im lokalen Speicher liegen deine Wahl von Darstellung und Sprache und, solange du angemeldet bist, die ID deines Kontos. Ist eine Änderung noch nicht gespeichert, liegt sie dort mit einer Kopie deiner Einstellungen.",
    },
    deletion: {
      title: "Deine Daten löschen",
      text: "Wähle „Konto löschen“ unter Konto, hier oder in der App. Das entfernt das Konto sofort mit allem, was dazugehört, und meldet alle Geräte ab. Das geht auch nach der Testphase.",
    },
  },
};
