import type { demo as english } from "../en/demo";

export const demo: typeof english = {
  banner: "Demo",
  detail: "Ein Beispielstudio. Nichts wird gespeichert oder gesendet.",
  leave: "Demo beenden",
};
