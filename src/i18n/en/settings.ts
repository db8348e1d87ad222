export const settings = {
  quickMessages: { title: "Quick messages" },
  links: { title: "PC links" },
  sounds: { title: "Sounds" },
};
