export const demo = {
  banner: "Demo",
  detail: "A sample studio. Nothing is saved or sent.",
  leave: "Leave demo",
};
