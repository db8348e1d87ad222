export const deck = {
  missing: "Missing",
  light: "Light",
  noPc: "No PC",
  played: "Playing",
  opened: "Opened",
  sent: "Sent",
  failed: "Failed",
  pcDetail: "Sound and link tiles need Scenelamp Companion on your PC.",
  openSettings: "Go to Settings",
  arrange: "Make this deck yours",
  arrangeDetail: "Sounds, links and quick messages from Settings show up here. Arrange them on the website.",
  arrangeAction: "Arrange the deck",
};
