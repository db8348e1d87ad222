import { MAX_FOLDERS } from "../sounds/folders";

const en = {
  language: "en",
  running: (name: string) => `Running on ${name}`,
  stopped: "Not running. Start Scenelamp Companion again.",
  keptAside: (file: string) => `The saved devices and folders could not be read. They were kept in ${file}.`,
  pairTitle: "Pair a phone or tablet",
  pairSteps: "In Scenelamp, open Settings, tap “Pair a PC” and enter this code.",
  validFor: (minutes: number) =>
    `Works once, for ${minutes} more ${minutes === 1 ? "minute" : "minutes"}. Keep it off your stream.`,
  address: "This PC’s address",
  noCode: {
    none: "Each device needs its own code.",
    used: "Paired. The device can now control music, play sounds and open links here.",
    expired: "The code has expired.",
    locked: "The code was locked after too many wrong tries.",
  },
  newCode: "Show a new code",
  devicesTitle: "Paired devices",
  noDevices: "No device is paired yet.",
  pairedOn: (date: string) => `Paired ${date}`,
  revoke: "Revoke",
  foldersTitle: "Sound folders",
  foldersNote: "Paired devices can list and play the audio files in these folders, and no other files.",
  noFolders: "No folder is allowed, so no sound can play.",
  folderMissing: "Not found on this PC",
  remove: "Remove",
  folderLabel: "Add a folder",
  folderHint: "Paste the folder’s path",
  allow: "Allow folder",
  folderProblems: {
    notWhole: "Enter a folder’s whole path, such as D:\\Sounds or /home/me/Sounds.",
    network: "Sounds cannot play from a network path. Copy them to this PC.",
    missing: "There is no such folder on this PC.",
    notAFolder: "That is a file. Enter the folder that it is in.",
    tooMany: `You can allow up to ${MAX_FOLDERS} folders. Remove one first.`,
  },
  footer: "You can close this page: the companion runs for as long as its own window is open.",
  independent: "Scenelamp is independent of, and not affiliated with, OBS or Twitch.",
};

export type Texts = typeof en;

const de: Texts = {
  language: "de",
  running: (name) => `Läuft auf ${name}`,
  stopped: "Läuft nicht. Starte Scenelamp Companion erneut.",
  keptAside: (file) => `Die gespeicherten Geräte und Ordner waren nicht lesbar. Sie liegen jetzt in ${file}.`,
  pairTitle: "Handy oder Tablet koppeln",
  pairSteps: "Öffne in Scenelamp die Einstellungen, tippe auf „PC koppeln“ und gib diesen Code ein.",
  validFor: (minutes) =>
    `Gilt einmal und noch ${minutes} ${minutes === 1 ? "Minute" : "Minuten"}. Zeig ihn nicht im Stream.`,
  address: "Adresse dieses PCs",
  noCode: {
    none: "Jedes Gerät braucht einen eigenen Code.",
    used: "Gekoppelt. Das Gerät kann hier jetzt Musik steuern, Sounds abspielen und Links öffnen.",
    expired: "Der Code ist abgelaufen.",
    locked: "Der Code wurde nach zu vielen Fehlversuchen gesperrt.",
  },
  newCode: "Neuen Code anzeigen",
  devicesTitle: "Gekoppelte Geräte",
  noDevices: "Noch ist kein Gerät gekoppelt.",
  pairedOn: (date) => `Gekoppelt am ${date}`,
  revoke: "Entkoppeln",
  foldersTitle: "Sound-Ordner",
  foldersNote:
    "Gekoppelte Geräte können die Audiodateien in diesen Ordnern sehen und abspielen, sonst keine Dateien.",
  noFolders: "Kein Ordner ist freigegeben, daher lässt sich kein Sound abspielen.",
  folderMissing: "Auf diesem PC nicht gefunden",
  remove: "Entfernen",
  folderLabel: "Ordner hinzufügen",
  folderHint: "Pfad des Ordners einfügen",
  allow: "Ordner freigeben",
  folderProblems: {
    notWhole: "Gib den ganzen Pfad eines Ordners ein, etwa D:\\Sounds oder /home/ich/Sounds.",
    network: "Sounds lassen sich nicht von einem Netzwerkpfad abspielen. Kopiere sie auf diesen PC.",
    missing: "Diesen Ordner gibt es auf dem PC nicht.",
    notAFolder: "Das ist eine Datei. Gib den Ordner ein, in dem sie liegt.",
    tooMany: `Du kannst bis zu ${MAX_FOLDERS} Ordner freigeben. Entferne zuerst einen.`,
  },
  footer: "Du kannst diese Seite schließen: Der Companion läuft, solange sein eigenes Fenster offen ist.",
  independent: "Scenelamp ist unabhängig und nicht mit OBS oder Twitch verbunden.",
};

/** Takes an Accept-Language header, and goes by the first of our languages in it. */
export const textsFor = (languages = "") =>
  /(?:^|,)\s*(de|en)\b/i.exec(languages)?.[1]?.toLowerCase() === "de" ? de : en;
