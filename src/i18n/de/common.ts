import type { common as english } from "../en/common";

export const common: typeof english = {
  addInSettings: "In den Einstellungen hinzufügen",
  cancel: "Abbrechen",
  close: "Schließen",
  dismiss: "Ausblenden",
  goBack: "Zurück",
  paste: "Einfügen",
  retry: "Erneut versuchen",
  save: "Speichern",
  undo: "Rückgängig",
  discardTitle: "Änderungen verwerfen?",
  discardDetail: "Deine Eingaben wurden noch nicht gespeichert.",
  discard: "Verwerfen",
  keepEditing: "Weiter bearbeiten",
  reorder: "{{name}} verschieben",
  moveUp: "Nach oben",
  moveDown: "Nach unten",
  crashed: "Dieser Bereich funktioniert nicht mehr",
  crashedDetail: "OBS und dein Stream sind nicht betroffen.",
  obsUnanswered: "OBS hat nicht geantwortet. Prüfe das Ergebnis, sobald es wieder da ist.",
  storageFailed:
    "Die Änderung konnte auf diesem Gerät nicht gespeichert werden. Gib Speicher frei und versuche es erneut.",
  storageUnreadable: "Einige gespeicherte Daten waren nicht lesbar. Sie wurden beiseitegelegt.",
  startFailed: "Scenelamp konnte seine gespeicherten Daten nicht lesen. Es wurde nichts verändert.",
  tabs: { ControlRoom: "Regie", Deck: "Deck", Studio: "Studio", Chat: "Chat", Settings: "Einstellungen" },
};
