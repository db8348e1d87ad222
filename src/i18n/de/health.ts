import type { health as english } from "../en/health";

export const health: typeof english = {
  title: "Stream-Zustand",
  summary: "Stream-Zustand: {{words}}. Bitrate {{bitrate}}, verloren {{dropped}}, FPS {{fps}}, CPU {{cpu}}",
  stream: "Stream",
  streamFooter:
    "Die Kurve zeigt bis zu zwei Minuten. Verlorene Frames zählen, seit OBS sich zuletzt mit dem Dienst verbunden hat.",
  pc: "OBS auf dem PC",
  pcFooter: "Lag ist der Anteil der Frames, die der PC nicht rechtzeitig zeichnen oder kodieren konnte.",
  unit: {
    plain: "{{value}}",
    kbps: "{{value}} kbps",
    percent: "{{value}}\u202f%",
    mb: "{{value}} MB",
    gb: "{{value}} GB",
  },
  inLine: { dropped: "{{dropped}} verloren", fps: "{{fps}} FPS", cpu: "{{cpu}} CPU" },
  figure: {
    bitrate: "Bitrate",
    dropped: "Verloren",
    fps: "FPS",
    cpu: "CPU",
    memory: "Arbeitsspeicher",
    renderLag: "Render-Lag",
    encoderLag: "Kodierer-Lag",
    freeDisk: "Freier Speicher",
  },
  verdict: {
    reconnecting: "Stream getrennt",
    noData: "Keine Daten",
    network: "Netz zu langsam",
    overload: "PC überlastet",
    disk: "Speicher knapp",
    unlinked: "Keine Werte",
    idle: "Kein Stream",
    measuring: "Wird gemessen…",
    ending: "Stream endet",
    healthy: "Stabil",
  },
  finding: {
    reconnecting: "OBS hat den Streamingdienst verloren",
    noData: "Beim Streamingdienst kommen keine Daten an",
    network: "Das Netzwerk verliert Frames",
    overload: "Der PC kommt nicht hinterher",
    disk: "Das Aufnahmelaufwerk ist fast voll",
    unlinked: "OBS antwortet nicht",
    idle: "Du streamst gerade nicht",
    measuring: "Der Stream wird gemessen",
    ending: "OBS beendet den Stream",
    healthy: "Dein Stream läuft stabil",
  },
  advice: {
    reconnecting:
      "Dein Publikum sieht nichts, während OBS es von selbst erneut versucht. Prüfe das Internet am PC.",
    noData:
      "Dein Publikum bekommt kein Bild. Prüfe das Internet am PC. Wenn es funktioniert, beende den Stream und starte ihn neu.",
    network:
      "Der Stream ruckelt. Pausiere andere Uploads, nutze ein Netzwerkkabel oder senke die Bitrate in OBS unter Einstellungen → Ausgabe.",
    overload:
      "Das Bild ruckelt. Begrenze die Bildrate des Spiels, schließe andere Programme oder wähle in OBS eine schnellere Kodierer-Voreinstellung.",
    disk: "OBS beendet die Aufnahme, wenn das Laufwerk voll ist. Schaffe jetzt Platz auf dem PC.",
    unlinked: "Ein Stream kann trotzdem laufen. Die Werte kommen zurück, sobald OBS wieder antwortet.",
    idle: "Bitrate und verlorene Frames erscheinen, sobald du live gehst.",
    measuring: "Die Bitrate erscheint nach ein paar Sekunden.",
    ending:
      "Dein Publikum sieht dich vielleicht noch. Mit Stream-Verzögerung oder schlechter Verbindung dauert das etwas.",
    healthy: "Die Daten fließen, Netzwerk und PC kommen mit.",
  },
};
