import { change, general, newMessage } from "./edits";

/** Something of each kind to make tiles from, as a device would have synced it. */
export const MATERIAL = [
  general({
    sceneNames: ["Starting Soon", "Gameplay", "Just Chatting", "Be Right Back"],
    lights: [{ id: "light:1", name: "Key light" }],
  }),
  change("sounds", "horn", { title: "Air horn", pcFilePath: "C:\\Sounds\\Air horn.mp3", order: 1 }),
  change("sounds", "claps", { title: "Applause", pcFilePath: "C:\\Sounds\\Applause.mp3", order: 2 }),
  newMessage("gg", "GG", 1),
  newMessage("raid", "Welcome in, raiders!", 2),
  change("links", "ladder", {
    title: "Ladder",
    url: "https://example.com/ladder",
    favourite: true,
    order: 1,
  }),
];
