import type * as english from "../en";

export const front: typeof english.front = {
  title: "Die Fernbedienung für OBS Studio auf Tablet und Handy",
  needs: "Für OBS Studio 28 und neuer",
  headline: "Deine OBS-Regie,",
  headlineEnd: "einen Fingertipp entfernt",
  pitch:
    "Wechsle Szenen, blende Quellen ein und mische den Ton per Tablet oder Handy, ohne dein Spiel zu verlassen. Direkt über dein WLAN.",
  create: "Kostenloses Konto erstellen",
  trial:
    "Ohne Passwort und ohne Karte. Nach der Testphase sind deine synchronisierten Einstellungen schreibgeschützt, OBS steuerst du weiter.",
  pictures: {
    tablet: "Die Regie auf einem Tablet: Programmbild, Szenen, Quellen, Mixer und Chat",
    phone:
      "Das Deck auf einem Handy: Tasten für Live, Aufnahme, Mikro und Desktop über Szenenspalte und Kacheln",
    scenes: "Sechs Szenen mit ihren Bildern, eine davon ist auf Sendung",
    sources:
      "Eine Liste von Quellen, jede mit einem Stern zum Anheften und einem Auge zum Ein- und Ausblenden",
  },
  room: {
    name: "Regie",
    title: "Sieh, was auf Sendung ist. Ändere es mit einem Tipp.",
    detail:
      "Die ganze Show passt auf ein Tablet. Es spricht direkt mit OBS, die Steuerung läuft also nie über das Internet.",
    scenes: {
      title: "Jede Szene live",
      detail:
        "Die Vorschaubilder folgen OBS, du siehst eine Szene also vor deinem Publikum. Was auf Sendung ist, trägt das Rotlicht.",
    },
    sources: {
      title: "Jede Quelle mit einem Tipp",
      detail: "Blende Kameras und Overlays ein oder aus, egal wo sie liegen. Favoriten heftest du oben an.",
    },
  },
  deck: {
    name: "Handy-Deck",
    title: "Das Wichtigste unter einem Daumen",
    detail:
      "Live, Aufnahme, Mikro und Desktop erkennst du auf Armlänge. Alles darunter ordnest du auf dieser Website selbst an.",
    points: {
      hold: {
        title: "Kein Stream endet aus Versehen",
        detail: "Ein Tipp startet ihn. Zum Stoppen musst du gedrückt halten.",
      },
      tiles: {
        title: "Deine Kacheln, deine Reihenfolge",
        detail:
          "Szenen, Sounds, Links, Chatnachrichten und Lichter in drei Größen. Verschiebe sie hier, dein Handy zieht mit.",
      },
      turn: {
        title: "Hochkant oder quer",
        detail: "Zwei bis sechs Spalten, die Szenen links, rechts oder ausgeblendet.",
      },
    },
  },
  more: {
    name: "Auch an Bord",
    title: "Alles, wofür du bisher Alt+Tab brauchtest",
    detail: "Richte ein, was du brauchst. Der Rest bleibt aus dem Blick.",
    points: {
      health: {
        title: "Stream-Zustand",
        detail: "Bitrate, verworfene Frames, FPS und CPU, bevor der Chat es dir sagt.",
      },
      mixer: { title: "Audiomixer", detail: "Pegel, Regler und eine Stummtaste für jeden Eingang." },
      studio: {
        title: "Studiomodus",
        detail: "Bereite die nächste Szene in der Vorschau vor und sende sie mit einer großen Taste.",
      },
      chat: {
        title: "Twitch-Chat",
        detail: "Emotes, Abzeichen und die neuesten Follows, Abos, Raids und Bits. Antworte mit einem Tipp.",
      },
      pc: {
        title: "Sounds und Links",
        detail: "Spiele Jingles ab und öffne Seiten am PC, mit dem kostenlosen Companion für Windows.",
      },
      music: {
        title: "Läuft gerade",
        detail: "Sieh den Titel auf deinem PC, pausiere oder überspringe ihn.",
      },
      lights: { title: "Hue-Lichter", detail: "Schalte und dimme dein Hauptlicht oder den ganzen Raum." },
      rank: {
        title: "Dein Rang",
        detail: "Dein Platz in der Rangliste von Age of Empires IV, gleich neben der Show.",
      },
    },
  },
  start: {
    name: "So geht’s los",
    title: "In drei Schritten verbunden",
    detail:
      "Ein Plug-in brauchst du nicht. Zum Umsehen tippst du in der App auf „Demo ausprobieren“, ganz ohne OBS und Konto.",
    obs: {
      title: "Server in OBS einschalten",
      detail: "Öffne Werkzeuge → WebSocket-Servereinstellungen und aktiviere dort den WebSocket-Server.",
    },
    connect: {
      title: "Im selben WLAN verbinden",
      detail:
        "Scenelamp findet OBS von selbst. Gib das Passwort ein oder scanne den QR-Code aus den Verbindungsinformationen.",
    },
    account: {
      title: "Nach deinem Geschmack",
      detail:
        "Mit einem Konto bekommst du den Twitch-Chat, ordnest dein Deck an und hältst deine Geräte synchron.",
    },
    getting:
      "Die App ist für iOS und Android gemacht und noch nicht in den App-Stores. Einen Build bekommst du von denen, die diesen Server betreiben.",
  },
};
