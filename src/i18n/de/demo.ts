import type { demo as english } from "../en/demo";

export const demo: typeof english = {
  banner: "Demo",
  detail: "Speichert und sendet nichts.",
  leave: "Demo beenden",
};
