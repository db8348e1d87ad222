import type * as english from "../en";

export const forms: typeof english.forms = {
  length: "{{length}} von {{max}} Zeichen",
  overLength: "Das sind {{length}} Zeichen. Kürze auf {{max}}.",
  discardTitle: "Änderungen verwerfen?",
  discardDetail: "Deine Eingaben wurden noch nicht gespeichert.",
  discard: "Verwerfen",
  keepEditing: "Weiter bearbeiten",
};

export const saving: typeof english.saving = {
  status: {
    saved: "Gespeichert",
    saving: "Speichert …",
    offline: "Offline",
    readOnly: "Schreibgeschützt",
    signedOut: "Abgemeldet",
    refused: "Nicht gespeichert",
  },
  notSaved: "Nicht gespeichert",
  kept_one:
    "1 Änderung ist noch nicht gespeichert. Sie bleibt in diesem Browser, auch wenn du den Tab schließt.",
  kept_other:
    "{{count}} Änderungen sind noch nicht gespeichert. Sie bleiben in diesem Browser, auch wenn du den Tab schließt.",
  onlyInTab_one:
    "1 Änderung ist noch nicht gespeichert. Der Browserspeicher ist voll, lass diesen Tab also offen.",
  onlyInTab_other:
    "{{count}} Änderungen sind noch nicht gespeichert. Der Browserspeicher ist voll, lass diesen Tab also offen.",
  offline: {
    title: "Der Server ist nicht erreichbar",
    detail: "Scenelamp versucht es weiter, solange diese Website offen ist.",
  },
  readOnly: {
    title: "Deine Testphase ist beendet, die Einstellungen sind schreibgeschützt",
    detail:
      "Deck und OBS-Steuerung funktionieren weiter. Wer diesen Server betreibt, kann deinen Tarif aktivieren.",
  },
  signedOut: {
    title: "Deine Anmeldung ist beendet",
    detail: "Gespeichert wird erst, wenn du dich erneut anmeldest.",
  },
  refused: {
    title: "Der Server hat nicht jede Änderung angenommen",
    detail: "Der Grund steht bei den betroffenen Einträgen.",
  },
  reasons: {
    listFull: "Nicht gespeichert: Die Liste im Konto ist voll.",
    invalid: "Nicht gespeichert: Der Server hat es abgelehnt.",
  },
  signInAgain: "Erneut anmelden",
  discard_one: "Änderung verwerfen",
  discard_other: "{{count}} Änderungen verwerfen",
};

export const history: typeof english.history = {
  undo: "Rückgängig",
  redo: "Wiederholen",
  deeds: {
    added: "„{{name}}“ hinzugefügt",
    changed: "„{{name}}“ geändert",
    moved: "„{{name}}“ verschoben",
    deleted: "„{{name}}“ gelöscht",
    removed: "„{{name}}“ vom Deck entfernt",
    arranged: "Automatisches Deck übernommen",
    cleared: "Zum automatischen Deck zurückgekehrt",
  },
  outcomes: {
    done: "{{deed}}",
    undone: "Rückgängig gemacht: {{deed}}",
    redone: "Wiederholt: {{deed}}",
    listFull: "Zum Zurückholen fehlt der Platz, denn die Liste ist inzwischen voll.",
  },
};

export const dragging: typeof english.dragging = {
  instructions:
    "Per Tastatur: Die Leertaste hebt an und legt ab, die Pfeiltasten verschieben, Escape bricht ab.",
  held: "{{name}}, Platz {{place}} von {{total}}",
  putDown: "Abgelegt",
  putBack: "Zurückgelegt",
};

export const lists: typeof english.lists = {
  edit: "{{name}} bearbeiten",
  delete: "{{name}} löschen",
  reorder: "{{name}} verschieben",
  full: "Diese Liste fasst höchstens {{max}} Einträge. Lösche einen, um Platz zu schaffen.",
  titleLabel: "Titel",
  quickMessages: {
    title: "Schnellnachrichten",
    about: "Ein Tipp in der App postet eine Nachricht in deinen Twitch-Chat.",
    empty: "Noch keine Schnellnachrichten",
    emptyDetail:
      "Füge hinzu, was du in jedem Stream tippst, etwa den Gruß an einen Raid oder deinen Sendeplan.",
    add: "Nachricht hinzufügen",
    edit: "Nachricht bearbeiten",
    text: "Nachricht",
    placeholder: "Danke für den Raid!",
  },
  links: {
    title: "PC-Links",
    about: "Ein Tipp öffnet einen Link auf deinem PC, über Scenelamp Companion.",
    empty: "Noch keine Links",
    emptyDetail:
      "Füge die Seiten hinzu, die du live brauchst, etwa den Stream-Manager oder einen Turnierplan.",
    add: "Link hinzufügen",
    edit: "Link bearbeiten",
    url: "Webadresse",
    urlPlaceholder: "example.com/seite",
    titleHint: "Ohne Titel gilt der Name der Website.",
    favourite: "Favorit",
    favouriteDetail: "Steht auf der Link-Karte der App vorn.",
  },
  sounds: {
    title: "Sounds",
    about: "Ein Tipp spielt einen Sound auf deinem PC ab, über Scenelamp Companion.",
    empty: "Noch keine Sounds",
    emptyDetail:
      "Gib den Pfad einer Datei auf deinem Streaming-PC an. Sie bleibt dort, hochgeladen wird nichts.",
    add: "Sound hinzufügen",
    edit: "Sound bearbeiten",
    path: "Datei auf dem PC",
    pathPlaceholder: "C:\\Users\\Du\\Music\\Tröte.mp3",
    pathHint:
      "Nutze im Explorer „Als Pfad kopieren“. Die Datei muss in einem Sound-Ordner des Companions liegen.",
    titleHint: "Ohne Titel gilt der Name der Datei.",
  },
};
