const dark = {
  page: "#141210",
  panel: "#1f1b18",
  well: "#2e2823",
  line: "#3d352d",
  ink: "#f6eee4",
  quiet: "#bcae9f",
  accent: "#e8ae52",
  onAccent: "#241806",
  /** The fill that means on air or stop. */
  program: "#d32f2f",
  onProgram: "#ffffff",
  /** The same meaning, and errors, as text. */
  danger: "#ff8a80",
  /** Preview, and all is well. */
  healthy: "#5fd08a",
  onHealthy: "#08210f",
  warning: "#f0c94f",
  /** The same meaning as a fill, bright in both themes: paused, cut off, or nearly too loud. */
  amber: "#f7c035",
  onAmber: "#241806",
  /** Behind video, which is dark in both themes. */
  screen: "#0b0a09",
  onScreen: "#f6eee4",
  scrim: "rgba(8, 6, 4, 0.7)",
};

export type Palette = typeof dark;
export type ColorRole = keyof Palette;
export type Scheme = "light" | "dark";

const light: Palette = {
  ...dark,
  page: "#f5efe5",
  panel: "#fffbf5",
  well: "#ede5d9",
  line: "#e0d5c6",
  ink: "#221b14",
  quiet: "#6a5f54",
  accent: "#8f560a",
  onAccent: "#fffbf5",
  program: "#c62828",
  danger: "#b71c1c",
  healthy: "#1d7240",
  onHealthy: "#ffffff",
  warning: "#9a4a00",
  scrim: "rgba(34, 27, 20, 0.5)",
};

export const palettes: Record<Scheme, Palette> = { light, dark };
