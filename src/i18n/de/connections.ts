import type { connections as english } from "../en/connections";

const SERVER_SETTINGS = "Werkzeuge → WebSocket-Servereinstellungen";
const CONNECT_INFO = `${SERVER_SETTINGS} → Verbindungsinformationen anzeigen`;

export const connections: typeof english = {
  title: "Mit OBS verbinden",
  saved: "Gespeichert",
  obsStatus: "OBS: {{status}}",
  status: {
    idle: "Nicht verbunden",
    connecting: "Verbinde …",
    ready: "Verbunden",
    switching: "Lade Szenen …",
    reconnecting: "Keine Antwort",
    stopped: "Getrennt",
  },
  found: {
    title: "In diesem Netzwerk",
    searching: "Suche OBS …",
    none: "Kein OBS gefunden",
    advice: `Öffne in OBS ${SERVER_SETTINGS} und wähle „WebSocket-Server aktivieren“. Erlaube OBS in der Firewall des PCs.`,
    again: "Erneut suchen",
    locked: "Mit Passwort",
  },
  help: {
    open: "Hilfe",
    title: "PC nicht dabei?",
    server: {
      title: "Server einschalten",
      detail: `Öffne in OBS 28 oder neuer ${SERVER_SETTINGS}, wähle „WebSocket-Server aktivieren“ und dann OK. Im abgesicherten Modus bleibt er aus.`,
    },
    firewall: {
      title: "OBS in der Firewall erlauben",
      detail:
        "Suche in Windows nach „Apps über die Windows-Firewall kommunizieren lassen“ und erlaube OBS Studio in privaten Netzwerken. Prüfe das nach einem OBS-Update erneut.",
    },
    network: {
      title: "Dasselbe Netzwerk nutzen",
      detail: "Der PC darf per Kabel am selben Router hängen. Gast-WLAN und VPNs trennen Geräte voneinander.",
    },
    manual: {
      title: "Adresse scannen oder eingeben",
      detail: `Die Suche prüft Port 4455. Nutze für jeden anderen den QR-Code oder die Angaben unter ${CONNECT_INFO}.`,
    },
  },
  lan: {
    openSettings: "Einstellungen öffnen",
    noNetwork: {
      title: "Nicht im WLAN",
      detail: "Geh in das Netzwerk deines PCs oder gib eine Adresse ein, die dieses Gerät erreicht.",
      cause: "Dieses Gerät ist wohl nicht im WLAN. Geh in das Netzwerk deines PCs und versuch es erneut.",
    },
    blocked: {
      title: "Der Zugriff aufs lokale Netzwerk scheint aus zu sein",
      detail:
        "Schalte in den Einstellungen „Lokales Netzwerk“ für Scenelamp ein. Auch ein VPN kann stören. Scenelamp prüft erneut, wenn du zurückkommst.",
      cause:
        "Vermutlich fehlt die Berechtigung fürs lokale Netzwerk. Schalte sie in den Einstellungen ein und versuch es erneut.",
    },
  },
  move: {
    title: "Ist {{name}} umgezogen?",
    detail:
      "Unter {{from}} antwortet nichts, aber unter {{to}} läuft ein OBS. Beim Umziehen bleiben deine Pins, und das gespeicherte Passwort wird dort verwendet. Tu das nur, wenn es dein PC ist.",
    question: "Ist das {{name}}?",
    accept: "Zu {{to}} umziehen",
    decline: "Das ist ein anderer PC",
  },
  form: {
    title: "Selbst eingeben",
    address: "Adresse",
    addressExample: "IP, Name oder Link",
    port: "Port",
    password: "Passwort",
    passwordHint: `In OBS: ${CONNECT_INFO}`,
    passwordRefused: `Authentifizierung fehlgeschlagen. Kopiere das Passwort aus OBS: ${CONNECT_INFO}`,
    reveal: "Zeichen anzeigen",
    conceal: "Zeichen verbergen",
    submit: "Verbinden",
  },
  problems: {
    empty: "Gib die IP-Adresse oder den Namen des PCs ein.",
    host: "Das ist keine Adresse eines PCs. Sie sieht aus wie 192.168.1.20 oder studio-pc.local.",
    port: "Der Port nach dem Doppelpunkt muss zwischen 1 und 65535 liegen.",
    portRange: "Nur 1 bis 65535.",
    scheme: "Ein Link zu OBS beginnt mit ws://, wss:// oder obsws://.",
    taken: "Ein anderer gespeicherter PC hat schon diese Adresse.",
  },
  failures: {
    authentication: {
      title: "Authentifizierung fehlgeschlagen",
      detail: "Dieses OBS hat ein anderes Passwort. Vielleicht ist es ein anderer PC.",
    },
    outdated: {
      title: "Aktualisiere OBS auf 28+ und aktiviere den WebSocket-Server",
      detail: `Dort antwortet etwas, aber kein aktuelles OBS. Prüfe den Port unter ${SERVER_SETTINGS}.`,
    },
    unreachable: {
      title: "{{address}} ist nicht erreichbar",
      detail:
        "Prüfe, ob OBS mit eingeschaltetem WebSocket-Server läuft, dieses Gerät im selben Netzwerk ist und die Firewall des PCs OBS erlaubt.",
    },
    kicked: {
      title: "OBS hat die Sitzung beendet",
      detail: "Jemand am PC hat dieses Gerät entfernt. Versuch es erneut.",
    },
  },
  qr: {
    title: "QR-Code scannen",
    aiming: "Richte die Kamera auf den Code in OBS",
    foreign: "Dieser Code ist nicht von OBS",
    where: `Er steht unter ${CONNECT_INFO}. Er enthält dein Passwort, zeig ihn also nicht im Stream.`,
    starting: "Kamera startet …",
    denied: "Der Kamerazugriff ist aus",
    deniedDetail: "Scenelamp nutzt die Kamera nur, um diesen Code zu lesen.",
    allow: "Kamera erlauben",
    failed: "Die Kamera ist nicht gestartet",
    failedDetail: "Schließe dieses Fenster und gib die Angaben ein, die über dem Code stehen.",
  },
  edit: {
    open: "{{name}} bearbeiten",
    title: "Verbindung bearbeiten",
    name: "Name",
    remove: "Verbindung entfernen",
    removeTitle: "{{name}} entfernen?",
    removeDetail:
      "Dieses Gerät vergisst Adresse und Passwort, und die Pins gehen verloren. In OBS ändert sich nichts.",
    removeConfirm: "Entfernen",
  },
  group: {
    title: "OBS-Verbindungen",
    add: "PC hinzufügen oder wechseln",
    disconnect: "Trennen",
    disconnectDetail: "OBS und dein Stream laufen weiter.",
  },
  link: {
    idle: "Nicht mit OBS verbunden",
    idleDetail: "Deine Szenen, Quellen und dein Ton erscheinen hier, sobald Scenelamp verbunden ist.",
    connecting: "Verbinde mit {{name}} …",
    silent: "{{name}} antwortet nicht",
    silentDetail:
      "Weck den PC und starte OBS. Scenelamp versucht es weiter unter {{address}} und verbindet sich von selbst.",
    elsewhere: "Anderen PC wählen",
    reconnecting: "Verbinde neu …",
    reconnectingDetail: "Letzter bekannter Stand",
    retry: "Jetzt versuchen",
    switching: "Szenensammlung wechselt …",
    switchingDetail: "Es geht weiter, sobald OBS sie geladen hat.",
  },
  stopped: {
    authentication: {
      title: "OBS hat ein neues Passwort",
      detail: "Die Authentifizierung ist fehlgeschlagen.",
      action: "Passwort eingeben",
    },
    kicked: {
      title: "In OBS getrennt",
      detail: "Jemand am PC hat dieses Gerät entfernt.",
      action: "Neu verbinden",
    },
  },
};
