import type { welcome as english } from "../en/welcome";

export const welcome: typeof english = {
  name: "Scenelamp",
  headline: "Deine OBS-Regie, nur einen Fingertipp entfernt",
  tryDemo: "Demo ausprobieren",
  signIn: "Anmelden / Konto erstellen",
  connectWithoutAccount: "Ohne Konto verbinden",
  scenes: { title: "Jede Szene live", detail: "Sieh jede Szene, bevor du umschaltest." },
  sources: {
    title: "Jede Quelle mit einem Tipp",
    detail: "Hefte Kameras und Overlays an, egal wo sie liegen.",
  },
  local: { title: "Direkt über dein WLAN", detail: "Die Steuerung läuft nie über das Internet." },
  independent: "Scenelamp ist unabhängig und steht in keiner Verbindung zu OBS oder Twitch.",
  about: "Über",
  version: "Version {{version}} · für OBS Studio 28 oder neuer",
};
