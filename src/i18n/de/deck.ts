import type { deck as english } from "../en/deck";

export const deck: typeof english = {
  missing: "Fehlt",
  light: "Licht",
  noPc: "Kein PC",
  noBridge: "Offline",
  played: "Spielt",
  opened: "Geöffnet",
  sent: "Gesendet",
  failed: "Fehler",
  pcDetail: "Sound- und Link-Kacheln brauchen Scenelamp Companion auf deinem PC.",
  openSettings: "Zu den Einstellungen",
  arrange: "Mach es zu deinem Deck",
  arrangeDetail:
    "Sounds, Links und Schnellnachrichten aus den Einstellungen erscheinen hier. Anordnen kannst du sie auf der Website.",
  arrangeAction: "Deck anordnen",
};
